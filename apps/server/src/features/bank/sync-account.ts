import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../../context.ts';
import { updateAccountRow } from '../accounts/accounts.ts';
import type { AccountRow } from '../accounts/tables.ts';
import type { UserRow } from '../users/tables.ts';
import { askBank } from './access.ts';
import { importLine } from './import-line.ts';
import { followChangedIds } from './known-lines.ts';
import { accountsFedBy } from './linked-accounts.ts';
import { periodToRead, readStatement } from './statement.ts';
import type { ConnectionRow } from './tables.ts';

/** Few enough that chat keeps answering during a first sync. */
const LINES_PER_COMMIT = 10;

/** Brings in one account's balance and statement. Running it again adds nothing twice. */
export async function syncAccount(
  ctx: Context,
  user: UserRow,
  connection: ConnectionRow,
  { id: accountId, externalId }: AccountRow,
): Promise<void> {
  if (externalId === null) return;

  function commitWhileLinked(work: () => void): void {
    const isLinked = accountsFedBy(ctx, user, connection.id).some(({ id }) => id === accountId);
    if (isLinked) ctx.commit(work);
  }

  const atBank = { consentId: connection.externalId, externalId };
  const period = periodToRead(ctx, user, connection.lastSyncAt);
  const statement = await readStatement(ctx, user, { ...atBank, accountId }, period);
  const bankBalanceCents = await askBank(ctx, (bank) => bank.getBalance(atBank));

  commitWhileLinked(() => {
    updateAccountRow(ctx, accountId, { bankBalanceCents });
    followChangedIds(ctx, accountId, period, statement);
  });
  for (let start = 0; start < statement.length; start += LINES_PER_COMMIT) {
    const lines = statement.slice(start, start + LINES_PER_COMMIT);
    commitWhileLinked(() => lines.forEach((line) => importLine(ctx, user, line)));
    await letOthersRun();
  }
}
