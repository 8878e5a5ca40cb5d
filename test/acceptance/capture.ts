import { openApp, see, startServer, tap } from '@foiquanto/test/app';
import { screen } from '@testing-library/react-native';

test('check 9: a scanned receipt fills the form, and nothing is saved until Confirmar', async () => {
  const server = await startServer();
  const user = await server.addUser();
  const phone = await openApp(server, user, '/transactions');
  const saved = async () => (await user.get('/transactions')).items;
  await tap('Adicionar transação');

  await tap('Ler comprovante');
  await tap('Tirar foto');

  await see('Confira antes de salvar');
  await screen.findByDisplayValue(/87,40/);
  await screen.findByDisplayValue('Supermercado Boa Compra');
  await see('Mercado');
  await see(/13 de janeiro/);
  expect(await saved()).toEqual([]);

  await tap('Confirmar');
  await tap(/^Supermercado Boa Compra/);
  await see('Leite Integral 1l');
  await tap('Ver foto');

  await screen.findByLabelText('Foto do comprovante');
  expect(await saved()).toMatchObject([
    { amountCents: 8740, date: '2027-01-13', source: 'receipt' },
  ]);
  expect(phone.camera.cache.size).toBe(0);
});
