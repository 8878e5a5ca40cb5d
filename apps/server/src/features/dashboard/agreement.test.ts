import { sumCents } from '@foiquanto/domain/money';
import { connectSocket, nextEvent } from '@foiquanto/test/support/socket';
import { startWithLinkedPhone } from '@foiquanto/test/support/whatsapp-server';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

test('the dashboard, chat, budgets and reports agree on a month to the centavo', async () => {
  const { server, user, phone } = await startWithLinkedPhone({ now: '2027-01-31T23:50:00-03:00' });
  await user.post('/accounts', { name: 'Nubank', type: 'card' });
  await user.post('/accounts', { name: 'Conta PJ', type: 'checking', kind: 'business' });
  await user.post('/budgets', { categoryId: 'shopping', limitCents: 100000 });
  await phone.say('tv de 1000 em 3x no nubank');
  server.clock.set('2027-02-28T23:50:00-03:00');
  await phone.say('camisa 79,90');
  await phone.say('na verdade foi 89,90');
  await phone.say('tênis 300');
  await phone.say('desfazer');
  await phone.say('paguei a fatura de 333,34');
  await phone.say('camisa 120 na conta PJ');
  await user.record({ categoryId: 'shopping', date: '2027-03-01' });

  const february = 'from=2027-02-01&to=2027-02-28&side=personal';
  const sheet = await readSheet(await user.get(`/reports?format=xlsx&${february}`));
  const cells = sheet.slice(1).map((row) => Math.round(row[4] * 100));
  const socket = await connectSocket(server.url, user.token);
  socket.emit('chat:message', { text: 'quanto gastei no pessoal esse mês?' });

  const spentCents = 33333 + 8990;
  expect((await nextEvent(socket, 'chat:reply')).text).toContain('423,23');
  expect(await user.get('/dashboard?side=personal')).toMatchObject({ spentCents });
  expect((await user.get('/budgets')).items).toMatchObject([{ spentCents }]);
  expect((await user.get(`/reports/summary?${february}`)).expenseCents).toBe(spentCents);
  expect(sumCents(cells.filter((cents) => cents < 0))).toBe(-spentCents);
});
