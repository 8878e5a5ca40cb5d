import type { Page } from '@foiquanto/contracts/common';
import { DEMO_INSTITUTION } from '../fakes/bank.ts';
import { blankPhoto, uploadOf } from '../fakes/media.ts';
import type { Sandbox } from './sandbox.ts';
import { PASSWORD, type TestUser } from './user.ts';
import { createPhone, seedLinkedNumber } from './whatsapp.ts';

export interface FurnishedUser extends TestUser {
  /** The id of one of the user's records in each collection, by its path. */
  records: Record<string, string>;
}

const NEW_RECORDS = {
  categories: { name: 'Marmitas' },
  budgets: { categoryId: 'food', limitCents: 5000 },
  goals: { name: 'Viagem', targetCents: 600000, savedCents: 0, deadline: '2027-12-01' },
  scenarios: { name: 'Curso', monthlyDeltaCents: -20000, startMonth: '2027-02', months: 6 },
  appointments: { title: 'Dentista', startsAt: '2027-01-22T15:00:00-03:00' },
  connections: { institutionId: DEMO_INSTITUTION.id },
  'support-tickets': { body: 'Preciso de ajuda' },
};

/** A user who has used every feature, and so has rows in every table and a stored file. */
export async function addFurnishedUser(server: Sandbox, e164: string): Promise<FurnishedUser> {
  const user = server.addUser({ plan: 'trial' });
  const records: Record<string, string> = { accounts: user.accountId };
  for (const [collection, body] of Object.entries(NEW_RECORDS)) {
    records[collection] = (await user.post<{ id: string }>(`/${collection}`, body)).id;
  }

  const { receiptKey } = await user.post<{ receiptKey: string }>(
    '/receipts',
    uploadOf(blankPhoto()),
  );
  records.receipts = receiptKey;
  records.transactions = (await user.record({ receiptKey })).id;
  for (const alert of (await user.get<Page<{ id: string }>>('/alerts')).items) {
    records.alerts = alert.id;
  }

  records['whatsapp-numbers'] = seedLinkedNumber(server.ctx, user.id, e164);
  await createPhone(server, e164).say('paguei 150 de luz');

  server.fakes.bank.setConsent('authorised');
  await user.post(`/connections/${records.connections}/sync`);
  await user.post('/billing/purchases', server.fakes.stores.sell(user.id, '2027-02-14T15:00:00Z'));
  await user.post('/auth/signin', { email: user.email, password: PASSWORD });
  await user.post('/auth/magic-link', { email: user.email });
  await server.runDueJobs();
  return { ...user, records };
}

/** Every row of the database as JSON, by table. */
export function dumpTables({ ctx }: Sandbox): [table: string, rows: string[]][] {
  const sqlite = ctx.db.$client;
  const tables = sqlite
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  return tables.map(String).map((table) => {
    const rows = sqlite.prepare(`select * from "${table}"`).all();
    return [table, rows.map((row) => JSON.stringify(row))];
  });
}
