import { ACCOUNT_TYPES } from '@foiquanto/domain/accounts';
import { z } from 'zod';
import { idSchema, instantSchema } from './common.ts';

export const institutionSchema = z.object({ id: z.string(), name: z.string() });
export type Institution = z.infer<typeof institutionSchema>;

export const newConnectionSchema = z.object({ institutionId: z.string('Escolha um banco.') });
export type NewConnection = z.infer<typeof newConnectionSchema>;

/** Where a connection stands, in more detail than its status. */
export const CONNECTION_STAGES = [
  'awaitingConsent',
  'awaitingTakeovers',
  'syncing',
  'synced',
  'syncFailed',
  'consentRefused',
  'noNewAccounts',
  'consentEnded',
] as const;
export type ConnectionStage = (typeof CONNECTION_STAGES)[number];

/** An account at the bank, and the manual accounts that may be the same one. */
const takeoverOfferSchema = z.object({
  externalId: z.string(),
  name: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  candidates: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type TakeoverOffer = z.infer<typeof takeoverOfferSchema>;

const takeoverSchema = z.object({ externalId: z.string(), accountId: idSchema });
export type Takeover = z.infer<typeof takeoverSchema>;

/** A bank account that is left out becomes a new account. */
export const takeoversSchema = z.object({ takeovers: z.array(takeoverSchema) });

export const connectionSchema = z.object({
  id: idSchema,
  institutionId: z.string(),
  institutionName: z.string(),
  /** The consent's id at the aggregator. */
  externalId: z.string(),
  consentUrl: z.string(),
  status: z.enum(['pending', 'active', 'error', 'revoked']),
  stage: z.enum(CONNECTION_STAGES),
  /** The plan has no Open Finance, so nothing syncs. */
  paused: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  offers: z.array(takeoverOfferSchema),
});
export type Connection = z.infer<typeof connectionSchema>;

export const OPEN_FINANCE_IS_PREMIUM = 'A conexão com bancos faz parte do Premium.';

/** The link that takes the user from the bank's consent page back to the connection's screen. */
export function consentReturnUrl(connectionId: string): string {
  return `foiquanto://bank/${connectionId}`;
}
