import type { ClientEvents, ServerEvents } from '@foiquanto/contracts/events';
import { io } from 'socket.io-client';

export interface SocketEvents extends ServerEvents {
  connect: () => void;
  connect_error: (error: Error) => void;
  disconnect: (reason: string) => void;
}

export interface Socket {
  connect: () => void;
  disconnect: () => void;
  isConnected: () => boolean;
  /** Gives the function that stops listening. */
  on: <Name extends keyof SocketEvents>(name: Name, listener: SocketEvents[Name]) => () => void;
  /** What is emitted while disconnected goes out on the next connection. */
  emit: <Name extends keyof ClientEvents>(
    name: Name,
    ...payload: Parameters<ClientEvents[Name]>
  ) => void;
}

/** Socket.IO itself reconnects, with backoff. */
export function createSocket(url: string, token: string): Socket {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  return {
    connect: () => socket.connect(),
    disconnect: () => socket.disconnect(),
    isConnected: () => socket.connected,
    emit: (name, ...payload) => socket.emit(name, ...payload),
    on: (name: string, listener) => {
      socket.on(name, listener);
      return () => socket.off(name, listener);
    },
  };
}
