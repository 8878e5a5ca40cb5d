import { ownReader } from '@foiquanto/server/adapters/own-reader';
import { systemClock } from '@foiquanto/server/adapters/system-clock';
import { tesseractOcr } from '@foiquanto/server/adapters/tesseract';
import { createApi } from '@foiquanto/server/api';
import type { Config, Context } from '@foiquanto/server/context';
import { createLog } from '@foiquanto/server/log';
import { createContext, startServer } from '@foiquanto/server/server';
import { readConfig } from '@foiquanto/server/settings';
import { createFakeMailer, type FakeMailer } from '@foiquanto/test/fakes/mailer';
import { createFakeSpeech } from '@foiquanto/test/fakes/speech';
import { createFakeStores } from '@foiquanto/test/fakes/stores';
import { createFakeWhatsApp, type FakeWhatsApp } from '@foiquanto/test/fakes/whatsapp';
import { Hono } from 'hono';
import { createDemoBank } from '../demo-bank/demo-bank.ts';
import { devRoutes } from './routes.ts';
import { SAMPLE_LOGIN, seedSampleUser } from './sample-user.ts';

export interface DevServer {
  url: string;
  ctx: Context;
  login: typeof SAMPLE_LOGIN;
  mailer: FakeMailer;
  whatsapp: FakeWhatsApp;
  stop: () => Promise<void>;
}

/** It guards nothing but sample data. */
const DATA_KEY = '0'.repeat(64);

/** The real server, with stand-ins for every outside service and a sample user. */
export async function startDevServer(
  options: Partial<Config> & Pick<Config, 'dataDir'>,
): Promise<DevServer> {
  const config = { ...readConfig({ DATA_KEY, DATA_DIR: options.dataDir }), ...options };
  const mailer = createFakeMailer();
  const whatsapp = createFakeWhatsApp();
  const stores = createFakeStores();
  const demoBank = createDemoBank(systemClock, config.publicUrl);
  const services = {
    clock: systemClock,
    reader: ownReader,
    ocr: tesseractOcr,
    speech: createFakeSpeech(),
    bank: demoBank.gateway,
    mailer,
    whatsapp,
    stores,
  };
  const ctx = createContext(config, services, createLog('warn'));
  await seedSampleUser(ctx);

  const api = new Hono()
    .route('/', demoBank.routes)
    .route('/dev', devRoutes(ctx, stores))
    .route('/', createApi(ctx));
  const { port, stop } = await startServer(ctx, api);
  return { url: `http://127.0.0.1:${port}`, ctx, login: SAMPLE_LOGIN, mailer, whatsapp, stop };
}
