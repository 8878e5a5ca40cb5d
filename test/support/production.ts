import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

type Settings = Record<string, string>;

export interface Production {
  url: string;
  dataDir: string;
  dataKey: string;
  /** These two are for a test that starts the server in a way of its own. */
  entryFile: string;
  settings: Settings;
  pid(): number | undefined;
  /** All that the server has printed, across restarts. */
  output(): string;
  /** Runs an operator command with the server's settings, and gives what it printed. */
  admin(args: string[], settings?: Settings): Promise<string>;
  /** Ends the server, with no warning by default, and gives its exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
  /** Starts it again on the same port, killing it first if it still runs. */
  restart(settings?: Settings): Promise<void>;
  stop(): Promise<void>;
}

const SERVER_FOLDER = fileURLToPath(new URL('../../apps/server', import.meta.url));
const run = promisify(execFile);

/** Each build gets its own folder, so tests can run side by side, where it finds its dependencies. */
async function buildRelease(): Promise<string> {
  const cache = join(SERVER_FOLDER, 'node_modules', '.cache');
  mkdirSync(cache, { recursive: true });
  const release = mkdtempSync(join(cache, 'release-'));
  for (const shipped of ['package.json', 'migrations']) {
    cpSync(join(SERVER_FOLDER, shipped), join(release, shipped), { recursive: true });
  }
  const args = ['--import', 'tsx', 'build.ts', join(release, 'dist')];
  await run(process.execPath, args, { cwd: SERVER_FOLDER });
  return release;
}

function launch(
  entryFile: string,
  env: Settings,
  lines: string[],
): Promise<{ child: ChildProcess; port: string }> {
  const child = spawn(process.execPath, [entryFile], { env });
  return new Promise((resolve, reject) => {
    child.on('close', () => reject(new Error(`The server did not start:\n${lines.join('\n')}`)));
    createInterface(child.stderr).on('line', (line) => lines.push(line));
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      const port = /"port":(\d+),"msg":"listening"/.exec(line)?.[1];
      if (port) resolve({ child, port });
    });
  });
}

/** Builds the production server and runs it on a loopback port, with a throwaway data folder. */
export async function startProduction(settings: Settings = {}): Promise<Production> {
  const release = await buildRelease();
  const entryFile = join(release, 'dist', 'main.js');
  const scratch = mkdtempSync(join(tmpdir(), 'foiquanto-'));
  const env = {
    DATA_KEY: randomBytes(32).toString('hex'),
    DATA_DIR: scratch,
    PORT: '0',
    ...settings,
  };
  const lines: string[] = [];
  let running = await launch(entryFile, env, lines);

  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    const { child } = running;
    if (child.kill(signal)) await once(child, 'close');
    return child.exitCode;
  }

  return {
    url: `http://127.0.0.1:${running.port}`,
    dataDir: env.DATA_DIR,
    dataKey: env.DATA_KEY,
    entryFile,
    settings: { ...env, PORT: running.port },
    pid: () => running.child.pid,
    output: () => lines.join('\n'),
    kill,
    async admin(args, changes) {
      const command = [join(release, 'dist', 'admin.js'), ...args];
      const { stdout } = await run(process.execPath, command, { env: { ...env, ...changes } });
      return stdout.trim();
    },
    async restart(changes) {
      await kill();
      running = await launch(entryFile, { ...env, ...changes, PORT: running.port }, lines);
    },
    async stop() {
      await kill('SIGTERM');
      for (const folder of [release, scratch]) rmSync(folder, { recursive: true });
    },
  };
}
