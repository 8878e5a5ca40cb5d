import { servicesFromSettings } from './adapters/from-settings.ts';
import { createLog } from './log.ts';
import { createContext, startServer } from './server.ts';
import { readConfig } from './settings.ts';
import { runProgram } from './setup-error.ts';
import { stopRequested } from './signals.ts';

// A log on a full disk only loses lines this way. Pino's own destination would freeze the server.
process.stdout.on('error', () => {});
const log = createLog('info', process.stdout);

// Node's own report would print the error's message, which can quote a user's data.
process.on('uncaughtException', (err) => {
  log.fatal({ err }, 'crashed');
  process.exit(1);
});

await runProgram(async () => {
  const config = readConfig(process.env);
  const services = await servicesFromSettings(process.env, config.publicUrl);
  const server = await startServer(createContext(config, services, log));

  for (const [name, service] of Object.entries(services)) {
    if (service === null) log.warn(`${name} is not set up, so it is off`);
  }
  const stopping = stopRequested();
  log.info({ host: config.host, port: server.port }, 'listening');

  await stopping;
  log.info('stopping');
  await server.stop();
});
