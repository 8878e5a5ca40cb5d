import { fill, openApp, pick, see, seeNo, startServer, tap, untilKept } from '@foiquanto/test/app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function openList() {
  const server = await startServer();
  const user = await server.addUser();
  const savings = await user.post('/accounts', { name: 'Reserva', type: 'savings' });
  const phone = await openApp(server, user, '/transactions');
  return { user, savings, phone };
}

async function startEntry(description, centavos) {
  await tap('Adicionar transação');
  await see('Corrente');
  await fill('Foi quanto?', centavos);
  await fill('Descrição', description);
}

async function withCoffeePending() {
  const opened = await openList();
  await Promise.all(['Corrente', 'Alimentação'].map((text) => untilKept(opened.phone, text)));
  opened.phone.network.setOnline(false);
  await startEntry('Café', '800');
  await tap(/^Salvar/);
  await see('Pendente');
  return opened;
}

async function expectSaved(user, rows) {
  await waitFor(async () => expect((await user.get('/transactions')).items).toMatchObject(rows));
}

test('a purchase in instalments is explained, and a double tap saves it once', async () => {
  const { user } = await openList();
  await startEntry('Tênis', '36000');
  await pick('Data', '2027-01-10');
  await tap('2x');
  await see('2x de R$ 180,00, de janeiro a fevereiro');

  const save = screen.getByLabelText('Salvar despesa · R$ 360,00');
  fireEvent.press(save);
  fireEvent.press(save);

  await screen.findByLabelText(/^Tênis 1\/2.*pelo app$/);
  await expectSaved(user, [{ date: '2027-02-10' }, { date: '2027-01-10' }]);
});

test('a category made in the picker is chosen at once', async () => {
  await openList();
  await startEntry('Fraldas', '8990');

  await tap('Categoria');
  await tap('Nova categoria');
  await fill('Nome', 'Bebê');
  await tap('Criar categoria');
  await tap(/^Salvar/);

  await see('Bebê · Corrente');
});

test('an edit keeps what another phone changed while the form was open', async () => {
  const { user } = await openList();
  const { id } = await user.record({ description: 'Almoço' });
  await tap('Almoço');
  await fill('Descrição', 'Jantar');

  await user.patch(`/transactions/${id}`, { amountCents: 4500 });
  await tap('Salvar despesa · R$ 45,00');

  await expectSaved(user, [{ description: 'Jantar', amountCents: 4500 }]);
});

test('a pending entry can be deleted offline', async () => {
  await withCoffeePending();

  await tap('Café');
  await tap('Excluir');
  await see('Excluir Café?');
  await tap('Excluir');

  await see('Extrato');
  await seeNo('Café');
});

test('a refused entry stays as "Não salva" until it is fixed', async () => {
  const { user, savings, phone } = await withCoffeePending();
  await user.delete(`/accounts/${user.accountId}`);
  phone.network.setOnline(true);
  await see('Transação não salva. Conta não encontrada.');

  await tap('Não salva');
  await tap('Paguei com');
  await tap('Reserva');
  await tap(/^Salvar/);

  await see('Outros · Reserva');
  await expectSaved(user, [{ description: 'Café', accountId: savings.id }]);
});
