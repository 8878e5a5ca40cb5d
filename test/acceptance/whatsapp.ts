import { openApp, see, startServer, tap } from '@foiquanto/test/app';
import { notify, textOf, wireMessage } from '../fakes/whatsapp-webhook.ts';

const PHONE = '+5531988880001';

async function openWithLinkedNumber(path: string) {
  const server = await startServer();
  const user = await server.addUser();
  const { id } = await user.post<{ id: string }>('/whatsapp-numbers', { e164: PHONE });
  const { text: code } = await server.fakes.whatsapp.messageTo(PHONE, 0);
  await user.post(`/whatsapp-numbers/${id}/verify`, { code });
  await openApp(server, user, path);
  return { server, user };
}

test('check 2: "paguei 150 de luz" on WhatsApp appears in the app by itself, and is confirmed', async () => {
  const { server } = await openWithLinkedNumber('/transactions');
  await see('Adicione sua primeira transação');

  const message = wireMessage(PHONE, server.clock.now(), textOf('paguei 150 de luz'));
  await notify(server.url, { messages: [message] });

  await see('Luz');
  await see('R$ 150,00');
  await see(/Contas da casa/);
  const confirmation = await server.fakes.whatsapp.messageTo(PHONE, 1);
  expect(confirmation.text).toMatch(/Luz, R\$\s150,00 em Contas da casa/);
});

test('check 12: a second number on the free plan shows the Premium prompt', async () => {
  await openWithLinkedNumber('/whatsapp');

  await tap('Novo número');

  await see('O plano grátis tem 1 número de WhatsApp.');
  await see('Testar 30 dias grátis');
});
