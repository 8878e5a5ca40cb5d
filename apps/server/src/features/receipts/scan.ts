import { dayAt } from '@foiquanto/domain/time';
import { readReceipt, type Entry } from '@foiquanto/language';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { UserRow } from '../users/tables.ts';
import { checkPhoto, normalizePhoto } from './photo.ts';
import { storeReceipt } from './receipts.ts';

export interface ScannedReceipt {
  receiptKey: string;
  entry: Entry;
}

export const MAX_WAITING_PHOTOS = 10;

// One photo at a time, so that OCR never takes more than one core away from chat.
const queue = pLimit(1);

/** Reads a photo and keeps it. Recording the transaction is up to the caller. */
export async function scanReceipt(
  ctx: Context,
  user: UserRow,
  bytes: Uint8Array,
  sentAt: Date = ctx.clock.now(),
): Promise<ScannedReceipt> {
  await checkPhoto(bytes);
  if (queue.pendingCount >= MAX_WAITING_PHOTOS) {
    throw new Refusal('tooManyRequests', 'Há muitas fotos na fila. Mande de novo em um minuto.');
  }

  return queue(async () => {
    const photo = await normalizePhoto(bytes);
    const { entry, items } = readReceipt(await ctx.ocr.read(photo), dayAt(sentAt, user.timezone));
    return { receiptKey: storeReceipt(ctx, user, photo, items), entry };
  });
}
