import { randomUUID } from 'node:crypto';
import type { Session } from '@foiquanto/contracts/auth';
import { openSession } from '@foiquanto/server/features/auth/sessions';
import { presentUser } from '@foiquanto/server/features/users/present';
import { createUser, findUserByEmail, getUser } from '@foiquanto/server/features/users/users';
import { found } from '@foiquanto/server/refusal';
import { addUser } from '../../test/support/user.ts';
import type { DevServer } from '../server/dev-server.ts';
import type { Scene } from './scene.ts';

async function userIdFor(
  { ctx, url, login }: DevServer,
  { user, prepare }: Scene,
): Promise<string> {
  if (user === 'newcomer') return createUser(ctx, `${randomUUID()}@example.com`, null).id;
  if (user === 'free' || user === 'trial') {
    const added = addUser(ctx, url, { plan: user });
    await prepare?.(added, ctx);
    return added.id;
  }
  return found(findUserByEmail(ctx, login.email), 'The sample user is missing.').id;
}

export async function sessionFor(server: DevServer, scene: Scene): Promise<Session | undefined> {
  if (scene.user === 'visitor') return undefined;
  const { ctx } = server;
  const userId = await userIdFor(server, scene);
  return { token: openSession(ctx, userId), user: presentUser(ctx, getUser(ctx, userId)) };
}
