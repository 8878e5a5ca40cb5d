import type { MiddlewareHandler } from 'hono';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { Refusal } from '../../refusal.ts';
import { findSession, type ActiveSession } from './sessions.ts';

export interface SignedIn {
  Variables: ActiveSession;
}

function bareToken(credential: unknown): string {
  return typeof credential === 'string' ? credential.replace(/^Bearer /i, '') : '';
}

export function requireSession(ctx: Context): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    const session = findSession(ctx, bareToken(c.req.header('authorization')));
    if (!session) throw new Refusal('unauthorized', 'Sua sessão terminou. Entre de novo.');
    c.set('user', session.user);
    c.set('tokenHash', session.tokenHash);
    await next();
    // Whatever one phone changes shows on the user's others, without each route saying so.
    if (c.req.method !== 'GET' && !c.error) emit(ctx, session.user.id, 'data:changed');
  };
}

export function guardSockets(ctx: Context): void {
  ctx.realtime.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    const session = findSession(ctx, bareToken(auth.token ?? headers.authorization));
    if (!session) return next(new Error('unauthorized'));
    socket.data.userId = session.user.id;
    // The first room carries the user's events; the second lets a sign-out close its own sockets.
    void socket.join([session.user.id, session.tokenHash]);
    next();
  });
}
