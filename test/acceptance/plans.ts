import { TRIAL_DAYS } from '@foiquanto/domain/plans';
import { DAY_MS } from '@foiquanto/domain/time';
import { openApp, see, startServer, tap } from '@foiquanto/test/app';
import { screen } from '@testing-library/react-native';

test('check 7: the 6-month forecast shows during the trial and is locked to 30 days after it', async () => {
  const server = await startServer();
  const user = await server.addUser();
  await user.record();
  await server.clock.advance(45 * DAY_MS);
  await user.post('/billing/trial');
  await openApp(server, user, '/forecast');

  await tap('6 meses');
  await screen.findByLabelText(/^Saldo em 6 meses/);

  await server.clock.advance(TRIAL_DAYS * DAY_MS);
  // Any news from the server makes the open app look again.
  await user.record();

  await screen.findByLabelText(/^Saldo em 30 dias/);
  await tap('6 meses');
  await see('No plano grátis, a previsão vai até 30 dias.');
  expect((await user.send('GET', '/forecast?months=6')).status).toBe(402);
});
