import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { chromium, type Browser } from 'playwright-core';
import { startDevServer, type DevServer } from '../server/dev-server.ts';
import { dressAsPhone, openPhonePage } from './phone-page.ts';
import type { Scene } from './scene.ts';
import { sessionFor } from './session.ts';
import { createStage, watchRequests } from './stage.ts';

const run = promisify(execFile);

const { values: options, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    out: { type: 'string', default: 'screenshots' },
  },
});

async function loadScenes(): Promise<Scene[]> {
  const all: Scene[] = [];
  for (const file of await readdir(join(import.meta.dirname, 'scenes'))) {
    const { scenes } = (await import(`./scenes/${file}`)) as { scenes: Scene[] };
    all.push(...scenes);
  }
  if (prefixes.length === 0) return all;
  return all.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}

async function buildBundle(bundleDir: string): Promise<void> {
  await run(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', bundleDir],
    {
      cwd: join(import.meta.dirname, '../browser'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM ?? (await run('which', ['chromium'])).stdout.trim();
  return chromium.launch({ executablePath, args: ['--disable-quic', '--disable-gpu'] });
}

async function draw(
  scene: Scene,
  server: DevServer,
  browser: Browser,
  bundleDir: string,
): Promise<void> {
  const session = await sessionFor(server, scene);
  const page = await openPhonePage(browser, bundleDir, Number(options.width));
  const untilQuiet = watchRequests(page);
  page.on('pageerror', (error) => fail(scene, error));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${scene.name}: ${message.text()}`);
  });

  await page.addInitScript(`window.session = ${JSON.stringify(session)}`);
  await page.goto(server.url + scene.path);
  await dressAsPhone(page);
  await untilQuiet();
  // The picture of a scene that got stuck shows where.
  await scene.act?.(createStage(page)).catch((error: unknown) => fail(scene, error));

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await untilQuiet();
    const path = join(options.out, `${scene.name}-${colorScheme}.png`);
    await page.screenshot({ path });
    console.log(path);
  }
  await page.close();
}

function fail(scene: Scene, error: unknown): void {
  console.error(`${scene.name}:`, error);
  process.exitCode = 1;
}

const scenes = await loadScenes();
if (scenes.length === 0) throw new Error(`No scene's name starts with ${prefixes.join(' or ')}.`);

const workDir = await mkdtemp(join(tmpdir(), 'foiquanto-screenshots-'));
const bundleDir = join(workDir, 'bundle');
await buildBundle(bundleDir);
const browser = await launchChromium();
const server = await startDevServer({ host: '127.0.0.1', port: 0, dataDir: join(workDir, 'data') });

const usual = { ...server.ctx };
for (const scene of scenes) {
  Object.assign(server.ctx, usual, scene.services?.(usual));
  await draw(scene, server, browser, bundleDir).catch((error: unknown) => fail(scene, error));
}

await browser.close();
await server.stop();
await rm(workDir, { recursive: true });
