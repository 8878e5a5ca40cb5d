// Run once for each new database format: npx tsx test/releases/make.ts 2
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addFurnishedUser } from '../support/furnished-user.ts';
import { startSandbox } from '../support/sandbox.ts';

const [format] = process.argv.slice(2);
if (!format) throw new Error('Give the number of the format.');
const folder = join(import.meta.dirname, `format-${format}`);

const server = await startSandbox();
const user = await addFurnishedUser(server, '+5531988880001');
await user.record({ description: 'Colchão', amountCents: 100000, installments: 3 });

const records = Object.entries(user.records).map(([collection, id]) => `/${collection}/${id}`);
const replies: Record<string, unknown> = {};
for (const path of ['/me', '/accounts', '/transactions', ...records]) {
  const { status, body } = await user.send('GET', path);
  if (status === 200) replies[path] = body;
}

const { dataDir, dataKey } = server.ctx.config;
server.ctx.db.$client.pragma('wal_checkpoint(TRUNCATE)');
cpSync(dataDir, join(folder, 'data'), {
  recursive: true,
  filter: (file) => !/-(wal|shm)$/.test(file),
});

const photoPath = `/receipts/${user.records.receipts}/photo`;
const contents = { dataKey, email: user.email, token: user.token, photoPath, replies };
writeFileSync(join(folder, 'contents.json'), JSON.stringify(contents, null, 2));
await server.stop();
