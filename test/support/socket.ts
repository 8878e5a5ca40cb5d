import type { ChatReply } from '@foiquanto/contracts/chat';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A phone's socket, closed when the test ends. Rejects if the server refuses the token. */
export function connectSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export function nextEvent<Payload>(socket: Socket, name: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(name, resolve));
}

export function sendToChat(socket: Socket, message: unknown): Promise<ChatReply> {
  return nextEvent(socket.emit('chat:message', message), 'chat:reply');
}
