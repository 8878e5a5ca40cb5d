import type { User } from '@foiquanto/contracts/users';
import { levelFor, streakOn } from '@foiquanto/domain/rewards';
import type { Context } from '../../context.ts';
import { listAccounts } from '../accounts/accounts.ts';
import type { UserRow } from './tables.ts';
import { planOf, todayOf } from './users.ts';

export function presentUser(ctx: Context, user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    emailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    hasAccount: listAccounts(ctx, user).length > 0,
    createdAt: user.createdAt.toISOString(),
    timezone: user.timezone,
    plan: planOf(ctx, user),
    trialEndsAt: user.trialEndsAt?.toISOString() ?? null,
    monthlyIncomeCents: user.monthlyIncomeCents,
    summaryHour: user.summaryHour,
    summaryEnabled: user.summaryEnabled,
    alertsEnabled: user.alertsEnabled,
    xp: user.xp,
    level: levelFor(user.xp),
    streakDays: streakOn(user, todayOf(ctx, user)),
    lastActiveDate: user.lastActiveDate,
    available: {
      whatsapp: ctx.whatsapp !== null,
      speech: ctx.speech !== null,
      bank: ctx.bank !== null,
      stores: ctx.stores !== null,
    },
  };
}
