import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { endAllSessions } from '../auth/sessions.ts';
import { disconnectBanks } from '../bank/disconnect.ts';
import { eraseReceiptFiles } from '../receipts/files.ts';
import { users, type UserRow } from '../users/tables.ts';
import { unlinkNumbers } from '../whatsapp/numbers.ts';

export function eraseUser(ctx: Context, user: UserRow): void {
  ctx.commit(() => {
    disconnectBanks(ctx, user);
    unlinkNumbers(ctx, user);
    endAllSessions(ctx, user);
    // Every table of the user's data cascades from this row.
    ctx.db.delete(users).where(eq(users.id, user.id)).run();
    // Inside the commit, so that if it fails there is still an account from which to ask again.
    eraseReceiptFiles(ctx, user.id);
  });
}
