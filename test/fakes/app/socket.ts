import { EventEmitter } from 'node:events';
import type { Socket, SocketEvents } from '@foiquanto/mobile/services/socket';

export interface FakeSocket extends Socket {
  /** Hands the app an event, as if from the server. */
  replay<Name extends keyof SocketEvents>(
    name: Name,
    ...payload: Parameters<SocketEvents[Name]>
  ): void;
}

/** A socket that says nothing until the test makes it. */
export function createFakeSocket(): FakeSocket {
  const events = new EventEmitter();
  return {
    connect() {},
    disconnect() {},
    isConnected: () => true,
    emit() {},
    on(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
    replay: (name, ...payload) => events.emit(name, ...payload),
  };
}
