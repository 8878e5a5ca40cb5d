import { setImmediate } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import type { Context } from '../../context.ts';
import { readReceiptFile } from '../receipts/files.ts';
import { receipts } from '../receipts/tables.ts';
import { presentUser } from '../users/present.ts';
import type { UserRow } from '../users/tables.ts';

type StoredRow = { _position: number } & Record<string, unknown>;

const ROWS_PER_SLICE = 500;
const SECRET_COLUMN = /_hash$/;
const INSTANT_COLUMN = /_(at|until)$/;

/** Asked of the database, so that a new table is exported without anyone remembering to. */
function tablesOfUserData(ctx: Context): string[] {
  const tables = ctx.db.all<{ name: string }>(sql`
    select tables.name from sqlite_schema tables, pragma_table_info(tables.name) columns
    where tables.type = 'table' and columns.name = 'user_id'
    order by tables.name`);
  return tables.map((table) => table.name);
}

function presentRow({ _position, ...columns }: StoredRow): object {
  const shown: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(columns)) {
    if (SECRET_COLUMN.test(name)) continue;
    const isInstant = INSTANT_COLUMN.test(name) && typeof value === 'number';
    shown[toCamelCase(name)] = isInstant ? new Date(value) : value;
  }
  return shown;
}

async function* rowsOf(ctx: Context, user: UserRow, table: string): AsyncGenerator<object[]> {
  let after: number | undefined = 0;
  while (after !== undefined) {
    const slice: StoredRow[] = ctx.db.all(sql`
      select rowid as _position, * from ${sql.identifier(table)}
      where user_id = ${user.id} and rowid > ${after}
      order by rowid limit ${ROWS_PER_SLICE}`);
    if (slice.length > 0) yield slice.map(presentRow);
    after = slice[ROWS_PER_SLICE - 1]?._position;
    await setImmediate();
  }
}

async function* photosOf(ctx: Context, user: UserRow): AsyncGenerator<object[]> {
  for (const { key } of ctx.db.select().from(receipts).where(eq(receipts.userId, user.id)).all()) {
    const photo = await readReceiptFile(ctx, user.id, key);
    yield [{ key, jpegBase64: photo.toString('base64') }];
  }
}

async function* jsonList(name: string, slices: AsyncIterable<object[]>): AsyncGenerator<string> {
  yield `,\n"${name}": [`;
  let separator = '\n';
  for await (const slice of slices) {
    yield separator + slice.map((item) => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** One JSON document, in pieces, so that years of photos are never in memory together. */
export async function* exportUser(ctx: Context, user: UserRow): AsyncGenerator<string> {
  yield `{\n"user": ${JSON.stringify(presentUser(ctx, user))}`;
  for (const table of tablesOfUserData(ctx)) {
    yield* jsonList(toCamelCase(table), rowsOf(ctx, user, table));
  }
  yield* jsonList('receiptPhotos', photosOf(ctx, user));
  yield '\n}\n';
}
