import {
  fill,
  launch,
  openApp,
  see,
  seeNo,
  startServer,
  tap,
  untilKept,
} from '@foiquanto/test/app';
import { screen } from '@testing-library/react-native';

async function saveLunch() {
  await fill('Foi quanto?', '5000');
  await fill('Descrição', 'Almoço');
  await tap('Categoria');
  await tap('Alimentação');
  await tap('Salvar despesa · R$ 50,00');
}

test('check 1: a first account and a R$ 50 lunch give a month spend of R$ 50,00, 10 XP and a streak of 1', async () => {
  const server = await startServer();
  const credentials = { email: 'new@example.com', password: 'a long password' };
  await openApp(server, await server.anonymous.post('/auth/signup', credentials));

  await tap('Continuar');
  await tap('Pular');
  await fill('Nome', 'Nubank');
  await tap('Salvar conta');
  await tap('Agora não');
  await tap('Adicione sua primeira transação');
  await saveLunch();

  expect(await screen.findByLabelText('Gastos do mês: 50 reais')).toHaveTextContent(/R\$ 50,00/);
  await see('10 XP');
  await see('1 dia');
});

test('check 4: a fourth account on the free plan shows the paywall and is not saved', async () => {
  const server = await startServer();
  const user = await server.addUser();
  await user.post('/accounts', { name: 'Reserva', type: 'savings' });
  await user.post('/accounts', { name: 'Carteira', type: 'cash' });
  await openApp(server, user, '/accounts');

  await tap('Adicionar conta');
  await see(/O plano grátis tem até 3 contas/);
  await tap('Agora não');

  await tap('Adicionar cartão');
  await fill('Nome', 'Quarta');
  await tap('Tipo');
  await tap('Conta corrente');
  await tap('Salvar');

  await see(/O plano grátis tem até 3 contas/);
  expect((await user.get('/accounts')).items).toHaveLength(3);
});

test('check 11: an expense added in airplane mode is pending, outlives the app, and syncs once online', async () => {
  const server = await startServer();
  const user = await server.addUser();
  const phone = await openApp(server, user);
  await Promise.all(
    ['Corrente', 'Alimentação', 'spentCents'].map((text) => untilKept(phone, text)),
  );
  phone.network.setOnline(false);
  await launch(phone);

  await tap('Adicione sua primeira transação');
  await saveLunch();
  await see('1 transação pendente');
  await launch(phone, '/transactions');
  await see('Pendente');
  expect((await user.get('/transactions')).items).toEqual([]);

  phone.network.setOnline(true);

  await seeNo('Pendente');
  expect(screen.getAllByText('Almoço')).toHaveLength(1);
  expect((await user.get('/transactions')).items).toMatchObject([{ amountCents: 5000 }]);
});
