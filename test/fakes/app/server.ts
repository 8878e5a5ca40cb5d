import { signInSchema } from '@foiquanto/contracts/auth';
import type { User } from '@foiquanto/contracts/users';
import type { Fetch } from '@foiquanto/mobile/services/network';

export const FIXED_TOKEN = 'fixed-token';

function refusal(message: string): Response {
  return Response.json({ error: { code: 'unauthorized', message } }, { status: 401 });
}

/** Signs in any known e-mail, whatever the password, with one fixed token. */
export function createFakeServer(known: Pick<User, 'email'>[]): Fetch {
  return async (url, { body, headers }) => {
    if (new URL(url).pathname === '/auth/signin') {
      const { email } = signInSchema.parse(JSON.parse(String(body)));
      const user = known.find((each) => each.email === email);
      return user ? Response.json({ token: FIXED_TOKEN, user }) : refusal('E-mail desconhecido.');
    }
    const signedIn = new Headers(headers).get('authorization') === `Bearer ${FIXED_TOKEN}`;
    return signedIn ? Response.json({ items: [], nextCursor: null }) : refusal('Sessão encerrada.');
  };
}
