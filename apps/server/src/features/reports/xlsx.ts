import { Worker } from 'node:worker_threads';
import { COLUMN_TITLES, type Report } from './report.ts';

/** The library writes a sheet in one go, which on this thread would hold up every other request. */
export function writeXlsx({ rows }: Report): Promise<Uint8Array<ArrayBuffer>> {
  const worker = new Worker(new URL('./xlsx-worker.js', import.meta.url), {
    workerData: { titles: COLUMN_TITLES, rows },
  });
  return new Promise((resolve, reject) => {
    worker.once('message', resolve).once('error', reject);
  });
}
