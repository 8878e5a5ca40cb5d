import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.ts';

export const RECEIPTS_FOLDER = 'receipts';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function folderOf(ctx: Context, userId: string): string {
  return join(ctx.config.dataDir, RECEIPTS_FOLDER, userId);
}

/** Each file has a secret of its own, so one that is renamed or moved no longer opens. */
function secretOf(ctx: Context, userId: string, key: string): Buffer {
  const dataKey = Buffer.from(ctx.config.dataKey, 'hex');
  return Buffer.from(hkdfSync('sha256', dataKey, '', `receipt/${userId}/${key}`, KEY_BYTES));
}

/** Synchronous, so that an account's erasure cannot slip in between a row and its file. */
export function writeReceiptFile(ctx: Context, userId: string, key: string, photo: Buffer): void {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, secretOf(ctx, userId, key), nonce);
  const sealed = Buffer.concat([nonce, cipher.update(photo), cipher.final(), cipher.getAuthTag()]);

  const folder = folderOf(ctx, userId);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(join(folder, key), sealed, { mode: 0o600, flush: true });
}

/** The photo, as a JPEG. */
export async function readReceiptFile(
  ctx: Context,
  userId: string,
  key: string,
): Promise<Buffer<ArrayBuffer>> {
  const sealed = await readFile(join(folderOf(ctx, userId), key));
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const encrypted = sealed.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(CIPHER, secretOf(ctx, userId, key), nonce);
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(encrypted), decipher.final()]);
}

export function eraseReceiptFile(ctx: Context, userId: string, key: string): void {
  rmSync(join(folderOf(ctx, userId), key), { force: true });
}

export function eraseReceiptFiles(ctx: Context, userId: string): void {
  rmSync(folderOf(ctx, userId), { recursive: true, force: true });
}
