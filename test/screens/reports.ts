import { openApp, see, startServer, tap } from '@foiquanto/test/app';
import { waitFor } from '@testing-library/react-native';

async function openReports() {
  const server = await startServer();
  const user = await server.addUser();
  await user.record();
  await user.record({ amountCents: 1000, date: '2026-12-31' });
  return openApp(server, user, '/reports');
}

test('another month is totalled on screen and shared as a PDF', async () => {
  const phone = await openReports();
  await tap('Período: Janeiro');
  await tap('Dezembro de 2026');
  await see('−R$ 10,00');

  await tap('Documento PDF');

  const pdf = { name: 'foi-quanto-2026-12-01-a-2026-12-31.pdf', mimeType: 'application/pdf' };
  await waitFor(() => expect(phone.sharedFiles).toMatchObject([pdf]));
});
