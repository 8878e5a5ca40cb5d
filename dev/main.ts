import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runProgram } from '@foiquanto/server/setup-error';
import { stopRequested } from '@foiquanto/server/signals';
import { startDevServer } from './server/dev-server.ts';
import { SAMPLE_PHONE } from './server/sample-user.ts';
import { startSimulator } from './simulator/server.ts';

const SERVER_PORT = 3000;
const SIMULATOR_PORT = 3001;
const EXPO_PORT = 8081;

function pathOf(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

/** Home routers give out 192.168 addresses; the others tend to be a VPN's or a container's. */
function wifiAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((assigned) => assigned ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? '127.0.0.1';
}

/** Expo gets the terminal, for its QR code and keys. Settles once it has ended. */
async function runExpo(): Promise<void> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--go', '--port', String(EXPO_PORT)], {
    cwd: pathOf('mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  void stopRequested().then(() => expo.kill());
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

await runProgram(async () => {
  const address = wifiAddress();
  const server = await startDevServer({
    dataDir: pathOf('.data'),
    host: '0.0.0.0',
    port: SERVER_PORT,
    publicUrl: `http://${address}:${SERVER_PORT}`,
    appUrl: `exp://${address}:${EXPO_PORT}/--/`,
  });
  const simulator = await startSimulator({
    port: SIMULATOR_PORT,
    serverUrl: server.url,
    whatsapp: server.whatsapp,
    phone: SAMPLE_PHONE,
    readMail: () => server.mailer.sent(),
  });

  console.log(`
Foi Quanto is running. Ctrl-C stops it.

  WhatsApp simulator  ${simulator.url}  (try "paguei 150 de luz")
  Server              ${server.ctx.config.publicUrl}
  App, in Expo Go     exp://${address}:${EXPO_PORT}
  Test login          ${server.login.email} / ${server.login.password}
`);

  await runExpo();
  await simulator.stop();
  await server.stop();
});
