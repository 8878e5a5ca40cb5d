import { copyFileSync, existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '@foiquanto/domain/time';
import { parseISO } from 'date-fns/parseISO';
import type { Config } from '../context.ts';
import { RECEIPTS_FOLDER } from '../features/receipts/files.ts';
import { SetupError } from '../setup-error.ts';
import { DATABASE_FILE, makePrivateFolder, withExistingDatabase } from './open.ts';

/** A day short of the 30 that users are promised, so that a late purge still keeps the promise. */
const KEPT_MS = 29 * DAY_MS;
const BACKUP_NAME = /^foiquanto-(\d{8}T\d{6}\.\d{3}Z)(\.partial)?$/;

/** The running server may erase a file or folder at any moment, which is no reason to fail. */
function copyTree(from: string, to: string, isFolder: boolean): void {
  try {
    makePrivateFolder(dirname(to));
    if (!isFolder) return copyFileSync(from, to);
    for (const entry of readdirSync(from, { withFileTypes: true })) {
      copyTree(join(from, entry.name), join(to, entry.name), entry.isDirectory());
    }
  } catch (error) {
    if (existsSync(from)) throw error;
  }
}

function copyReceipts(from: string, to: string): void {
  copyTree(join(from, RECEIPTS_FOLDER), join(to, RECEIPTS_FOLDER), true);
}

/** Returns the new backup's folder. All in it stays encrypted under the data key. */
export function createBackup({ dataDir, dataKey, backupDir }: Config, now: Date): string {
  const folder = join(backupDir, `foiquanto-${now.toISOString().replace(/[-:]/g, '')}`);
  const partial = `${folder}.partial`;
  try {
    withExistingDatabase(dataDir, dataKey, (sqlite) => {
      makePrivateFolder(partial);
      sqlite.prepare('vacuum into ?').run(join(partial, DATABASE_FILE));
    });
    copyReceipts(dataDir, partial);
    renameSync(partial, folder);
    return folder;
  } finally {
    rmSync(partial, { recursive: true, force: true });
  }
}

export function restoreBackup({ dataDir, dataKey }: Config, folder: string): void {
  const file = join(dataDir, DATABASE_FILE);
  // A write-ahead log left by the old database would be replayed onto the restored one.
  if (existsSync(file) || existsSync(`${file}-wal`)) {
    throw new SetupError(`${dataDir} already holds a database. Restore into an empty DATA_DIR.`);
  }
  const verdict = withExistingDatabase(folder, dataKey, (sqlite) =>
    sqlite.pragma('integrity_check', { simple: true }),
  );
  if (verdict !== 'ok') throw new SetupError(`The backup in ${folder} is damaged.`);

  makePrivateFolder(dataDir);
  copyReceipts(folder, dataDir);
  copyFileSync(join(folder, DATABASE_FILE), `${file}.partial`);
  renameSync(`${file}.partial`, file);
}

export async function purgeBackups({ backupDir }: Config, now: Date): Promise<void> {
  if (!existsSync(backupDir)) return;
  for (const name of await readdir(backupDir)) {
    const takenAt = BACKUP_NAME.exec(name)?.[1];
    if (takenAt && now.getTime() - parseISO(takenAt).getTime() >= KEPT_MS) {
      await rm(join(backupDir, name), { recursive: true });
    }
  }
}
