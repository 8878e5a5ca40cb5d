import { join } from 'node:path';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { DATABASE_FILE, openEncrypted } from './open.ts';

test('a locked database gives a clear error, and works again once it is free', async () => {
  const { ctx, addUser } = await startTestServer();
  const user = addUser();
  const otherProcess = openEncrypted(join(ctx.config.dataDir, DATABASE_FILE), ctx.config.dataKey);

  otherProcess.exec('begin immediate');
  await expect(user.record()).rejects.toThrow(/503.*Não deu para salvar agora/);
  otherProcess.close();

  await user.record();
  expect((await user.get('/transactions')).items).toHaveLength(1);
});

test('a full database saves no part of a purchase, and works again once there is room', async () => {
  const { ctx, addUser } = await startTestServer();
  const user = addUser();

  ctx.db.$client.pragma('max_page_count = 1');
  await expect(user.record({ installments: 72 })).rejects.toThrow(/503.*Não deu para salvar agora/);
  ctx.db.$client.pragma('max_page_count = 100000');

  await user.record();
  expect((await user.get('/transactions')).items).toHaveLength(1);
});

test('work that is rolled back has no effects outside the database either', async () => {
  const { ctx } = await startTestServer();
  const effects = [];
  function failingWork() {
    ctx.afterCommit(() => effects.push('rolled back'));
    throw new Error('Refused');
  }

  ctx.commit(() => {
    ctx.afterCommit(() => effects.push('kept'));
    expect(() => ctx.commit(failingWork)).toThrow('Refused');
    expect(effects).toEqual([]);
  });

  expect(effects).toEqual(['kept']);
});
