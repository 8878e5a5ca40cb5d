import { z } from 'zod';

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  planLimit: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  tooManyRequests: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    /** In Portuguese, and fit to show. */
    message: z.string(),
    /** The request field at fault, where there is one. */
    field: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
