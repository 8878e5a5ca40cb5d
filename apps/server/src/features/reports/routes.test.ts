import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

const JANUARY = 'from=2027-01-01&to=2027-01-31';

test('the summary leaves transfers and later transactions out of its totals', async () => {
  const user = (await startTestServer()).addUser();
  const savings = await user.post('/accounts', { name: 'Poupança', type: 'savings' });
  await user.record({ amountCents: 1000 });
  await user.record({ type: 'income', amountCents: 2000 });
  await user.record({ type: 'transfer', toAccountId: savings.id });
  await user.record({ date: '2027-01-20' });

  expect(await user.get(`/reports/summary?${JANUARY}`)).toEqual({
    incomeCents: 2000,
    expenseCents: 1000,
    transactionCount: 4,
    scheduledCount: 1,
  });
});

test('a report can cover one account', async () => {
  const user = (await startTestServer()).addUser();
  const wallet = await user.post('/accounts', { name: 'Carteira', type: 'cash' });
  await user.record({ amountCents: 700, accountId: wallet.id });
  await user.record();

  const summary = await user.get(`/reports/summary?${JANUARY}&accountId=${wallet.id}`);

  expect(summary).toMatchObject({ expenseCents: 700, transactionCount: 1 });
});

test('a PDF is served as a named file', async () => {
  const server = await startTestServer();
  const headers = { authorization: `Bearer ${server.addUser().token}` };

  const response = await fetch(`${server.url}/reports?format=pdf&${JANUARY}`, { headers });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="foi-quanto-2027-01-01-a-2027-01-31.pdf"',
  });
  expect(await response.text()).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test.each([
  [`format=csv&${JANUARY}`, 'Escolha o formato: xlsx ou pdf.'],
  ['format=pdf&from=2027-02-30&to=2027-03-01', 'Data inválida.'],
  ['format=pdf&from=2027-02-01&to=2027-01-01', 'A data final não pode vir antes da inicial.'],
])('%s is refused with its reason', async (query, message) => {
  const user = (await startTestServer()).addUser();

  const reply = await user.send('GET', `/reports?${query}`);

  expect(reply).toMatchObject({ status: 400, body: { error: { message } } });
});
