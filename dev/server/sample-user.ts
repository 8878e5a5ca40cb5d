import type { AccountType } from '@foiquanto/domain/accounts';
import { addDays, addMonths, monthOf } from '@foiquanto/domain/calendar';
import { instantAt } from '@foiquanto/domain/time';
import type { Context } from '@foiquanto/server/context';
import { createAccount } from '@foiquanto/server/features/accounts/accounts';
import { startTrial } from '@foiquanto/server/features/billing/plan';
import { setBudget } from '@foiquanto/server/features/budgets/budgets';
import { createAppointment } from '@foiquanto/server/features/calendar/appointments';
import { createScenario } from '@foiquanto/server/features/forecast/scenarios';
import { createGoal } from '@foiquanto/server/features/goals/goals';
import { renewChallenge } from '@foiquanto/server/features/rewards/challenges';
import { recordTransaction } from '@foiquanto/server/features/transactions/record';
import type { UserRow } from '@foiquanto/server/features/users/tables';
import {
  createUser,
  findUserByEmail,
  todayOf,
  updateUser,
} from '@foiquanto/server/features/users/users';
import { seedLinkedNumber } from '@foiquanto/test/support/whatsapp';
import { hash } from '@node-rs/argon2';
import { subDays } from 'date-fns/subDays';
import { liveOneDay, type Household } from './sample-history.ts';

export const SAMPLE_LOGIN = { email: 'demo@foiquanto.example', password: 'foiquanto' };
export const SAMPLE_PHONE = '+5511999990000';

const DAYS_OF_HISTORY = 124;

/** The past is recorded with a clock set back, so that XP and streak come about as they would have. */
function daysAgo(ctx: Context, days: number): Context {
  const then = subDays(ctx.clock.now(), days);
  return { ...ctx, clock: { now: () => then } };
}

function signUp(ctx: Context, passwordHash: string): Household {
  const { id, createdAt } = createUser(ctx, SAMPLE_LOGIN.email, passwordHash);
  const user = updateUser(ctx, id, { emailConfirmedAt: createdAt, monthlyIncomeCents: 520000 });
  seedLinkedNumber(ctx, id, SAMPLE_PHONE);

  const open = (name: string, type: AccountType, openingBalanceCents: number): string =>
    createAccount(ctx, user, { name, type, openingBalanceCents }).id;
  const accountIds = {
    checking: open('Corrente', 'checking', 240000),
    savings: open('Poupança', 'savings', 350000),
    cash: open('Carteira', 'cash', 45000),
    card: open('Nubank', 'card', 0),
  };
  return { user, accountIds };
}

function makePlans(ctx: Context, user: UserRow): void {
  const today = todayOf(ctx, user);
  setBudget(ctx, user, { categoryId: 'food', limitCents: 100000 });
  setBudget(ctx, user, { categoryId: 'groceries', limitCents: 110000 });
  setBudget(ctx, user, { categoryId: 'delivery', limitCents: 25000 });
  setBudget(ctx, user, { categoryId: 'transport', limitCents: 30000 });

  const deadline = addMonths(today, 10);
  createGoal(ctx, user, {
    name: 'Viagem a Salvador',
    targetCents: 600000,
    savedCents: 180000,
    deadline,
  });
  const startMonth = monthOf(addMonths(today, 1));
  createScenario(ctx, user, {
    name: 'Curso de inglês',
    monthlyDeltaCents: -35000,
    startMonth,
    months: 6,
  });
  const dentist = instantAt({ day: addDays(today, 3), hour: 15, minute: 0 }, user.timezone);
  createAppointment(ctx, user, { title: 'Dentista', startsAt: dentist.toISOString() });
  renewChallenge(ctx, user);
}

function buyInInstallments(ctx: Context, { user, accountIds }: Household): void {
  const shoes = {
    type: 'expense',
    description: 'Tênis',
    categoryId: 'shopping',
    amountCents: 48000,
    installments: 4,
    accountId: accountIds.card,
    date: todayOf(ctx, user),
  } as const;
  recordTransaction(ctx, user, shoes, { source: 'whatsappText' });
}

/** Four months in the life of one person, ending today. A database that has them is left alone. */
export async function seedSampleUser(ctx: Context): Promise<void> {
  if (findUserByEmail(ctx, SAMPLE_LOGIN.email)) return;
  const passwordHash = await hash(SAMPLE_LOGIN.password);

  ctx.commit(() => {
    const household = signUp(daysAgo(ctx, DAYS_OF_HISTORY), passwordHash);
    for (let day = 1; day <= DAYS_OF_HISTORY; day++) {
      const thatDay = daysAgo(ctx, DAYS_OF_HISTORY - day);
      liveOneDay(thatDay, household, day);
      if (day === DAYS_OF_HISTORY - 35) buyInInstallments(thatDay, household);
    }
    makePlans(ctx, startTrial(daysAgo(ctx, 7), household.user));
  });
}
