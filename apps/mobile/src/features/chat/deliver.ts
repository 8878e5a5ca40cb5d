import type { ChatAnswer } from '@foiquanto/contracts/chat';
import { TIMEOUT_MS } from '../../services/exchange.ts';
import type { Socket } from '../../services/socket.ts';
import type { Unanswered } from './thread.ts';

/** Sends a message and waits for its reply. Its id makes it safe to send again after a reconnect. */
export function deliver(socket: Socket, { id, message }: Unanswered): Promise<ChatAnswer> {
  const stops: (() => void)[] = [];
  const send = (): void => socket.emit('chat:message', { id, text: message });

  const answer = new Promise<ChatAnswer>((resolve, reject) => {
    function giveUp(): void {
      reject(new Error('No reply came in time.'));
      // After a change from Wi-Fi to mobile data, a dead socket passes for open a while longer.
      if (!socket.isConnected()) return;
      socket.disconnect();
      socket.connect();
    }

    const timer = setTimeout(giveUp, TIMEOUT_MS);
    stops.push(
      () => clearTimeout(timer),
      socket.on('connect', send),
      socket.on('chat:reply', (reply) => {
        if (reply.id !== id) return;
        if (reply.handled) resolve(reply);
        else reject(new Error(reply.text));
      }),
    );
    // A closed socket would hold it and send it later, when the user has been told that it failed.
    if (socket.isConnected()) send();
  });

  return answer.finally(() => stops.forEach((stop) => stop()));
}
