import { startTestServer } from '@foiquanto/test/support/server';
import { PASSWORD } from '@foiquanto/test/support/user';
import { expect, test } from 'vitest';
import { accessRecords } from './tables.ts';

function signIn(server, headers) {
  const body = JSON.stringify({ email: server.addUser().email, password: PASSWORD });
  return fetch(`${server.url}/auth/signin`, { method: 'POST', headers, body });
}

const recordsOf = (server) => server.ctx.db.select().from(accessRecords).all();

test.each([
  { trustedProxies: 0, forwarded: '203.0.113.7', address: '127.0.0.1' },
  { trustedProxies: 1, forwarded: '192.0.2.1, 203.0.113.7', address: '203.0.113.7' },
  { trustedProxies: 2, forwarded: '203.0.113.7, 198.51.100.2', address: '203.0.113.7' },
  { trustedProxies: 1, forwarded: 'nonsense', address: '127.0.0.1' },
])(
  'behind $trustedProxies proxies, a sign-in forwarded for $forwarded is from $address',
  async ({ trustedProxies, forwarded, address }) => {
    const server = await startTestServer({ config: { trustedProxies } });

    await signIn(server, { 'x-forwarded-for': forwarded });

    expect(recordsOf(server)).toMatchObject([{ address, createdAt: server.clock.now() }]);
  },
);

test('a sign-in record is kept for six months and no longer', async () => {
  const server = await startTestServer({ now: '2027-01-14T12:00:00Z' });
  await signIn(server);

  server.clock.set('2027-07-14T09:00:00Z');
  await server.runDueJobs();
  expect(recordsOf(server)).toHaveLength(1);

  server.clock.set('2027-07-15T09:00:00Z');
  await server.runDueJobs();
  expect(recordsOf(server)).toEqual([]);
});
