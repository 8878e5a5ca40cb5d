import { amountCentsSchema } from '@foiquanto/contracts/common';
import { addDays, addMonths, type Day, type Period } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import type { Context } from '../../context.ts';
import type { UserRow } from '../users/tables.ts';
import { todayOf } from '../users/users.ts';
import { askBank } from './access.ts';
import type { BankTransaction, ConsentedAccount } from './gateway.ts';

/** A settled movement on one of the user's accounts. */
export interface Line extends BankTransaction {
  accountId: string;
  date: Day;
  /** When it moved, for a Pix or another bank transfer. */
  wiredAt: Date | null;
}

/** How far a bank's date may lie from the day that the money moved. */
export const SETTLING_DAYS = 3;
/** A card may charge an instalment a bill or two away from the day it was typed for. */
export const INSTALLMENT_DAYS = 62;
const HISTORY_MONTHS = 12;
/** Banks allow frequent reads of this many days, but only four a month of more. */
const RECENT_DAYS = 7;
const NAMES_A_WIRE = /\b(pix\b|ted\b|transf)/i;

export function periodToRead(ctx: Context, user: UserRow, lastSyncAt: Date | null): Period {
  const today = todayOf(ctx, user);
  const oldest = addDays(addMonths(today, -HISTORY_MONTHS), 1);
  const unsettled = lastSyncAt && addDays(dayAt(lastSyncAt, user.timezone), -SETTLING_DAYS);
  if (unsettled === null || unsettled < oldest) return { from: oldest, to: today };

  const recent = addDays(today, 1 - RECENT_DAYS);
  return { from: unsettled < recent ? unsettled : recent, to: today };
}

async function readPages(
  ctx: Context,
  account: ConsentedAccount,
  period: Period,
  cursor: string | null = null,
): Promise<BankTransaction[]> {
  const page = await askBank(ctx, (bank) => bank.listTransactions(account, period, cursor));
  if (page.nextCursor === null) return page.items;
  return page.items.concat(await readPages(ctx, account, period, page.nextCursor));
}

function isImportable({ pending, amountCents }: BankTransaction): boolean {
  return !pending && amountCentsSchema.safeParse(Math.abs(amountCents)).success;
}

function asLine(user: UserRow, accountId: string, given: BankTransaction): Line {
  const instant = new Date(given.occurredAt);
  const wiredAt = NAMES_A_WIRE.test(given.description) ? instant : null;
  return { ...given, accountId, date: dayAt(instant, user.timezone), wiredAt };
}

/** Oldest first. */
export async function readStatement(
  ctx: Context,
  user: UserRow,
  { accountId, ...account }: ConsentedAccount & { accountId: string },
  period: Period,
): Promise<Line[]> {
  const given = await readPages(ctx, account, period);
  return given
    .filter(isImportable)
    .sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt))
    .map((line) => asLine(user, accountId, line));
}
