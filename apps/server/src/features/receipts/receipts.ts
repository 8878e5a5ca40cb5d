import { randomUUID } from 'node:crypto';
import type { Receipt } from '@foiquanto/contracts/capture';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { found } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { writeReceiptFile } from './files.ts';
import { receipts } from './tables.ts';

/** Gives the new receipt's key. */
export function storeReceipt(
  ctx: Context,
  user: UserRow,
  photo: Buffer,
  items: Receipt['items'],
): string {
  const key = randomUUID();
  // The row goes first: the purge finds files by their rows, so none can be left behind.
  ctx.db.insert(receipts).values({ key, userId: user.id, items, createdAt: ctx.clock.now() }).run();
  writeReceiptFile(ctx, user.id, key, photo);
  return key;
}

export function requireReceipt(ctx: Context, user: UserRow, key: string): Receipt {
  const receipt = ctx.db
    .select({ receiptKey: receipts.key, items: receipts.items })
    .from(receipts)
    .where(and(eq(receipts.key, key), eq(receipts.userId, user.id)))
    .get();
  return found(receipt, 'Comprovante não encontrado.');
}
