import type { Scan } from '@foiquanto/contracts/capture';
import { LIMITS } from '@foiquanto/domain/limits';
import { blankPhoto, uploadOf } from '@foiquanto/test/fakes/media';
import { startTestServer } from '@foiquanto/test/support/server';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { MAX_WAITING_PHOTOS } from './scan.ts';

test('a scan fills the fields and saves no transaction', async () => {
  const user = (await startTestServer()).addUser();

  const scan = await user.post<Scan>('/receipts', uploadOf(blankPhoto()));

  expect(scan.fields).toMatchObject({
    amountCents: 8740,
    description: 'Supermercado Boa Compra',
    categoryId: 'groceries',
    date: '2027-01-13',
    receiptKey: scan.receiptKey,
  });
  expect(await user.get('/transactions')).toMatchObject({ items: [] });
});

test('an unsure total is left out, with a warning', async () => {
  const server = await startTestServer();
  server.fakes.ocr.willRead('TOTAL 87,40', 'TOTAL 37,40');

  const scan = await server.addUser().post<Scan>('/receipts', uploadOf(blankPhoto()));

  expect(scan.fields.amountCents).toBeUndefined();
  expect(scan.warning).toMatch(/87,40 ou .*37,40/);
});

/** Only its header is huge, which is all that may be read of it. */
async function hugePicture() {
  const jpeg = await sharp(blankPhoto()).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf('ffc0', 0, 'hex');
  jpeg.writeUInt16BE(8000, frameHeader + 5);
  jpeg.writeUInt16BE(8001, frameHeader + 7);
  return jpeg;
}

async function cutOffJpeg() {
  return (await sharp(blankPhoto()).resize(800).jpeg().toBuffer()).subarray(0, 900);
}

test.each([
  ['over 15 MB', 413, '15 MB', () => Buffer.alloc(LIMITS.imageBytes + 1)],
  ['over 64 megapixels', 413, '64 megapixels', hugePicture],
  ['that is empty', 400, 'JPEG ou PNG', () => Buffer.alloc(0)],
  ['that is no image', 400, 'JPEG ou PNG', () => Buffer.from('%PDF-1.7')],
  ['that is a drawing', 400, 'JPEG ou PNG', () => Buffer.from('<svg width="9" height="9"/>')],
  ['that was cut off', 400, 'JPEG ou PNG', cutOffJpeg],
])('a file %s is refused', async (_, status, hint, makeFile) => {
  const user = (await startTestServer()).addUser();

  const reply = await user.send('POST', '/receipts', uploadOf(await makeFile()));

  expect(reply).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(hint) } },
  });
});

test('a request with no file names the missing field', async () => {
  const user = (await startTestServer()).addUser();

  const reply = await user.send('POST', '/receipts', {});

  expect(reply).toMatchObject({ status: 400, body: { error: { field: 'file' } } });
});

test('a full queue turns the next photo away and still reads those that wait', async () => {
  let release = () => {};
  const held = new Promise<string[]>((resolve) => (release = () => resolve([])));
  const user = (await startTestServer({ services: { ocr: { read: () => held } } })).addUser();

  const replies = Array.from({ length: MAX_WAITING_PHOTOS + 2 }, () =>
    user.send('POST', '/receipts', uploadOf(blankPhoto())),
  );
  expect(await Promise.race(replies)).toMatchObject({ status: 429 });
  release();

  const accepted = (await Promise.all(replies)).filter(({ status }) => status === 201);
  expect(accepted).toHaveLength(MAX_WAITING_PHOTOS + 1);
});

test('the photo after an OCR failure is read', async () => {
  const server = await startTestServer();
  const user = server.addUser();
  vi.spyOn(server.fakes.ocr, 'read').mockRejectedValueOnce(new Error('out of memory'));

  expect((await user.send('POST', '/receipts', uploadOf(blankPhoto()))).status).toBe(500);
  expect((await user.send('POST', '/receipts', uploadOf(blankPhoto()))).status).toBe(201);
});
