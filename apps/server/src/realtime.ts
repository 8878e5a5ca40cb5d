import type { ClientEvents, ServerEvents } from '@foiquanto/contracts/events';
import { LIMITS } from '@foiquanto/domain/limits';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Context } from './context.ts';

interface SocketData {
  userId: string;
}

export type Realtime = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export function createRealtime(): Realtime {
  return new Server({ serveClient: false, maxHttpBufferSize: LIMITS.jsonBytes });
}

/** Tells each of the user's phones, once the change is safely stored. */
export function emit<Name extends keyof ServerEvents>(
  ctx: Context,
  userId: string,
  name: Name,
  ...payload: Parameters<ServerEvents[Name]>
): void {
  ctx.afterCommit(() => {
    const { adapter, sockets } = ctx.realtime.sockets;
    for (const id of adapter.rooms.get(userId) ?? []) sockets.get(id)?.emit(name, ...payload);
  });
}
