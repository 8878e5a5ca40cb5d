import { ACCESS_TOKEN, graphError, startMockGraph } from '@foiquanto/test/fakes/graph-server';
import { WEBHOOK } from '@foiquanto/test/fakes/whatsapp-webhook';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createWhatsAppCloud } from './whatsapp-cloud.ts';

const PHONE = '+553188880001';

async function setUp(timeoutMs?: number) {
  const graph = await startMockGraph();
  onTestFinished(graph.stop);
  const settings = { ...WEBHOOK, apiUrl: graph.url, accessToken: ACCESS_TOKEN };
  const cloud = createWhatsAppCloud(settings, timeoutMs);

  function send(text: string, titles: string[] = [], address = PHONE) {
    const buttons = titles.map((title, index) => ({ id: `choice:${index}`, title }));
    return cloud.send(address, { form: 'free', text, buttons });
  }
  return { graph, cloud, send, lastPayload: () => graph.sent.at(-1)?.payload };
}

test('a sent text gives back its id and the number as WhatsApp knows it', async () => {
  const { graph, send } = await setUp();

  const accepted = await send('Anotado.');

  expect(graph.sent).toMatchObject([{ id: accepted.messageId, address: PHONE, text: 'Anotado.' }]);
  expect(accepted.phone).toBe(PHONE);
});

test('a user id goes in "recipient", in place of "to"', async () => {
  const { send, lastPayload } = await setUp();

  await send('Anotado.', [], 'BR.7001');

  expect(lastPayload()).toMatchObject({ recipient: 'BR.7001' });
  expect(lastPayload()).not.toHaveProperty('to');
});

test.each([
  [['Desfazer', 'Compras', 'Uma categoria de nome comprido'], 'button'],
  [['Nubank', 'Itaú', 'Inter', 'Deixa pra lá'], 'list'],
  [['Cartão do Banco do Brasil', 'Cartão do Banco do Nordeste'], 'list'],
])('the choices %j go as a %s message', async (titles, type) => {
  const { send, lastPayload } = await setUp();

  await send('Qual?', titles);

  expect(lastPayload()).toMatchObject({ interactive: { type } });
});

test('a text too long to carry buttons goes whole, without them', async () => {
  const { send, lastPayload } = await setUp();
  const body = 'a'.repeat(1025);

  await send(body, ['Desfazer']);

  expect(lastPayload()).toMatchObject({ type: 'text', text: { body } });
});

test("a code fills both its template's body and its copy button", async () => {
  const { cloud, lastPayload } = await setUp();
  const parameters = [{ type: 'text', text: '482913' }];

  await cloud.send(PHONE, { form: 'template', template: 'code', text: '482913' });

  expect(lastPayload()).toHaveProperty('template.components', [
    { type: 'body', parameters },
    { type: 'button', sub_type: 'url', index: '0', parameters },
  ]);
});

test("a template's slot is put on one line", async () => {
  const { graph, cloud } = await setUp();

  await cloud.send(PHONE, { form: 'template', template: 'reply', text: 'Anotei:\n\tUber' });

  expect(graph.sent).toMatchObject([{ text: 'Anotei: Uber' }]);
});

test.each([
  ["Meta's error", () => graphError(131056), 131056],
  ["a proxy's error page", () => new Response('<html>', { status: 502 }), null],
  ['a success that names no message', () => Response.json({}), null],
])('%s fails with the code that it gives, if any', async (_, answer, code) => {
  const { graph, send } = await setUp();
  graph.interfere = answer;

  await expect(send('Anotado.')).rejects.toMatchObject({ name: 'WhatsAppError', code });
});

test('a call that is never answered ends by itself', async () => {
  const { graph, send } = await setUp(20);
  graph.interfere = () => new Promise(() => {});

  await expect(send('Anotado.')).rejects.toMatchObject({ code: null });
});

test('an answer that stops halfway ends by itself', async () => {
  const { graph, send } = await setUp(50);
  const halfAnswer = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('{')) });
  graph.interfere = () => new Response(halfAnswer);

  await expect(send('Anotado.')).rejects.toMatchObject({ code: null });
});

test('a file is downloaded up to the size allowed, and not past it', async () => {
  const { graph, cloud } = await setUp();
  graph.media.set('801', Buffer.from('voice'));

  expect(await cloud.download('801', 5)).toEqual(Buffer.from('voice'));
  expect(await cloud.download('801', 4)).toBeNull();
});

test("the access token is never sent to a media address that is not Meta's", async () => {
  const { graph, cloud } = await setUp();
  const elsewhere = (await setUp()).graph;
  elsewhere.interfere = vi.fn();
  graph.interfere = () => Response.json({ url: `${elsewhere.url}/801` });

  await expect(cloud.download('801', 5)).rejects.toThrow();

  expect(elsewhere.interfere).not.toHaveBeenCalled();
});
