import { existsSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import type { Scan } from '@foiquanto/contracts/capture';
import { DAY_MS } from '@foiquanto/domain/time';
import { blankPhoto, uploadOf } from '@foiquanto/test/fakes/media';
import { startTestServer } from '@foiquanto/test/support/server';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { RECEIPTS_FOLDER } from './files.ts';

async function scanned(photo = blankPhoto()) {
  const server = await startTestServer();
  const user = server.addUser();
  const { receiptKey } = await user.post<Scan>('/receipts', uploadOf(photo));
  const file = join(server.ctx.config.dataDir, RECEIPTS_FOLDER, user.id, receiptKey);

  async function passDays(days: number) {
    server.clock.advance(days * DAY_MS);
    await server.runDueJobs();
  }
  return { server, user, receiptKey, path: `/receipts/${receiptKey}`, file, passDays };
}

test('a receipt keeps its items', async () => {
  const { user, path } = await scanned();

  expect((await user.get(path)).items).toContainEqual({
    description: 'Cafe Torrado 500g',
    amountCents: 4300,
  });
});

test('a photo is kept upright and without its location', async () => {
  const sideways = await sharp(blankPhoto())
    .resize(40, 20)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { user, path } = await scanned(sideways);

  const kept = await sharp(await user.get<Buffer>(`${path}/photo`)).metadata();

  expect(kept).toMatchObject({ format: 'jpeg', width: 20, height: 40 });
  expect(kept.exif).toBeUndefined();
});

test('the file on disk shows nothing of the photo', async () => {
  const { user, path, file } = await scanned();

  const photo = await user.get<Buffer>(`${path}/photo`);

  expect(readFileSync(file).includes(photo.subarray(0, 16))).toBe(false);
});

test('a photo that a full disk cut short does not spoil the data export', async () => {
  const { user, receiptKey, file } = await scanned();

  truncateSync(file, 100);

  expect((await user.get('/me/export')).receiptPhotos).toEqual([
    { key: receiptKey, jpegBase64: null },
  ]);
});

test('another user can neither see a receipt nor attach it', async () => {
  const { server, path, receiptKey } = await scanned();
  const other = server.addUser();

  expect((await other.send('GET', path)).status).toBe(404);
  expect((await other.send('GET', `${path}/photo`)).status).toBe(404);
  await expect(other.record({ receiptKey })).rejects.toThrow('Comprovante não encontrado');
});

test('a receipt that is never confirmed is removed after a week', async () => {
  const { user, path, file, passDays } = await scanned();

  await passDays(6);
  expect(existsSync(file)).toBe(true);
  await passDays(2);

  expect(existsSync(file)).toBe(false);
  expect((await user.send('GET', path)).status).toBe(404);
});

test('a confirmed receipt stays until its transaction is deleted', async () => {
  const { user, receiptKey, file, passDays } = await scanned();
  const { id } = await user.record({ receiptKey });

  await passDays(8);
  expect(existsSync(file)).toBe(true);
  await user.delete(`/transactions/${id}`);
  await passDays(1);

  expect(existsSync(file)).toBe(false);
});
