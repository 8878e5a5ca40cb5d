import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Logger } from 'pino';
import { createApi } from './api.ts';
import type { Config, Context } from './context.ts';
import { createCommits } from './database/commits.ts';
import { openDatabase } from './database/open.ts';
import { listenForChat } from './features/assistant/socket.ts';
import { guardSockets } from './features/auth/guard.ts';
import { startWhatsAppWorkers } from './features/whatsapp/workers.ts';
import { createRealtime } from './realtime.ts';
import { startScheduler } from './scheduler/scheduler.ts';
import type { Services } from './services.ts';

export interface RunningServer {
  port: number;
  stop: () => Promise<void>;
}

const DRAIN_MS = 8000;
const IDLE_CHECK_MS = 50;

export function createContext(config: Config, services: Services, log: Logger): Context {
  const db = openDatabase(config.dataDir, config.dataKey);
  return { ...services, ...createCommits(db), config, db, log, realtime: createRealtime() };
}

/** Lets the requests under way be answered, but waits for no connection that is only kept alive. */
async function closeConnections(ctx: Context, http: Server): Promise<void> {
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  const idleCheck = setInterval(() => http.closeIdleConnections(), IDLE_CHECK_MS);
  // This closes the HTTP server too.
  await ctx.realtime.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

export async function startServer(
  ctx: Context,
  api: Hono = createApi(ctx),
): Promise<RunningServer> {
  const handle = getRequestListener(api.fetch);
  const http = createServer((request, response) => void handle(request, response));
  ctx.realtime.attach(http);
  guardSockets(ctx);
  listenForChat(ctx);
  await once(http.listen(ctx.config.port, ctx.config.host), 'listening');

  const workers = [startWhatsAppWorkers(ctx), startScheduler(ctx)];
  return {
    port: (http.address() as AddressInfo).port,
    stop: async () => {
      await closeConnections(ctx, http);
      await Promise.all(workers.map((worker) => worker.stop()));
      ctx.db.$client.close();
    },
  };
}
