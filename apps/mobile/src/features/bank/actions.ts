import { connectionSchema, consentReturnUrl, type Connection } from '@foiquanto/contracts/bank';
import { router } from 'expo-router';
import { useServices } from '../../services/services.ts';
import { useSignedIn } from '../../services/signed-in.ts';

export interface BankActions {
  /** Replaces the open screen with the new connection's, and opens the bank's page over it. */
  connect: (institutionId: string) => Promise<void>;
  authorise: (connection: Connection) => Promise<void>;
  sync: (connection: Connection) => Promise<void>;
  reconnect: (connection: Connection) => Promise<void>;
}

export function useBankActions(): BankActions {
  const { api, refresh } = useSignedIn();
  const { consentBrowser } = useServices();

  async function start(institutionId: string): Promise<Connection> {
    const connection = await api.post('/connections', { institutionId }, connectionSchema);
    // Its screen looks for it in the list of connections.
    await refresh();
    router.replace(`/bank/${connection.id}`);
    return connection;
  }

  async function sync({ id }: Connection): Promise<void> {
    await api.post(`/connections/${id}/sync`);
  }

  async function authorise(connection: Connection): Promise<void> {
    await consentBrowser.open(connection.consentUrl, consentReturnUrl(connection.id));
    await sync(connection);
  }

  async function connect(institutionId: string): Promise<void> {
    await authorise(await start(institutionId));
  }

  async function reconnect(ended: Connection): Promise<void> {
    const connection = await start(ended.institutionId);
    await api.delete(`/connections/${ended.id}`);
    await authorise(connection);
  }

  return { connect, authorise, sync, reconnect };
}
