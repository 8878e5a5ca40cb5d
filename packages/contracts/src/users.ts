import { PLANS } from '@foiquanto/domain/plans';
import { z } from 'zod';
import { amountCentsSchema, daySchema, idSchema, instantSchema } from './common.ts';

/** "america/manaus" becomes "America/Manaus". Null for a zone that does not exist. */
function canonicalZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('pt-BR', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const timeZoneSchema = z
  .string()
  .transform(canonicalZone)
  .pipe(z.string('Fuso horário desconhecido.'));

const preferencesSchema = z.object({
  timezone: z.string(),
  summaryHour: z.int().min(0).max(23),
  summaryEnabled: z.boolean(),
  alertsEnabled: z.boolean(),
  monthlyIncomeCents: amountCentsSchema.nullable(),
});

export const userChangesSchema = preferencesSchema.extend({ timezone: timeZoneSchema }).partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userSchema = preferencesSchema.extend({
  id: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** False once the address's owner has claimed the account, until they choose a new one. */
  hasPassword: z.boolean(),
  /** Whether there is an account to record to. Without one, the app opens on Onboarding. */
  hasAccount: z.boolean(),
  createdAt: instantSchema,
  plan: z.enum(PLANS),
  /** Stays set after the trial, which is given once. */
  trialEndsAt: instantSchema.nullable(),
  xp: z.int(),
  level: z.int(),
  streakDays: z.int(),
  lastActiveDate: daySchema.nullable(),
  /** Which optional services this server has been set up with. */
  available: z.object({
    whatsapp: z.boolean(),
    speech: z.boolean(),
    bank: z.boolean(),
    stores: z.boolean(),
  }),
});
export type User = z.infer<typeof userSchema>;
