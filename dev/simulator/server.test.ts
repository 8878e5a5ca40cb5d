import { PHONE } from '@foiquanto/test/support/whatsapp';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startSimulator } from './server.ts';

async function setUp() {
  const { server, whatsapp, saved } = await startWithLinkedPhone({ now: new Date().toISOString() });
  const options = { port: 0, serverUrl: server.url, whatsapp, phone: PHONE, readMail: () => [] };
  const { url, stop } = await startSimulator(options);
  onTestFinished(stop);

  function type(text: string, origin = url) {
    const body = new URLSearchParams({ phone: PHONE, text });
    return fetch(`${url}/messages`, { method: 'POST', headers: { origin }, body });
  }
  return { url, whatsapp, saved, type };
}

test('a message typed into the simulator is saved, and its answer is shown', async () => {
  const { url, whatsapp, saved, type } = await setUp();

  await type('paguei 150 de luz');
  await whatsapp.messageTo(PHONE, 0);

  expect(await saved()).toMatchObject([{ amountCents: 15000, categoryId: 'utilities' }]);
  expect((await (await fetch(`${url}/state`)).json()).bubbles).toMatchObject([
    { author: 'user', text: 'paguei 150 de luz' },
    { author: 'assistant', text: expect.stringContaining('150,00') },
  ]);
});

test('a page of another site cannot write through the simulator', async () => {
  const { type } = await setUp();

  expect((await type('paguei 150 de luz', 'https://example.com')).status).toBe(403);
});
