import type { NewAccount } from '@foiquanto/contracts/accounts';
import type { AccountType } from '@foiquanto/domain/accounts';
import { addDays } from '@foiquanto/domain/calendar';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, ne, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { createAccount, getAccount, listAccounts, type HeldAccount } from '../accounts/accounts.ts';
import { updateRow } from '../transactions/rows.ts';
import type { UserRow } from '../users/tables.ts';
import { linesOf } from './known-lines.ts';
import type { Line } from './statement.ts';
import { importedLines, type ImportedLine } from './tables.ts';

/** A bill paid by boleto takes up to three working days to reach the card. */
const ARRIVAL_DAYS = 5;
const PIX_MINUTES = 5;
const TED_MINUTES = 90;

const CHECKING: NewAccount = { name: 'Conta corrente', type: 'checking' };
const INVESTMENTS: NewAccount = { name: 'Investimentos', type: 'investment' };

interface Ends {
  accountId: string;
  toAccountId: string;
}

function endsOf(line: Line, otherAccountId: string): Ends {
  return line.amountCents < 0
    ? { accountId: line.accountId, toAccountId: otherAccountId }
    : { accountId: otherAccountId, toAccountId: line.accountId };
}

function likeliest(candidates: HeldAccount[], own: HeldAccount): HeldAccount | undefined {
  return (
    candidates.find((account) => account.connectionId === own.connectionId) ??
    candidates.find((account) => account.isDefault) ??
    candidates[0]
  );
}

/** A bank names only its own end of a transfer, so the other is the user's likeliest account. */
function guessOtherAccount(ctx: Context, user: UserRow, line: Line): HeldAccount | undefined {
  const own = getAccount(ctx, user, line.accountId);
  const others = listAccounts(ctx, user).filter(({ id }) => id !== own.id);

  function ofType(...types: AccountType[]): HeldAccount | undefined {
    const candidates = others.filter(({ type }) => types.includes(type));
    return likeliest(candidates, own);
  }

  if (line.kind === 'cardBill' && own.type !== 'card') return ofType('card');
  if (own.type !== 'checking') return ofType('checking') ?? createAccount(ctx, user, CHECKING);
  return ofType('investment', 'savings') ?? createAccount(ctx, user, INVESTMENTS);
}

function sameKindNearby({ kind, date }: Line): SQL | undefined {
  if (kind === 'ordinary') return undefined;
  return and(
    eq(importedLines.kind, kind),
    between(importedLines.date, addDays(date, -ARRIVAL_DAYS), addDays(date, ARRIVAL_DAYS)),
  );
}

/** The day is not enough: paying someone R$ 50 and being paid R$ 50 on one day is common. */
function wiredTogether({ wiredAt, description }: Line): SQL | undefined {
  if (wiredAt === null) return undefined;
  const minutes = /\bted\b/i.test(description) ? TED_MINUTES : PIX_MINUTES;
  return between(importedLines.wiredAt, subMinutes(wiredAt, minutes), addMinutes(wiredAt, minutes));
}

/** Lines of other accounts that look like the far end of this one. */
function mirrorsOf(ctx: Context, user: UserRow, line: Line): ImportedLine[] {
  const isSameMove = or(sameKindNearby(line), wiredTogether(line));
  if (!isSameMove) return [];
  const mirrorsLine = and(
    eq(importedLines.userId, user.id),
    eq(importedLines.amountCents, -line.amountCents),
    ne(importedLines.accountId, line.accountId),
  );
  return ctx.db
    .select()
    .from(importedLines)
    .where(and(mirrorsLine, isSameMove))
    .orderBy(importedLines.date)
    .all();
}

/** Null for spend or income, which a bill is for a user with no card. */
export function transferEndsOf(ctx: Context, user: UserRow, line: Line): Ends | null {
  const otherId =
    line.kind === 'ordinary'
      ? mirrorsOf(ctx, user, line)[0]?.accountId
      : guessOtherAccount(ctx, user, line)?.id;
  return otherId ? endsOf(line, otherId) : null;
}

/** Gives the line in which another account reported the same move, which is now one transfer. */
export function joinOtherSide(ctx: Context, user: UserRow, line: Line): ImportedLine | null {
  const other = mirrorsOf(ctx, user, line).find(
    ({ transactionId }) => linesOf(ctx, transactionId).length === 1,
  );
  if (!other) return null;
  const ends = endsOf(line, other.accountId);
  updateRow(ctx, other.transactionId, { type: 'transfer', categoryId: null, ...ends });
  return other;
}
