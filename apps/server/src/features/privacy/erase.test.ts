import { readdirSync } from 'node:fs';
import { addFurnishedUser, dumpTables } from '@foiquanto/test/support/furnished-user';
import { startTestServer } from '@foiquanto/test/support/server';
import { connectSocket, nextEvent } from '@foiquanto/test/support/socket';
import { OTHER_PHONE, PHONE } from '@foiquanto/test/support/whatsapp';
import { beforeEach, describe, expect, test } from 'vitest';

let server, user;

beforeEach(async () => {
  server = await startTestServer();
  user = await addFurnishedUser(server, PHONE);
});

describe('deleting an account', () => {
  test('leaves nothing of the user in any table or file but the sign-in records', async () => {
    const traces = [user.id, user.email, PHONE.slice(-8), ...Object.values(user.records)];
    const isTrace = (text) => traces.some((trace) => text.includes(trace));
    const files = () => readdirSync(server.ctx.config.dataDir, { recursive: true }).filter(isTrace);
    expect(files()).not.toEqual([]);

    await user.delete('/me');

    const tables = dumpTables(server).filter(([, rows]) => rows.some(isTrace));
    expect(tables.map(([name]) => name)).toEqual(['access_records']);
    expect(files()).toEqual([]);
  });

  test('reaches every table that names a user, even one that is empty here', () => {
    const sqlite = server.ctx.db.$client;
    const namesUser = (table) =>
      sqlite.pragma(`table_info(${table})`).some(({ name }) => name === 'user_id');
    const cascades = (table) =>
      sqlite
        .pragma(`foreign_key_list(${table})`)
        .some((key) => key.table === 'users' && key.on_delete === 'CASCADE');

    const tables = dumpTables(server).map(([table]) => table);

    expect(tables.filter((table) => namesUser(table) && !cascades(table))).toEqual([
      'access_records',
    ]);
  });

  test('ends the user’s sessions and sockets', async () => {
    const closed = nextEvent(await connectSocket(server.url, user.token), 'disconnect');

    await user.delete('/me');

    expect(await closed).toBe('io server disconnect');
    expect((await user.send('GET', '/me')).status).toBe(401);
  });

  test('takes nothing from anyone else', async () => {
    const neighbour = await addFurnishedUser(server, OTHER_PHONE);
    const before = await neighbour.get('/me/export');

    await user.delete('/me');

    expect(await neighbour.get('/me/export')).toEqual(before);
  });
});
