import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_FOLDER } from '../paths.ts';
import { SetupError } from '../setup-error.ts';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE = 'foiquanto.db';
export const KEY_PATTERN = /^[0-9a-f]{64}$/i;

/** Waiting for another process's lock holds up every request, so it is kept short. */
const LOCK_WAIT_MS = 250;

function unlock(sqlite: Sqlite.Database, key: string): void {
  sqlite.pragma("cipher = 'sqlcipher'");
  sqlite.pragma('legacy = 4');
  sqlite.pragma(`key = "x'${key}'"`);
  try {
    sqlite.pragma('schema_version');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_NOTADB') throw error;
    throw new SetupError(`DATA_KEY does not open ${sqlite.name}. Is it the key that made it?`);
  }
}

function refuseIfNewer(sqlite: Sqlite.Database): void {
  const journal = sqlite.prepare("select 1 from sqlite_schema where name = '__drizzle_migrations'");
  if (!journal.get()) return;
  const latestKnown = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).at(-1);
  const later = sqlite.prepare('select 1 from __drizzle_migrations where created_at > ?');
  if (later.get(latestKnown?.folderMillis)) {
    throw new SetupError(
      `${sqlite.name} was written by a newer release. Run that release instead.`,
    );
  }
}

export function openEncrypted(file: string, key: string): Sqlite.Database {
  // SQLite takes any text as a key, and an empty one leaves the file unencrypted.
  if (!KEY_PATTERN.test(key)) throw new SetupError('DATA_KEY must be 64 hex digits.');

  const sqlite = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  try {
    unlock(sqlite, key);
    refuseIfNewer(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  sqlite.pragma('journal_mode = WAL');
  // A commit reaches the disk before it is acknowledged.
  sqlite.pragma('synchronous = FULL');
  // Temporary files are not encrypted.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('secure_delete = ON');
  // 32 MB. A page that is not in the cache has to be decrypted again.
  sqlite.pragma('cache_size = -32768');
  return sqlite;
}

export function makePrivateFolder(path: string): void {
  mkdirSync(path, { recursive: true, mode: 0o700 });
}

/** Creates the folder's database if need be, and brings it up to date. */
export function openDatabase(folder: string, key: string): Database {
  makePrivateFolder(folder);
  const db = drizzle(openEncrypted(join(folder, DATABASE_FILE), key));
  // A migration that rebuilds a table would otherwise cascade its DROP to the rows that refer to it.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
  db.$client.pragma('foreign_keys = ON');
  return db;
}

/** For operator commands, which neither create nor migrate. */
export function withExistingDatabase<Result>(
  folder: string,
  key: string,
  use: (sqlite: Sqlite.Database) => Result,
): Result {
  const file = join(folder, DATABASE_FILE);
  if (!existsSync(file)) throw new SetupError(`There is no database in ${folder}.`);
  const sqlite = openEncrypted(file, key);
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}
