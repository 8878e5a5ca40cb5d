import { createClient } from '@foiquanto/test/support/client';
import { addFurnishedUser, dumpTables } from '@foiquanto/test/support/furnished-user';
import { startSandbox } from '@foiquanto/test/support/sandbox';
import { OTHER_PHONE, PHONE } from '@foiquanto/test/support/whatsapp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApi } from './api.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /privacy',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/magic-link',
  'GET /auth/link',
  'POST /auth/verify',
  'GET /webhooks/whatsapp',
  'POST /webhooks/whatsapp',
  'POST /webhooks/bank',
];

/** Passes the validation of every route that takes an id, so that only ownership is left to refuse it. */
const VALID_BODY = {
  amountCents: 100,
  read: true,
  code: '123456',
  acceptsNotices: true,
  takeovers: [],
};

let server, routes, owner, stranger;

beforeAll(async () => {
  server = await startSandbox();
  routes = createApi(server.ctx)
    .routes.filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => ({ method, path, name: `${method} ${path}` }));
  owner = await addFurnishedUser(server, PHONE);
  stranger = await addFurnishedUser(server, OTHER_PHONE);
});
afterAll(() => server.stop());

function pathTo({ records }, { path }) {
  return path.replace(':id', records[path.split('/')[1]]);
}

function call(client, { method }, path, body) {
  return client.send(method, path, method === 'GET' ? undefined : body);
}

test('no route but the public ones answers without a session', async () => {
  for (const route of routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name))) {
    for (const client of [server.anonymous, createClient(server.url, 'made-up')]) {
      const { status } = await call(client, route, pathTo(owner, route), VALID_BODY);

      expect(status, route.name).toBe(401);
    }
  }
});

test('no route accepts another user’s id in its path', async () => {
  for (const route of routes.filter(({ path }) => path.includes(':'))) {
    const path = pathTo(owner, route);
    expect(path, `${route.name} needs a record to try`).not.toMatch(/undefined|:/);

    expect((await call(stranger, route, path, VALID_BODY)).status, route.name).toBe(404);
  }
});

test('no route shows, changes or points to another user’s records named in a body or query', async () => {
  const { accounts, categories, receipts, transactions } = owner.records;
  const foreignIds = new RegExp([owner.id, ...Object.values(owner.records)].join('|'));
  const rowsAboutOwner = () =>
    dumpTables(server).flatMap(([, rows]) => rows.filter((row) => foreignIds.test(row)));
  const ownFields = {
    ...VALID_BODY,
    type: 'expense',
    date: '2027-01-14',
    accountId: stranger.accountId,
    limitCents: 100,
    from: '2027-01-01',
    to: '2027-01-31',
  };
  const foreignFields = [
    { takeovers: [{ externalId: 'checking', accountId: accounts }] },
    { userId: owner.id },
    { id: transactions },
    { accountId: accounts },
    { type: 'transfer', toAccountId: accounts },
    { categoryId: categories },
    { receiptKey: receipts },
  ];
  const takesFields = ({ method, name }) => method !== 'DELETE' && name !== 'POST /auth/signout';
  const before = rowsAboutOwner();

  for (const route of routes.filter(takesFields)) {
    for (const foreign of foreignFields) {
      const fields = { ...ownFields, ...foreign };
      const path = `${pathTo(stranger, route)}?${new URLSearchParams(fields)}`;
      const { body } = await call(stranger, route, path, fields);

      expect(JSON.stringify(body), route.name).not.toMatch(foreignIds);
    }
  }
  expect(rowsAboutOwner()).toEqual(before);
});

test.each(['/transactions', '/transactions/totals', '/reports/summary', '/reports'])(
  '%s does not sum another user’s account',
  async (path) => {
    const query = `accountId=${owner.accountId}&from=2027-01-01&to=2027-01-31&format=xlsx`;

    expect((await stranger.send('GET', `${path}?${query}`)).status).toBe(404);
  },
);

test('a user’s data is marked as not to be cached', async () => {
  const headers = { authorization: `Bearer ${owner.token}` };

  const reply = await fetch(`${server.url}/transactions`, { headers });

  expect(reply.headers.get('cache-control')).toBe('no-store');
});
