import { formatMoney, sumCents } from '@foiquanto/domain/money';
import { signatureOf } from '@foiquanto/server/features/whatsapp/signature';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { post } from '../../bench/load/http.ts';
import { graphError, startMockGraph, type MockGraph } from '../fakes/graph-server.ts';
import {
  notificationBody,
  textOf,
  WEBHOOK,
  wireMessage,
  type WireMessage,
} from '../fakes/whatsapp-webhook.ts';
import { startProduction, type Production } from '../support/production.ts';
import { signUpWithNumber } from '../support/whatsapp-production.ts';

const KILLS = 10;
const PHONES = Array.from({ length: 50 }, (_, index) => `+55119555500${index + 10}`);
/** Each user sends each amount once, so an amount names its message. */
const AMOUNTS = Array.from({ length: 40 }, (_, index) => 1001 + index);
const MESSAGES = PHONES.length * AMOUNTS.length;

function failOneCallInFive(graph: MockGraph) {
  const faults = [
    () => graphError(131000, 500),
    () => graphError(131016, 503),
    () => new Response('Bad Gateway', { status: 502 }),
  ];
  let calls = 0;
  graph.interfere = () => (++calls % 5 === 0 ? faults[calls % faults.length]?.() : undefined);
}

function notify(server: Production, message: WireMessage) {
  const body = notificationBody({ messages: [message] });
  const headers = { 'x-hub-signature-256': signatureOf(body, WEBHOOK.appSecret) };
  return post(`${server.url}/webhooks/whatsapp`, headers, body);
}

/** Delivers as Meta does, until acknowledged, and kills the server at even steps of the traffic. */
function createCourier(server: Production) {
  const messagesBetweenKills = Math.floor(MESSAGES / (KILLS + 1));
  let restarted = Promise.resolve();
  let delivered = 0;
  let kills = 0;

  async function deliverCopy(message: WireMessage, triesLeft = 50): Promise<void> {
    await restarted;
    await notify(server, message).catch((error: unknown) => {
      if (triesLeft === 0) throw error;
      return deliverCopy(message, triesLeft - 1);
    });
  }

  async function deliver(message: WireMessage, copies = 1) {
    await Promise.all(Array.from({ length: copies }, () => deliverCopy(message)));
    delivered += 1;
    if (delivered % messagesBetweenKills === 0 && kills < KILLS) {
      kills += 1;
      restarted = restarted.then(() => server.restart());
    }
  }

  return { deliver, kills: () => kills };
}

function countUnconfirmed(graph: MockGraph) {
  const confirmed = new Set(
    graph.sent.map(({ address, text }) => address + /R\$\s[\d,]+\d/.exec(text)?.[0]),
  );
  const expected = PHONES.flatMap((phone) => AMOUNTS.map((cents) => phone + formatMoney(cents)));
  return expected.filter((confirmation) => !confirmed.has(confirmation)).length;
}

test('2,000 messages take effect exactly once and in order, through repeats, crashes and a failing Graph API', async () => {
  const graph = await startMockGraph();
  onTestFinished(graph.stop);
  const server = await startProduction(graph.settings);
  onTestFinished(server.stop);
  const users = await Promise.all(
    PHONES.map((phone) => signUpWithNumber(server.url, graph, phone)),
  );
  const copies = fc.sample(fc.integer({ min: 1, max: 3 }), { seed: 4, numRuns: MESSAGES });
  const courier = createCourier(server);
  failOneCallInFive(graph);

  await Promise.all(
    PHONES.map(async (phone) => {
      for (const cents of AMOUNTS) {
        const text = textOf(`paguei ${formatMoney(cents)} no mercado`);
        await courier.deliver(wireMessage(phone, new Date(), text), copies.pop());
      }
    }),
  );

  await expect.poll(() => countUnconfirmed(graph), { timeout: 120_000, interval: 200 }).toBe(0);
  expect(courier.kills()).toBe(KILLS);
  for (const user of users) {
    const { items } = await user.get('/transactions?limit=200');
    expect(items.map((row) => row.amountCents)).toEqual(AMOUNTS.toReversed());
    expect((await user.get('/accounts')).items).toMatchObject([
      { balanceCents: -sumCents(AMOUNTS) },
    ]);
  }
}, 240_000);
