import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { repeatUntilDone, ROWS_PER_SLICE } from '../../scheduler/slices.ts';
import { exchanges } from '../assistant/tables.ts';
import { endAllSessions } from '../auth/sessions.ts';
import { disconnectBanks } from '../bank/disconnect.ts';
import { importedLines } from '../bank/tables.ts';
import { eraseReceiptFiles } from '../receipts/files.ts';
import { transactions } from '../transactions/tables.ts';
import { users, type UserRow } from '../users/tables.ts';
import { unlinkNumbers } from '../whatsapp/numbers.ts';
import { whatsAppOutbox } from '../whatsapp/tables.ts';

/** In one commit, years of these would hold up everyone else's requests. */
const LONG_TABLES = [importedLines, transactions, exchanges, whatsAppOutbox];

/** The account goes last, so that an erasure that was cut short can be asked for again. */
export async function eraseUser(ctx: Context, user: UserRow): Promise<void> {
  for (const table of LONG_TABLES) {
    await repeatUntilDone(
      ctx.db.delete(table).where(eq(table.userId, user.id)).limit(ROWS_PER_SLICE),
    );
  }
  ctx.commit(() => {
    disconnectBanks(ctx, user);
    unlinkNumbers(ctx, user);
    endAllSessions(ctx, user);
    // Every table of the user's data cascades from this row.
    ctx.db.delete(users).where(eq(users.id, user.id)).run();
    eraseReceiptFiles(ctx, user.id);
  });
}
