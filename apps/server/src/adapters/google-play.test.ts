import { generateKeyPairSync } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { createGooglePlay } from './google-play.ts';

const EXPIRY = '2027-02-14T15:00:00Z';
const PURCHASES = '/androidpublisher/v3/applications/app.example/purchases';
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function purchase(changes) {
  return Response.json({
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
    lineItems: [
      { productId: 'premium', expiryTime: EXPIRY, autoRenewingPlan: { autoRenewEnabled: true } },
    ],
    ...changes,
  });
}

/** Stands in for Google at `fetch`, so the real client builds every request and none leaves. */
function playAnswering(
  reply,
  signInReply = Response.json({ access_token: 'a', expires_in: 3600 }),
) {
  const calls = [];
  vi.stubGlobal('fetch', async (url, { method = 'GET' }) => {
    const { pathname } = new URL(url);
    if (pathname.endsWith('/token')) return signInReply;
    calls.push(`${method} ${pathname}`);
    return method === 'GET' ? reply : Response.json({});
  });
  const store = createGooglePlay({
    packageName: 'app.example',
    accountEmail: 'billing@example.com',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { store, calls };
}

afterEach(() => vi.unstubAllGlobals());

test('an active subscription is read with its buyer and date', async () => {
  const { store } = playAnswering(purchase({ linkedPurchaseToken: 'older' }));

  expect(await store.lookUp('t1')).toEqual({
    productId: 'premium',
    buyerId: 'buyer',
    paidUntil: new Date(EXPIRY),
    renews: true,
    replaces: 'older',
  });
});

test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
  'one that is %s is not paid for',
  async (state) => {
    const { store } = playAnswering(purchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }));

    expect(await store.lookUp('t1')).toMatchObject({ paidUntil: null });
  },
);

test('a new purchase is acknowledged, with its token kept as one path segment', async () => {
  const { store, calls } = playAnswering(
    purchase({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' }),
  );

  await store.lookUp('a/b');

  expect(calls).toEqual([
    `GET ${PURCHASES}/subscriptionsv2/tokens/a%2Fb`,
    `POST ${PURCHASES}/subscriptions/premium/tokens/a%2Fb:acknowledge`,
  ]);
});

test('a forged token is no subscription', async () => {
  const { store } = playAnswering(Response.json({ error: { code: 400 } }, { status: 400 }));

  expect(await store.lookUp('forged')).toBeNull();
});

test('a refused service account is an error, not the end of a subscription', async () => {
  const { store } = playAnswering(
    purchase(),
    Response.json({ error: 'invalid_grant' }, { status: 400 }),
  );

  await expect(store.lookUp('t1')).rejects.toThrow('invalid_grant');
});
