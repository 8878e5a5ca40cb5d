import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

export interface LoopbackServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves routes to this machine alone, by default on any free port. */
export async function serveOnLoopback(routes: Hono, port = 0): Promise<LoopbackServer> {
  const server = createServer(getRequestListener(routes.fetch));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
