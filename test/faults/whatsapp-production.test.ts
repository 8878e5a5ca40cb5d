import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { startMockGraph, type MockGraph } from '../fakes/graph-server.ts';
import { notify, textOf, wireMessage } from '../fakes/whatsapp-webhook.ts';
import type { Client } from '../support/client.ts';
import { startProduction, type Production } from '../support/production.ts';
import { signUpWithNumber } from '../support/whatsapp-production.ts';

const PHONE = '+5531988880001';
const PRIVATE_TEXT = /paguei|150,00|31988880001|example\.com|Corrente/;

let graph: MockGraph;
let server: Production;
let user: Client;

beforeAll(async () => {
  graph = await startMockGraph();
  server = await startProduction(graph.settings);
  return () => Promise.all([server.stop(), graph.stop()]);
});

beforeAll(async () => {
  user = await signUpWithNumber(server.url, graph, PHONE);
  const message = wireMessage(PHONE, new Date(), textOf('paguei 150 de luz'));
  await Promise.all([once(graph.events, 'sent'), notify(server.url, { messages: [message] })]);
});

test('the production build records and confirms a message from a linked number', async () => {
  expect((await user.get('/transactions')).items).toMatchObject([
    { type: 'expense', amountCents: 15000, categoryId: 'utilities', source: 'whatsappText' },
  ]);
  expect(graph.sent.at(-1)).toMatchObject({
    address: PHONE,
    text: expect.stringContaining('150,00'),
  });
});

test('its database files show no plain text', () => {
  const files = readdirSync(server.dataDir).filter((name) => name.includes('.db'));

  expect(files).not.toEqual([]);
  for (const name of files) {
    const contents = readFileSync(join(server.dataDir, name), 'latin1');
    expect(PRIVATE_TEXT.exec(contents)).toBeNull();
    expect(/SQLite format|amount_cents/.exec(contents)).toBeNull();
  }
});

test('its log shows nothing of the user or the message', () => {
  expect(server.output()).not.toMatch(PRIVATE_TEXT);
});
