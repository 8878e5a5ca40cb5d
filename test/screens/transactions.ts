import { fill, openApp, pick, see, seeNo, startServer, tap } from '@foiquanto/test/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SectionList } from 'react-native';

async function userWithHistory() {
  const server = await startServer();
  const user = await server.addUser();
  await user.record({ description: 'Ceia', amountCents: 30000, date: '2026-12-24' });
  await user.record({ description: 'Uber', amountCents: 2390, categoryId: 'transport' });
  const lunch = await user.record({ description: 'Almoço' });
  return { user, lunch, open: (path) => openApp(server, user, path) };
}

async function askToDelete(label) {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(await screen.findByLabelText(label), 'accessibilityAction', event);
}

test("a category on Início opens that month's list of it, and Ver extrato the whole month", async () => {
  await (await userWithHistory()).open('/');

  await tap('Transporte');
  await see('Uber');
  await seeNo('Almoço');

  await tap('Início');
  await tap('Ver extrato');
  await see('Almoço');
});

test('a range of dates narrows the list and its totals', async () => {
  await (await userWithHistory()).open('/transactions');

  await tap('Janeiro');
  await tap('Escolher datas');
  await pick('De', '2026-12-20');
  await tap('Aplicar');

  await see('Ceia');
  await see('R$ 373,90');
});

test('filters that match nothing can be cleared', async () => {
  await (await userWithHistory()).open('/transactions');

  await tap('Origem');
  await tap('Comprovante');
  await tap('Limpar filtros');

  await see('Ceia');
});

test('the end of the list fetches the next page', async () => {
  const { user, open } = await userWithHistory();
  await user.record({ date: '2020-01-10', installments: 60 });
  await open('/transactions?from=2020-01-01');

  fireEvent(await screen.findByText('Almoço'), 'endReached');

  await waitFor(() => {
    const { sections } = screen.UNSAFE_getByType(SectionList).props;
    expect(sections.flatMap((section) => section.data)).toHaveLength(63);
  });
});

test('an edit and a deletion on another phone show with no refresh', async () => {
  const { user, lunch, open } = await userWithHistory();
  await open('/transactions');
  await screen.findByLabelText('Almoço, despesa, 50 reais, Alimentação, hoje, pelo app');

  await user.patch(`/transactions/${lunch.id}`, { description: 'Jantar' });
  await see('Jantar');

  await user.delete(`/transactions/${lunch.id}`);
  await seeNo('Jantar');
});

test('deleting an instalment offers to keep the earlier ones', async () => {
  const { user, open } = await userWithHistory();
  const first = await user.record({ description: 'Tênis', date: '2026-11-10', installments: 5 });
  await open('/transactions');

  await askToDelete(/^Tênis 3\/5/);
  await tap('Excluir esta e as próximas');

  await seeNo('Tênis 3/5');
  expect((await user.get(`/transactions/${first.id}`)).installment.count).toBe(2);
});

test('the side chosen on Início holds in Extrato', async () => {
  const { user, open } = await userWithHistory();
  const shop = await user.post('/accounts', { name: 'PJ', type: 'checking', kind: 'business' });
  await user.record({ description: 'Embalagens', amountCents: 8000, accountId: shop.id });
  await open('/');

  await tap('Empresa');
  await screen.findByLabelText('Gastos do mês: 80 reais');
  await tap('Extrato');

  await see('Embalagens');
  await seeNo('Almoço');
});

test("a new card's open bill lowers the total", async () => {
  await (await userWithHistory()).open('/accounts');

  await tap('Adicionar cartão');
  await fill('Nome', 'Visa');
  await fill('Fatura em aberto hoje', '10000');
  await tap('Salvar');

  await see('−R$ 173,90');
});

test('deleting an account first says how many transactions go with it', async () => {
  await (await userWithHistory()).open('/accounts');

  await tap('Corrente');
  await tap('Excluir');
  await see(/^3 transações serão excluídas/);
  await tap('Excluir');

  await see('R$ 0,00');
});
