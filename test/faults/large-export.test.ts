import { randomUUID } from 'node:crypto';
import { addDays } from '@foiquanto/domain/calendar';
import { openDatabase } from '@foiquanto/server/database/open';
import { insertRow } from '@foiquanto/server/features/transactions/rows';
import { readSheet } from 'read-excel-file/node';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createClient } from '../support/client.ts';
import { startProduction, type Production } from '../support/production.ts';
import { connectSocket, sendToChat } from '../support/socket.ts';

const ROWS = 10_000;

let server: Production;
let token: string;

function insertYear(userId: string, accountId: string) {
  const db = openDatabase(server.dataDir, server.dataKey);
  db.transaction(() => {
    for (let index = 0; index < ROWS; index += 1) {
      insertRow(db, {
        id: randomUUID(),
        userId,
        accountId,
        type: 'expense',
        amountCents: 100 + index,
        date: addDays('2025-01-01', index % 365),
        description: `Compra ${index}`,
        categoryId: 'shopping',
        source: 'app',
        createdAt: new Date(),
      });
    }
  });
  db.$client.close();
}

beforeAll(async () => {
  server = await startProduction();
  const credentials = { email: 'export@example.com', password: randomUUID() };
  const session = await createClient(server.url).post('/auth/signup', credentials);
  token = session.token;
  const account = await createClient(server.url, token).post('/accounts', {
    name: 'Corrente',
    type: 'checking',
  });
  insertYear(session.user.id, account.id);
});

afterAll(() => server.stop());

/** Exports the year while sending three messages, each after the reply to the one before. */
async function exportWhileChatting(format: string) {
  const socket = await connectSocket(server.url, token);
  const events: string[] = [];
  const download = createClient(server.url, token)
    .get<Buffer>(`/reports?format=${format}&from=2025-01-01&to=2025-12-31`)
    .finally(() => events.push('file'));

  for (const text of ['paguei 150 de luz', 'almoço 32', 'uber 23,90']) {
    await sendToChat(socket, { text });
    events.push('reply');
  }
  return { file: await download, events };
}

test('a year of 10,000 rows exports as XLSX while chat keeps answering', async () => {
  const { file, events } = await exportWhileChatting('xlsx');

  expect(events).toEqual(['reply', 'reply', 'reply', 'file']);
  expect(await readSheet(file)).toHaveLength(1 + ROWS);
});

test('a year of 10,000 rows exports as PDF while chat keeps answering', async () => {
  const { file, events } = await exportWhileChatting('pdf');

  expect(events).toEqual(['reply', 'reply', 'reply', 'file']);
  expect(file.toString('latin1').match(/\/Type \/Page\b/g)?.length).toBeGreaterThan(200);
});
