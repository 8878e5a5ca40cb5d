import { LIMITS } from '@foiquanto/domain/limits';
import { z } from 'zod';
import { appointmentSchema } from './calendar.ts';
import { instantSchema } from './common.ts';
import { transactionSchema } from './transactions.ts';

export const MESSAGE_TOO_LONG =
  'A mensagem passa de 4.096 caracteres, então não anotei nada. Mande em partes.';

export const chatMessageInputSchema = z.object({
  /** Chosen by the client, so that sending the message again never saves it twice. */
  id: z.string('Identificador inválido.').min(1).max(128).optional(),
  text: z
    .string('Escreva uma mensagem.')
    .trim()
    .min(1, 'Escreva uma mensagem.')
    .max(LIMITS.messageCharacters, MESSAGE_TOO_LONG),
});
export type ChatMessageInput = z.infer<typeof chatMessageInputSchema>;

/** A message with its reply. */
export const chatExchangeSchema = z.object({
  id: z.string(),
  sentAt: instantSchema,
  /** What the user wrote. */
  message: z.string(),
  /** What the assistant replied. */
  text: z.string(),
  /** The records that the reply confirms, as they are now. An undone one has `deletedAt`. */
  transactions: z.array(transactionSchema),
  appointment: appointmentSchema.nullable(),
  /** It confirmed something, and none of that is left. */
  undone: z.boolean(),
  /** Turned away because the day's conversations are used up. It is not kept in the history. */
  overLimit: z.boolean(),
});
export type ChatExchange = z.infer<typeof chatExchangeSchema>;

export const chatStatusSchema = z.object({
  /** How many more can begin today. Null when the plan sets no limit. */
  remainingConversations: z.int().nullable(),
  inConversation: z.boolean(),
  /** The choices for the question that awaits an answer. */
  quickReplies: z.array(z.string()),
});
export type ChatStatus = z.infer<typeof chatStatusSchema>;

export interface ChatAnswer extends ChatExchange {
  handled: true;
  status: ChatStatus;
}

/** The message was malformed or the server failed. Nothing was saved. */
export interface ChatFailure {
  handled: false;
  id: string | null;
  text: string;
}

export type ChatReply = ChatAnswer | ChatFailure;
