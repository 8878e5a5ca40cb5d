import { z } from 'zod';

const slotSchema = z.object({
  type: z.literal('text'),
  text: z
    .string()
    .min(1)
    .max(1024)
    .refine((text) => !/[\n\t]| {5}/.test(text)),
});

const templateSchema = z.object({
  name: z.string(),
  language: z.object({ code: z.literal('pt_BR') }),
  components: z.array(z.object({ parameters: z.array(slotSchema) })),
});

const choiceIdSchema = z.string().min(1).max(200);

const buttonSchema = z.object({
  type: z.literal('reply'),
  reply: z.object({ id: choiceIdSchema, title: z.string().min(1).max(20) }),
});

const rowSchema = z.object({ id: choiceIdSchema, title: z.string().min(1).max(24) });

const interactiveSchema = z.object({
  body: z.object({ text: z.string().min(1).max(1024) }),
  action: z.union([
    z.object({ buttons: z.array(buttonSchema).min(1).max(3) }),
    z.object({
      button: z.string().max(20),
      sections: z.tuple([z.object({ rows: z.array(rowSchema).min(1).max(10) })]),
    }),
  ]),
});

/** What Meta's documents say that a message may hold. */
export const graphMessageSchema = z
  .object({
    messaging_product: z.literal('whatsapp'),
    to: z.e164().optional(),
    recipient: z
      .string()
      .regex(/^[A-Z]{2}\.\w{1,128}$/)
      .optional(),
    type: z.enum(['text', 'interactive', 'template']),
    text: z.object({ body: z.string().min(1).max(4096) }).optional(),
    interactive: interactiveSchema.optional(),
    template: templateSchema.optional(),
  })
  .refine((message) => message[message.type] && (message.to ?? message.recipient));

/** A message's words, or what fills a template's slot. */
export function wordsOf({
  text,
  interactive,
  template,
}: z.infer<typeof graphMessageSchema>): string {
  return text?.body ?? interactive?.body.text ?? template?.components[0]?.parameters[0]?.text ?? '';
}
