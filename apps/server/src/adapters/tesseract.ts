import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Ocr } from '../features/receipts/ocr.ts';
import { removeShadows } from './remove-shadows.ts';

const LANGUAGE_FILE = '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz';

/** Tesseract's slips change with the size of the letters, so each pass has a size of its own. */
const PASS_WIDTHS = [1700, 1200];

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

/** Each photo gets a thread of its own, since Tesseract gives memory back only when it ends. */
export const tesseractOcr: Ocr = {
  async read(photo) {
    const page = await removeShadows(photo);
    const worker = await startWorker();
    try {
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
      const texts: string[] = [];
      for (const width of PASS_WIDTHS) {
        const { data } = await worker.recognize(await scaleTo(page, width), { rotateAuto: true });
        texts.push(data.text);
      }
      return texts;
    } finally {
      await worker.terminate();
    }
  },
};
