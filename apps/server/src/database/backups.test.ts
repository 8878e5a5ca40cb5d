import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@foiquanto/domain/time';
import { blankPhoto, uploadOf } from '@foiquanto/test/fakes/media';
import { createClient } from '@foiquanto/test/support/client';
import { startTestServer } from '@foiquanto/test/support/server';
import { beforeEach, expect, test } from 'vitest';
import { createBackup, restoreBackup } from './backups.ts';
import { DATABASE_FILE } from './open.ts';

let server, user, receiptKey, backup, elsewhere;

beforeEach(async () => {
  server = await startTestServer();
  user = server.addUser();
  ({ receiptKey } = await user.post('/receipts', uploadOf(blankPhoto())));
  await user.record({ receiptKey });
  const { config } = server.ctx;
  backup = createBackup(config, server.clock.now());
  elsewhere = { ...config, dataDir: join(config.dataDir, 'restored') };
});

test('a backup shows no plain text', () => {
  expect(readFileSync(join(backup, DATABASE_FILE), 'latin1')).not.toMatch(/SQLite|example\.com/);
});

test('a restored backup serves its receipts', async () => {
  const path = `/receipts/${receiptKey}/photo`;

  restoreBackup(elsewhere, backup);

  const restored = await startTestServer({ config: elsewhere });
  expect(await createClient(restored.url, user.token).get(path)).toEqual(await user.get(path));
});

test('restoring never overwrites a database', () => {
  expect(() => restoreBackup(server.ctx.config, backup)).toThrow('already holds a database');
});

test('restoring with the wrong key writes nothing', () => {
  expect(() => restoreBackup({ ...elsewhere, dataKey: 'ab'.repeat(32) }, backup)).toThrow(
    'DATA_KEY',
  );
  expect(existsSync(elsewhere.dataDir)).toBe(false);
});

test('a backup lasts four weeks and is gone before 30 days', async () => {
  server.clock.advance(28 * DAY_MS);
  await server.runDueJobs();
  expect(existsSync(backup)).toBe(true);

  server.clock.advance(DAY_MS);
  await server.runDueJobs();
  expect(existsSync(backup)).toBe(false);
});
