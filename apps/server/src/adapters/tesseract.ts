import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Ocr } from '../features/receipts/ocr.ts';
import { removeShadows } from './remove-shadows.ts';
import { TimeLimitError, withinTime } from './time-limit.ts';

const LANGUAGE_FILE = '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz';

/** Tesseract's slips change with the size of the letters, so each pass has a size of its own. */
const PASS_WIDTHS = [1700, 1200];
/** A busy picture can take Tesseract minutes, and would hold up every photo behind it. */
const TIME_LIMIT_MS = 45_000;

function scaleTo(page: Buffer, width: number): Promise<Buffer> {
  return sharp(page)
    .resize({ width, height: 3 * width, fit: 'inside' })
    .toColourspace('b-w')
    .toBuffer();
}

function startWorker(): Promise<Worker> {
  return createWorker('por', OEM.LSTM_ONLY, {
    langPath: dirname(createRequire(import.meta.url).resolve(LANGUAGE_FILE)),
    cacheMethod: 'none',
    // A failure already rejects its promise. Without a handler it would also end the process.
    errorHandler: () => {},
  });
}

async function recognizeEach(worker: Worker, pages: Buffer[]): Promise<string[]> {
  await worker.setParameters({
    // Keeps a label and its amount on one line, however far apart they are printed.
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    debug_file: '/dev/null',
  });
  const texts: string[] = [];
  for (const page of pages) {
    const { data } = await worker.recognize(page, { rotateAuto: true });
    texts.push(data.text);
  }
  return texts;
}

/** Each photo gets a thread of its own, since Tesseract gives memory back only when it ends. */
export const tesseractOcr: Ocr = {
  async read(photo) {
    const page = await removeShadows(photo);
    const passes = await Promise.all(PASS_WIDTHS.map((width) => scaleTo(page, width)));
    const worker = await startWorker();
    try {
      return await withinTime(TIME_LIMIT_MS, recognizeEach(worker, passes));
    } catch (error) {
      if (error instanceof TimeLimitError) return [];
      throw error;
    } finally {
      await worker.terminate();
    }
  },
};
