import { openApp, see, startServer, tap } from '@foiquanto/test/app';
import { waitFor } from '@testing-library/react-native';
import { readSheet } from 'read-excel-file/node';

async function openReports() {
  const server = await startServer();
  const user = await server.addUser();
  await user.record({
    type: 'income',
    categoryId: 'salary',
    amountCents: 520000,
    date: '2027-01-05',
  });
  await user.record({ amountCents: 4590 });
  await user.record({ amountCents: 1000, date: '2026-12-31' });
  return openApp(server, user, '/reports');
}

test('check 10: the XLSX of a month has one row a transaction, in five columns', async () => {
  const phone = await openReports();
  await see('R$ 5.154,10');

  await tap('Planilha do Excel');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(await readSheet(Buffer.from(phone.sharedFiles[0].bytes))).toEqual([
    ['Data', 'Descrição', 'Categoria', 'Conta', 'Valor'],
    [new Date('2027-01-05'), 'Salário', 'Salário', 'Corrente', 5200],
    [new Date('2027-01-14'), 'Almoço', 'Alimentação', 'Corrente', -45.9],
  ]);
});
