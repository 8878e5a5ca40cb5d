import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

export const TICKET_PRIORITIES = ['normal', 'high'] as const;

export const newTicketSchema = z.object({
  body: z
    .string('Conte o que aconteceu.')
    .trim()
    .min(1, 'Conte o que aconteceu.')
    .max(4000, 'Use no máximo 4.000 caracteres.'),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketSchema = newTicketSchema.extend({
  id: idSchema,
  priority: z.enum(TICKET_PRIORITIES),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
