import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ownReader } from '@foiquanto/server/adapters/own-reader';
import type { Config, Context } from '@foiquanto/server/context';
import { createLog } from '@foiquanto/server/log';
import { runDueJobs } from '@foiquanto/server/scheduler/scheduler';
import { createContext, startServer } from '@foiquanto/server/server';
import type { Services } from '@foiquanto/server/services';
import { readConfig } from '@foiquanto/server/settings';
import { createFakeBank } from '../fakes/bank.ts';
import { createFakeClock } from '../fakes/clock.ts';
import { createFakeMailer } from '../fakes/mailer.ts';
import { createFakeOcr } from '../fakes/ocr.ts';
import { createFakeSpeech } from '../fakes/speech.ts';
import { createFakeStores } from '../fakes/stores.ts';
import { createFakeWhatsApp } from '../fakes/whatsapp.ts';
import { createClient } from './client.ts';
import { addUser, type UserOptions } from './user.ts';

export interface SandboxOptions {
  now?: string;
  services?: Partial<Services>;
  config?: Partial<Config>;
}

export type Sandbox = Awaited<ReturnType<typeof startSandbox>>;

/** The real server on a loopback port, with a throwaway database and fakes for all that is outside. */
export async function startSandbox(options: SandboxOptions = {}) {
  const clock = createFakeClock(options.now);
  const fakes = {
    ocr: createFakeOcr(),
    mailer: createFakeMailer(),
    whatsapp: createFakeWhatsApp(),
    speech: createFakeSpeech(),
    bank: createFakeBank(clock),
    stores: createFakeStores(),
  };
  const services = { clock, reader: ownReader, ...fakes, ...options.services };
  const settings = {
    DATA_KEY: randomBytes(32).toString('hex'),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'foiquanto-')),
    PORT: '0',
    PUBLIC_URL: 'https://foiquanto.example',
  };
  const config = { ...readConfig(settings), ...options.config };
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => logLines.push(line) });

  function openContext(port: number): Context {
    const opened = createContext({ ...config, port }, services, log);
    // Throwaway data need not survive a power cut, and waiting for the disk slows every test.
    opened.db.$client.pragma('synchronous = OFF');
    return opened;
  }

  let ctx = openContext(config.port);
  let server = await startServer(ctx);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    clock,
    fakes,
    logLines,
    anonymous: createClient(url),
    get ctx() {
      return ctx;
    },
    addUser: (user?: UserOptions) => addUser(ctx, url, user),
    runDueJobs: () => runDueJobs(ctx),
    async restart() {
      await server.stop();
      ctx = openContext(server.port);
      server = await startServer(ctx);
    },
    async stop() {
      await server.stop();
      rmSync(settings.DATA_DIR, { recursive: true });
    },
  };
}
