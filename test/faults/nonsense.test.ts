import { once } from 'node:events';
import { createServer } from 'node:net';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { startMockGraph } from '../fakes/graph-server.ts';
import { silentAudio, uploadOf } from '../fakes/media.ts';
import { notify, textOf, wireMessage } from '../fakes/whatsapp-webhook.ts';
import { startProduction } from '../support/production.ts';
import { connectSocket, nextEvent, sendToChat } from '../support/socket.ts';
import { signUpWithNumber } from '../support/whatsapp-production.ts';
import { PHONE } from '../support/whatsapp.ts';

let graph, server, user;

beforeAll(async () => {
  const babbler = createServer((socket) => socket.on('error', () => {}).end('blá blá\r\n'));
  await once(babbler.listen(0, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${babbler.address().port}`;
  graph = await startMockGraph();
  server = await startProduction({
    ...graph.settings,
    SMTP_URL: `smtp://${address}`,
    WHISPER_URL: `http://${address}`,
  });
  user = await signUpWithNumber(server.url, graph, PHONE);
  return () => Promise.all([server.stop(), graph.stop(), babbler.close()]);
});

async function countSaved(amountCents: number) {
  const { items } = await user.get('/transactions?limit=200');
  return items.filter((row) => row.amountCents === amountCents).length;
}

test.each([
  ['mail', '/auth/magic-link', { email: 'pessoa@example.com' }, 'Não deu para enviar o e-mail'],
  ['speech', '/dictations', uploadOf(silentAudio(1)), 'O áudio está indisponível'],
])('a %s server that talks nonsense gives a clear error', async (_, path, body, message) => {
  await expect(user.post(path, body)).rejects.toThrow(new RegExp(`503.*${message}`));
});

test('a reply that the Graph API answers with nonsense is sent again', async () => {
  const nonsense = [new Response('<html>')];
  graph.interfere = () => nonsense.pop();
  const sent = once(graph.events, 'sent');

  await notify(server.url, { messages: [wireMessage(PHONE, new Date(), textOf('pão 8'))] });

  expect(await sent).toMatchObject([{ text: expect.stringContaining('8,00') }]);
  expect(await countSaved(800)).toBe(1);
});

test('a message whose socket drops before the reply is saved once when sent again', async () => {
  const message = { id: 'one', text: 'uber 20' };
  const dropping = await connectSocket(server.url, user.token);
  dropping.emit('chat:message', message).io.engine.close();

  const reply = await sendToChat(await connectSocket(server.url, user.token), message);

  expect(reply).toMatchObject({ handled: true });
  expect(await countSaved(2000)).toBe(1);
});

test.each([
  ['cut short', '2["chat:message",{"text":"uber 3'],
  ['with no event name', '2[{"toString":1}]'],
  ['of stray bytes', Buffer.from([0, 255])],
  ['over 64 KB', `2["chat:message",{"text":"${'a'.repeat(70_000)}"}]`],
])('a packet %s closes its own socket and no other', async (_, packet) => {
  const bystander = await connectSocket(server.url, user.token);
  const socket = await connectSocket(server.url, user.token);

  socket.io.engine.send(packet);
  await nextEvent(socket, 'disconnect');

  expect(await sendToChat(bystander, { text: 'ajuda' })).toMatchObject({ handled: true });
});

const WORDS = `paguei recebi transferi era foi muda pra desfazer sim não quanto gastei orçamento
  lembra dentista às 25h sexta ontem dia 31/02 luz uber fatura poupança crédito em 99x 3x R$ mil
  0 1 12 1.500 3,50 999999999999 e de no ? , 🍕 \ud800 constructor __proto__`.split(/\s+/);
const jumble = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 6 })
  .map((words) => words.join(' '));

test('every message of a jumbled conversation is answered', async () => {
  const socket = await connectSocket(server.url, user.token);

  for (const text of fc.sample(jumble, { seed: 9, numRuns: 100 })) {
    expect(await sendToChat(socket, { text }), text).toMatchObject({ handled: true });
  }
});
