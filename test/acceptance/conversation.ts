import { fill, openApp, see, startServer, tap } from '@foiquanto/test/app';

const HALF_AN_HOUR_MS = 30 * 60_000;

test('check 3: a sixth conversation on the free plan gets an upgrade reply and saves nothing', async () => {
  const server = await startServer();
  const user = await server.addUser({ plan: 'free' });
  await openApp(server, user, '/chat');
  for (const purchase of ['Café', 'Pão', 'Uber', 'Almoço', 'Cinema']) {
    await fill('Mensagem', `${purchase} 20`);
    await tap('Enviar');
    await see(`${purchase} · Hoje · Corrente`);
    await server.clock.advance(HALF_AN_HOUR_MS);
  }

  await fill('Mensagem', 'paguei 150 de luz');
  await tap('Enviar');

  await see(/Suas 5 conversas de hoje acabaram.*no Premium não há limite/);
  await see('Sem conversas por hoje');
  expect((await user.get('/transactions')).items).toHaveLength(5);
  await tap('Conhecer o Premium');
  await see('Testar 30 dias grátis');
});
