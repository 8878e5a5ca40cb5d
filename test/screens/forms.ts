import { fill, openApp, see, seeNo, startServer, tap } from '@foiquanto/test/app';
import { fireEvent, screen } from '@testing-library/react-native';

async function openAccountForm() {
  const server = await startServer();
  const user = await server.addUser();
  const phone = await openApp(server, user, '/accounts');
  await tap('Adicionar conta');
  await fill('Nome', 'Carteira');
  return { user, phone };
}

test('a changed form is left only after the user agrees to discard it', async () => {
  await openAccountForm();

  await tap('Fechar');
  await see('Descartar alterações?');
  await tap('Cancelar');
  expect(await screen.findByLabelText('Nome')).toHaveDisplayValue('Carteira');
  await tap('Fechar');
  await tap('Descartar');

  await see('Contas e cartões');
  await seeNo('Carteira');
});

test('a failed save says why and can be tried again', async () => {
  const { phone } = await openAccountForm();
  phone.network.setOnline(false);

  await tap(/^Salvar/);
  await see('Precisa de conexão');
  phone.network.setOnline(true);
  await tap(/^Salvar/);

  await see('Carteira');
});

test('the digits of an amount enter and leave from the right', async () => {
  await openAccountForm();
  const amount = screen.getByLabelText('Saldo hoje');

  for (const digit of '150000') fireEvent.changeText(amount, amount.props.value + digit);
  expect(amount).toHaveDisplayValue('R$ 1.500,00');
  fireEvent.changeText(amount, 'R$ 1.500,0');

  expect(amount).toHaveDisplayValue('R$ 150,00');
});
