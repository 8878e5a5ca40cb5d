import type { Session } from '@foiquanto/contracts/auth';
import type { WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import type { MockGraph } from '../fakes/graph-server.ts';
import { createClient, type Client } from './client.ts';

/** Signs up, opens an empty account and links a number, all through the public API. */
export async function signUpWithNumber(
  url: string,
  graph: MockGraph,
  e164: string,
): Promise<Client & { token: string }> {
  const credentials = { email: `user${e164}@example.com`, password: 'uma senha comprida' };
  const { token } = await createClient(url).post<Session>('/auth/signup', credentials);
  const user = createClient(url, token);
  await user.post('/accounts', { name: 'Corrente', type: 'checking' });

  const number = await user.post<WhatsAppNumber>('/whatsapp-numbers', { e164 });
  const code = graph.sent.findLast((message) => message.address === e164)?.text;
  await user.post(`/whatsapp-numbers/${number.id}/verify`, { code });
  return { ...user, token };
}
