import type { MiddlewareHandler } from 'hono';
import type { Context } from '../../context.ts';
import { emit } from '../../realtime.ts';
import { Refusal } from '../../refusal.ts';
import { findSession, SESSION_ENDED, type ActiveSession } from './sessions.ts';
import { bearerToken } from './tokens.ts';

export interface SignedIn {
  Variables: ActiveSession;
}

export function requireSession(ctx: Context): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    const active = findSession(ctx, bearerToken(c.req.header('authorization')));
    if (!active) throw new Refusal('unauthorized', SESSION_ENDED);
    c.set('user', active.user);
    c.set('session', active.session);
    // A phone's HTTP cache would keep the reply on disk, outside the app's sealed storage.
    c.header('cache-control', 'no-store');
    await next();
    // Whatever one phone changes shows on the user's others, without each route saying so.
    if (c.req.method !== 'GET' && !c.error) emit(ctx, active.user.id, 'data:changed');
  };
}

export function guardSockets(ctx: Context): void {
  ctx.realtime.use((socket, next) => {
    const { auth, headers } = socket.handshake;
    const active = findSession(ctx, bearerToken(auth.token ?? headers.authorization));
    if (!active) return next(new Error('unauthorized'));
    socket.data.userId = active.user.id;
    // The first room carries the user's events; the second lets a sign-out close its own sockets.
    void socket.join([active.user.id, active.session.tokenHash]);
    next();
  });
}
