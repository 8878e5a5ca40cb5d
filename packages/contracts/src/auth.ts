import { z } from 'zod';
import { userSchema } from './users.ts';

const INVALID_EMAIL = 'Informe um e-mail válido.';

export const emailSchema = z
  .string(INVALID_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL)
  .pipe(z.email(INVALID_EMAIL));

const passwordSchema = z.string('Informe a senha.').max(128, 'Use no máximo 128 caracteres.');
export const newPasswordSchema = passwordSchema.min(8, 'Use uma senha de 8 caracteres ou mais.');

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Informe a senha.'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const linkRequestSchema = z.object({ email: emailSchema });

export const linkSchema = z.object({
  token: z.string('Esse link não vale mais.').regex(/^[\w-]{1,64}$/, 'Esse link não vale mais.'),
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema.optional(),
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordStatusSchema = z.object({
  /** False just after signing in by link, which is the way back from a forgotten password. */
  asksForCurrent: z.boolean(),
});
export type PasswordStatus = z.infer<typeof passwordStatusSchema>;
