import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { withExistingDatabase } from '@foiquanto/server/database/open';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { blankPhoto, uploadOf } from '../fakes/media.ts';
import { createClient } from '../support/client.ts';
import { startProduction } from '../support/production.ts';

const WRONG_KEY = { DATA_KEY: 'ab'.repeat(32) };

let server, user, token;

beforeAll(async () => {
  server = await startProduction();
  const credentials = { email: 'pessoa@example.com', password: 'uma senha longa' };
  ({ token } = await createClient(server.url).post('/auth/signup', credentials));
  user = createClient(server.url, token);
});
afterAll(() => server.stop());

/** The shared-memory file is left out: it is an index that SQLite rebuilds, and holds no data. */
function fingerprint() {
  return readdirSync(server.dataDir)
    .filter((name) => /\.db(-wal)?$/.test(name))
    .map((name) => [name, hash('sha256', readFileSync(join(server.dataDir, name)))]);
}

test('production says which services are off, and has no development routes', async () => {
  expect(server.output()).toContain('whatsapp is not set up');
  expect((await user.send('POST', '/dev/trial-expiry')).status).toBe(404);
});

test('the bundle finds the OCR engine and its language data', async () => {
  const strip = await sharp(blankPhoto()).resize(1000, 20).toBuffer();

  expect((await user.send('POST', '/receipts', uploadOf(strip))).status).toBe(201);
});

test('the operator can list support tickets', async () => {
  await user.post('/support-tickets', { body: 'Preciso de ajuda' });

  expect(JSON.parse(await server.admin(['tickets']))).toMatchObject({
    email: 'pessoa@example.com',
    body: 'Preciso de ajuda',
  });
});

test('a wrong key refuses to start and touches nothing, even after a crash', async () => {
  await user.patch('/me', { summaryHour: 21 });
  await server.kill();
  const before = fingerprint();

  await expect(server.restart(WRONG_KEY)).rejects.toThrow('DATA_KEY does not open');

  expect(fingerprint()).toEqual(before);
  await server.restart();
  expect(await user.get('/me')).toMatchObject({ summaryHour: 21 });
});

// From here on, no test leaves the server as it found it.

test('a backup taken under write load restores with right balances', async () => {
  const account = await user.post('/accounts', { name: 'Corrente', type: 'checking' });
  const expense = {
    type: 'expense',
    amountCents: 700,
    accountId: account.id,
    date: account.openedOn,
  };
  await user.post('/transactions', expense);
  let saved = 1;
  let isBackingUp = true;

  const backup = server.admin(['backup']).finally(() => (isBackingUp = false));
  for (; isBackingUp; saved++) await user.post('/transactions', expense);
  const restored = { DATA_DIR: join(server.dataDir, 'restored') };
  await server.admin(['restore', await backup], restored);
  await server.restart(restored);

  const { transactions } = await user.get('/me/export');
  const { balanceCents } = await user.get(`/accounts/${account.id}`);
  expect(transactions.length).toBeGreaterThan(1);
  expect(transactions.length).toBeLessThanOrEqual(saved);
  expect(balanceCents).toBe(-700 * transactions.length);
});

test('asked to stop, the server first answers the request under way', async () => {
  const headers = { authorization: `Bearer ${token}`, expect: '100-continue', connection: 'close' };
  const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');

  const exitCode = server.kill('SIGTERM');
  await expect.poll(server.output).toContain('stopping');
  const [response] = await once(slow.end('{"summaryHour":9}'), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a database from a newer release refuses to start and touches nothing', async () => {
  await server.kill();
  withExistingDatabase(server.dataDir, server.dataKey, (sqlite) =>
    sqlite.exec("insert into __drizzle_migrations (hash, created_at) values ('later', 9e12)"),
  );
  const before = fingerprint();

  await expect(server.restart()).rejects.toThrow('newer release');

  expect(fingerprint()).toEqual(before);
});
