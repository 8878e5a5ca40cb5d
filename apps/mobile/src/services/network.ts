import type { Socket } from './socket.ts';

export type Fetch = (url: string, request: RequestInit) => Promise<Response>;

export interface Network {
  isOnline: () => boolean;
  /** Gives the function that stops listening. */
  onChange: (listener: () => void) => () => void;
  fetch: Fetch;
  createSocket: (url: string, token: string) => Socket;
}
