import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '@foiquanto/server/database/open';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMockGraph, type MockGraph } from '../fakes/graph-server.ts';
import { notificationBody, postToWebhook, textOf, wireMessage } from '../fakes/whatsapp-webhook.ts';
import { createClient, type Client } from '../support/client.ts';
import { startProduction, type Production } from '../support/production.ts';
import { connectSocket, sendToChat } from '../support/socket.ts';
import { signUpWithNumber } from '../support/whatsapp-production.ts';
import { OTHER_PHONE, PHONE } from '../support/whatsapp.ts';

/** Of 512 or 1,024 bytes, depending on the shell. */
const MAX_FILE_BLOCKS = 2048;

let graph: MockGraph;
let server: Production;

beforeAll(async () => {
  graph = await startMockGraph();
  server = await startProduction(graph.settings);
  return () => Promise.all([server.stop(), graph.stop()]);
});

function notificationOf(phone: string, text: string) {
  return notificationBody({ messages: [wireMessage(phone, new Date(), textOf(text))] });
}

async function savedAmounts(user: Client) {
  const { items } = await user.get('/transactions?limit=200');
  return items.map((row) => row.amountCents).reverse();
}

/** No file may grow past the limit, and the log is already there. The result kills the server. */
async function restartOnSmallDisk() {
  await server.kill('SIGTERM');
  const env = { ...server.settings, LOG_FILE: join(server.dataDir, 'log') };
  writeFileSync(env.LOG_FILE, Buffer.alloc(MAX_FILE_BLOCKS * 1024));
  const script = `ulimit -f ${MAX_FILE_BLOCKS} && exec "$0" "$1" >> "$LOG_FILE"`;
  const child = spawn('sh', ['-c', script, process.execPath, server.entryFile], { env });

  async function kill() {
    if (child.kill('SIGKILL')) await once(child, 'close');
  }
  onTestFinished(kill);
  await expect.poll(() => createClient(server.url).get('/health'), { interval: 100 }).toBeTruthy();
  return kill;
}

test('a locked database turns messages away, and takes each once when it is sent again', async () => {
  const user = await signUpWithNumber(server.url, graph, PHONE);
  const socket = await connectSocket(server.url, user.token);
  const notification = notificationOf(PHONE, 'pão 8');
  const sendBoth = async () => [
    await sendToChat(socket, { id: 'one', text: 'uber 20' }),
    await postToWebhook(server.url, notification),
  ];
  const otherProcess = openDatabase(server.dataDir, server.dataKey).$client;

  otherProcess.exec('begin immediate');
  const whileLocked = await sendBoth().finally(() => otherProcess.close());

  expect(whileLocked).toMatchObject([
    { text: expect.stringContaining('Não deu para salvar') },
    503,
  ]);
  expect(await sendBoth()).toMatchObject([{ handled: true }, 200]);
  await expect.poll(() => savedAmounts(user)).toEqual([2000, 800]);
});

test('a disk that fills up loses no acknowledged message, and reading goes on', async () => {
  const user = await signUpWithNumber(server.url, graph, OTHER_PHONE);
  const kill = await restartOnSmallDisk();
  const send = (reais: number) =>
    postToWebhook(server.url, notificationOf(OTHER_PHONE, `paguei ${reais} reais no mercado`));

  const statuses = [await send(1)];
  while (statuses.at(-1) === 200) statuses.push(await send(statuses.length + 1));
  const dashboard = await user.send('GET', '/dashboard');
  await kill();
  await server.restart();

  expect(statuses.slice(-2)).toEqual([200, 503]);
  expect(dashboard.status).toBe(200);
  const acknowledged = statuses.slice(0, -1).map((_, index) => (index + 1) * 100);
  await expect.poll(() => savedAmounts(user)).toEqual(acknowledged);
});
