import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';
import { listTickets } from './tickets.ts';

test('Premium tickets are listed first, each with the address to answer', async () => {
  const server = await startTestServer();
  const [free, premium] = [server.addUser(), server.addUser({ plan: 'trial' })];
  for (const user of [free, premium, free]) {
    await user.post('/support-tickets', { body: 'Como exporto o extrato?' });
    server.clock.advance(1000);
  }

  expect(listTickets(server.ctx.db)).toMatchObject([
    { priority: 'high', email: premium.email },
    { priority: 'normal', email: free.email },
    { priority: 'normal', email: free.email },
  ]);
});
