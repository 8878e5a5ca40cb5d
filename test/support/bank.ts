import type { Account } from '@foiquanto/contracts/accounts';
import type { Connection, Takeover } from '@foiquanto/contracts/bank';
import type { Page } from '@foiquanto/contracts/common';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { HOUR_MS } from '@foiquanto/domain/time';
import { expect } from 'vitest';
import { DEMO_INSTITUTION } from '../fakes/bank.ts';
import { startTestServer } from './server.ts';

/** A trial user with one manual account, "Corrente", and the steps of connecting the fake bank. */
export async function startBankCustomer() {
  const server = await startTestServer();
  const user = server.addUser({ plan: 'trial' });
  const { bank } = server.fakes;

  function startConsent(): Promise<Connection> {
    return user.post('/connections', { institutionId: DEMO_INSTITUTION.id });
  }

  async function authorise(): Promise<Connection> {
    const { id } = await startConsent();
    bank.setConsent('authorised');
    return user.post(`/connections/${id}/sync`);
  }

  async function waitForFirstSync(id: string): Promise<Connection> {
    const read = (): Promise<Connection> => user.get(`/connections/${id}`);
    await expect.poll(read).not.toMatchObject({ stage: 'syncing' });
    const connection = await read();
    expect(connection.stage, server.logLines.join('')).toBe('synced');
    return connection;
  }

  /** The bank's checking account takes over "Corrente", unless told otherwise. */
  async function connect(
    takeovers: Takeover[] = [{ externalId: 'checking', accountId: user.accountId }],
  ): Promise<Connection> {
    const { id, stage } = await authorise();
    if (stage === 'awaitingTakeovers') {
      await user.post(`/connections/${id}/accounts`, { takeovers });
    }
    return waitForFirstSync(id);
  }

  async function passHours(hours: number): Promise<void> {
    server.clock.advance(hours * HOUR_MS);
    await server.runDueJobs();
  }

  return {
    server,
    user,
    bank,
    startConsent,
    authorise,
    connect,
    passHours,
    accounts: async () => (await user.get<Page<Account>>('/accounts')).items,
    transactions: async () => (await user.get<Page<Transaction>>('/transactions?limit=200')).items,
  };
}
