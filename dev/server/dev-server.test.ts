import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '@foiquanto/test/support/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer } from './dev-server.ts';

const dataDir = mkdtempSync(join(tmpdir(), 'foiquanto-'));
let server, user;

beforeAll(async () => {
  server = await startDevServer({ dataDir, port: 0 });
  const { token } = await createClient(server.url).post('/auth/signin', server.login);
  user = createClient(server.url, token);
});

afterAll(async () => {
  await server.stop();
  rmSync(dataDir, { recursive: true });
});

test('the test login has a linked number and months of history', async () => {
  expect((await user.get('/whatsapp-numbers')).items).toMatchObject([{ verified: true }]);
  expect((await user.get('/transactions?categoryId=salary')).items.length).toBeGreaterThanOrEqual(
    4,
  );
});

test('the billing stand-in can end the trial and then buy Premium', async () => {
  expect(await user.post('/dev/trial-expiry')).toMatchObject({ plan: 'free' });

  const proof = await user.post('/dev/store-sales');

  expect(await user.post('/billing/purchases', proof)).toMatchObject({ plan: 'premium' });
});
