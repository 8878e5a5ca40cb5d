import { setImmediate } from 'node:timers/promises';
import { eq, sql, type SQL } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import type { Context } from '../../context.ts';
import { isStillOpen, type ActiveSession } from '../auth/sessions.ts';
import { readReceiptFile } from '../receipts/files.ts';
import { receipts } from '../receipts/tables.ts';
import { presentUser } from '../users/present.ts';
import type { UserRow } from '../users/tables.ts';

const ROWS_PER_SLICE = 200;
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

/** A table's columns as the export shows them: named as in the API, with times as text. */
function shownColumns(ctx: Context, table: string): SQL {
  const columns = ctx.db
    .all<{ name: string }>(sql`select name from pragma_table_info(${table})`)
    .filter(({ name }) => !SECRET_COLUMN.test(name))
    .map(({ name }) => {
      const column = sql.identifier(name);
      const value = INSTANT_COLUMN.test(name)
        ? sql`strftime('%FT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`
        : column;
      return sql`${value} as ${sql.identifier(toCamelCase(name))}`;
    });
  return sql.join(columns, sql`, `);
}

async function* rowsOf(ctx: Context, user: UserRow, table: string): AsyncGenerator<object[]> {
  const columns = shownColumns(ctx, table);
  const source = sql.identifier(table);
  const rowIds = ctx.db
    .values<[number]>(sql`select rowid from ${source} where user_id = ${user.id} order by rowid`)
    .flat();

  for (let start = 0; start < rowIds.length; start += ROWS_PER_SLICE) {
    await setImmediate();
    const slice = rowIds.slice(start, start + ROWS_PER_SLICE);
    // Left to choose, SQLite would walk all of the user's index again for each slice.
    yield ctx.db.all<object>(sql`
      select ${columns} from ${source} not indexed
      where rowid in ${slice} and user_id = ${user.id}`);
  }
}

async function* photosOf(ctx: Context, user: UserRow): AsyncGenerator<object[]> {
  for (const { key } of ctx.db.select().from(receipts).where(eq(receipts.userId, user.id)).all()) {
    // A full disk or a crash can leave half a file, which must not cost the user the rest.
    const photo = await readReceiptFile(ctx, user.id, key).catch((err: unknown) => {
      ctx.log.error({ err }, 'photo not exported');
      return null;
    });
    yield [{ key, jpegBase64: photo?.toString('base64') ?? null }];
  }
}

async function* jsonList(name: string, slices: AsyncIterable<object[]>): AsyncGenerator<string> {
  yield `,\n"${name}": [`;
  let separator = '\n';
  for await (const slice of slices) {
    if (slice.length === 0) continue;
    yield separator + slice.map((item) => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** One JSON document, in pieces, so that years of photos are never in memory together. */
async function* documentOf(ctx: Context, user: UserRow): AsyncGenerator<string> {
  yield `{\n"user": ${JSON.stringify(presentUser(ctx, user))}`;
  for (const table of tablesOfUserData(ctx)) {
    yield* jsonList(toCamelCase(table), rowsOf(ctx, user, table));
  }
  yield* jsonList('receiptPhotos', photosOf(ctx, user));
  yield '\n}\n';
}

/** A download can be stalled for days, and must not go on once its session has been shut out. */
export async function* exportUser(ctx: Context, active: ActiveSession): AsyncGenerator<Buffer> {
  for await (const piece of documentOf(ctx, active.user)) {
    if (!isStillOpen(ctx, active.session)) return;
    yield Buffer.from(piece);
  }
}
