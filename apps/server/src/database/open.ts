import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { MIGRATIONS_FOLDER } from '../paths.ts';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE = 'foiquanto.db';
export const KEY_PATTERN = /^[0-9a-f]{64}$/i;

export function openEncrypted(file: string, key: string): Sqlite.Database {
  // SQLite takes any text as a key, and an empty one leaves the file unencrypted.
  if (!KEY_PATTERN.test(key)) throw new Error('DATA_KEY must be 64 hex digits.');

  const sqlite = new Sqlite(file);
  sqlite.pragma("cipher = 'sqlcipher'");
  sqlite.pragma('legacy = 4');
  sqlite.pragma(`key = "x'${key}'"`);
  sqlite.pragma('journal_mode = WAL');
  // A commit reaches the disk before it is acknowledged.
  sqlite.pragma('synchronous = FULL');
  // Temporary files are not encrypted.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('secure_delete = ON');
  return sqlite;
}

export function openDatabase(file: string, key: string): Database {
  const db = drizzle(openEncrypted(file, key));
  // A migration that rebuilds a table would otherwise cascade its DROP to the rows that refer to it.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_FOLDER });
  db.$client.pragma('foreign_keys = ON');
  return db;
}
