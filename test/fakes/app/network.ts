import type { Network } from '@foiquanto/mobile/services/network';
import { createSocket } from '@foiquanto/mobile/services/socket';

export interface FakeNetwork extends Network {
  /** False is airplane mode. */
  setOnline(online: boolean): void;
  /** The next such request, as in "POST /transactions", reaches the server; its reply is lost. */
  loseReplyTo(request: string): void;
}

/** Real requests and sockets, over a link that can be cut. */
export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<() => void>();
  const repliesToLose = new Set<string>();
  let online = true;

  return {
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async fetch(url, request) {
      if (!online) throw new TypeError('Network request failed');
      const lost = repliesToLose.delete(`${request.method} ${new URL(url).pathname}`);
      const response = await fetch(url, request);
      if (lost) throw new TypeError('Network request failed');
      return response;
    },
    createSocket,
    setOnline(value) {
      online = value;
      listeners.forEach((listener) => listener());
    },
    loseReplyTo: (request) => repliesToLose.add(request),
  };
}
