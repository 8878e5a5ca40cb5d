import { LIMITS } from '@foiquanto/domain/limits';
import sharp from 'sharp';
import { Refusal } from '../../refusal.ts';

export const PHOTO_TOO_LARGE = 'A foto passa do limite de 15 MB. Nada foi anotado.';

const FORMATS = ['jpeg', 'png', 'webp'];
/** Enough to read small print, with room in height for a long screenshot. */
const STORED_SIZE = { width: 1800, height: 3600 };

// No photo is opened twice, so a cache would only hold on to memory.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal('invalid', 'Não consegui abrir essa imagem. Mande uma foto em JPEG ou PNG.');
}

/** Reads only the file's header, so that a refusal is quick. */
export async function checkPhoto(bytes: Uint8Array): Promise<void> {
  if (bytes.length === 0) refuseUnreadable();
  if (bytes.length > LIMITS.imageBytes) throw new Refusal('tooLarge', PHOTO_TOO_LARGE);

  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > LIMITS.imagePixels) {
    throw new Refusal('tooLarge', 'A foto passa do limite de 64 megapixels. Nada foi anotado.');
  }
}

/** An upright JPEG. Sharp writes it without metadata, which is where a phone puts the location. */
export function normalizePhoto(bytes: Uint8Array): Promise<Buffer> {
  // Some phones write JPEGs that decode with a warning, which by default would fail.
  return sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .resize({ ...STORED_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseUnreadable);
}
