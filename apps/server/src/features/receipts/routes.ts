import type { Scan } from '@foiquanto/contracts/capture';
import { LIMITS } from '@foiquanto/domain/limits';
import { Hono } from 'hono';
import type { Context } from '../../context.ts';
import { readUpload, uploadLimit } from '../../http/upload.ts';
import { fieldsFromEntry } from '../assistant/form-fields.ts';
import type { SignedIn } from '../auth/guard.ts';
import { readReceiptFile } from './files.ts';
import { PHOTO_TOO_LARGE } from './photo.ts';
import { requireReceipt } from './receipts.ts';
import { scanReceipt } from './scan.ts';
import { warningFor } from './warning.ts';

export function receiptRoutes(ctx: Context): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .post('/receipts', uploadLimit(LIMITS.imageBytes, PHOTO_TOO_LARGE), async (c) => {
      const { receiptKey, entry } = await scanReceipt(ctx, c.var.user, await readUpload(c.req));
      const fields = { ...fieldsFromEntry(ctx, c.var.user, entry), receiptKey };
      const scan: Scan = { receiptKey, fields, transcript: null, warning: warningFor(entry) };
      return c.json(scan, 201);
    })
    .get('/receipts/:id', (c) => c.json(requireReceipt(ctx, c.var.user, c.req.param('id'))))
    .get('/receipts/:id/photo', async (c) => {
      const { receiptKey } = requireReceipt(ctx, c.var.user, c.req.param('id'));
      const photo = await readReceiptFile(ctx, c.var.user.id, receiptKey);
      return c.body(photo, 200, { 'content-type': 'image/jpeg' });
    });
}
