import { DAY_MS, MINUTE_MS } from '@foiquanto/domain/time';
import { startTestServer } from '@foiquanto/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const RENEWAL = '2027-02-14T15:00:00.000Z';
const NEXT_RENEWAL = '2027-03-14T15:00:00.000Z';

let server, user, stores;

beforeEach(async () => {
  server = await startTestServer();
  user = server.addUser();
  stores = server.fakes.stores;
});

const planOf = async (client) => (await client.get('/billing')).plan;
const redeem = (client, proof) => client.send('POST', '/billing/purchases', proof);

describe('the trial', () => {
  test('counts its days down', async () => {
    expect(await user.post('/billing/trial')).toMatchObject({ plan: 'trial', trialDaysLeft: 30 });

    server.clock.advance(29.5 * DAY_MS);

    expect(await user.get('/billing')).toMatchObject({ plan: 'trial', trialDaysLeft: 1 });
  });

  test('ends at once when cancelled', async () => {
    await user.post('/billing/trial');

    await user.delete('/billing/trial');

    expect(await planOf(user)).toBe('free');
  });

  test('is given once', async () => {
    await user.post('/billing/trial');
    server.clock.advance(30 * DAY_MS);

    expect((await user.send('POST', '/billing/trial')).status).toBe(409);
    expect(await planOf(user)).toBe('free');
  });
});

describe('a purchase', () => {
  test('that the store confirms gives Premium', async () => {
    const { body } = await redeem(user, stores.sell(user.id, RENEWAL));

    expect(body).toMatchObject({
      plan: 'premium',
      subscription: { status: 'active', renewsAt: RENEWAL },
    });
  });

  test('that is forged grants nothing', async () => {
    const forged = {
      store: 'google',
      purchaseToken: 'forged',
      paidUntil: RENEWAL,
      plan: 'premium',
    };

    expect((await redeem(user, forged)).status).toBe(400);
    expect(await planOf(user)).toBe('free');
  });

  test.each([
    ['of another product', { productId: 'other.app.gold' }],
    ['that is still unpaid', { paidUntil: null }],
  ])('%s grants nothing', async (_, changes) => {
    const proof = stores.sell(user.id, RENEWAL);
    stores.change(proof, changes);

    await redeem(user, proof);

    expect(await planOf(user)).toBe('free');
  });

  test('cannot be redeemed by anyone but its buyer', async () => {
    const other = server.addUser();

    expect((await redeem(other, stores.sell(user.id, RENEWAL))).status).toBe(409);
    expect(await planOf(other)).toBe('free');
  });

  test('that names no buyer serves only the first to redeem it', async () => {
    const proof = stores.sell(null, RENEWAL);
    await redeem(user, proof);

    expect((await redeem(server.addUser(), proof)).status).toBe(409);
  });

  test('can be restored to a new account once its buyer has deleted theirs', async () => {
    const proof = stores.sell(user.id, RENEWAL);
    await redeem(user, proof);
    await user.delete('/me');

    expect((await redeem(server.addUser(), proof)).body.plan).toBe('premium');
  });

  test('changes nothing while the store is down', async () => {
    stores.setReachable(false);

    expect((await redeem(user, stores.sell(user.id, RENEWAL))).status).toBe(503);
    expect(await planOf(user)).toBe('free');
  });
});

test('the plan cannot be set through the profile', async () => {
  await user.patch('/me', { plan: 'premium', premiumUntil: RENEWAL, trialEndsAt: RENEWAL });

  expect(await planOf(user)).toBe('free');
});

describe('a subscription', () => {
  let proof;

  beforeEach(async () => {
    proof = stores.sell(user.id, RENEWAL);
    await redeem(user, proof);
  });

  async function waitADay() {
    server.clock.advance(DAY_MS);
    await server.runDueJobs();
  }

  test('carries on through its renewal without a gap', async () => {
    server.clock.set(new Date(Date.parse(RENEWAL) - 10 * MINUTE_MS));
    await server.runDueJobs();
    stores.change(proof, { paidUntil: new Date(NEXT_RENEWAL) });

    server.clock.advance(15 * MINUTE_MS);
    expect(await planOf(user)).toBe('premium');
    await server.runDueJobs();

    expect((await user.get('/billing')).subscription.renewsAt).toBe(NEXT_RENEWAL);
  });

  test('that was cancelled holds until its date', async () => {
    stores.change(proof, { renews: false });
    await waitADay();
    expect(await user.get('/billing')).toMatchObject({
      plan: 'premium',
      subscription: { status: 'cancelled' },
    });

    server.clock.set(RENEWAL);

    expect(await user.get('/billing')).toMatchObject({
      plan: 'free',
      subscription: { status: 'expired' },
    });
  });

  test('that was refunded ends within a day', async () => {
    stores.change(proof, { paidUntil: null });

    await waitADay();

    expect(await planOf(user)).toBe('free');
  });

  test('is kept while the store is down', async () => {
    stores.setReachable(false);

    await waitADay();

    expect(await planOf(user)).toBe('premium');
  });

  test('ends when a newer one takes its place', async () => {
    const other = server.addUser();
    const newer = stores.sell(other.id, RENEWAL);
    stores.change(newer, { replaces: proof.purchaseToken });

    await redeem(other, newer);

    expect(await planOf(user)).toBe('free');
  });
});
