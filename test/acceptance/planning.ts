import { DAY_MS } from '@foiquanto/domain/time';
import { fill, launch, openApp, see, startServer, tap } from '@foiquanto/test/app';
import { screen } from '@testing-library/react-native';

async function addLunch(centavos: string) {
  await tap('Extrato');
  await tap('Adicionar transação');
  await fill('Foi quanto?', centavos);
  await tap('Categoria');
  await tap('Alimentação');
  await tap(/^Salvar/);
  await tap('Início');
}

test('check 5: reaching 80% of a budget alerts once', async () => {
  const server = await startServer();
  const user = await server.addUser();
  await user.record({ amountCents: 15000 });
  const phone = await openApp(server, user, '/budgets');
  await tap('Criar orçamento');
  await fill('Limite por mês', '50000');
  await tap('Categoria');
  await tap('Alimentação');
  await tap('Salvar');
  await see('R$ 150,00 de R$ 500,00');
  await launch(phone);

  await addLunch('25000');
  await see('Alimentação em 80% do limite');
  await addLunch('1000');

  await see('82% do orçamento');
  expect(screen.getAllByText(/do limite/)).toHaveLength(1);
  expect((await user.get('/alerts')).items).toHaveLength(1);
});

test('check 6: the nightly job predicts an overage of R$ 300', async () => {
  const server = await startServer({ now: '2027-04-10T12:00:00-03:00' });
  const user = await server.addUser();
  await user.post('/budgets', { categoryId: 'food', limitCents: 60000 });
  await user.record({ amountCents: 30000 });
  await openApp(server, user);
  await see('50% do orçamento');

  await server.clock.set('2027-04-10T21:00:00-03:00');
  await server.runDueJobs();

  await see('Nesse ritmo, o mês fecha R$ 300,00 acima do limite.');
});

test('check 8: a scenario of −R$ 200 a month falls R$ 200 further below the baseline each month', async () => {
  const server = await startServer({ now: '2026-12-15T12:00:00-03:00' });
  const user = await server.addUser();
  await server.clock.advance(30 * DAY_MS);
  await user.post('/billing/trial');
  await user.record({ type: 'income', amountCents: 100000 });
  await openApp(server, user, '/forecast');

  await tap('Adicionar cenário');
  await fill('Quanto por mês?', '20000');
  await fill('Nome', 'Academia');
  await fill('Duração em meses', '6');
  await tap('Salvar');

  await screen.findByLabelText('Saldo em 6 meses: 7000 reais. Com cenários: 5800 reais');
  const gaps = ['200', '400', '600', '800', '1.000', '1.200'];
  for (const reais of gaps) await see(`−R$ ${reais},00`);
});
