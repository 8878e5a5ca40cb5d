import sharp from 'sharp';

/** At this size, the median's window is wider than any letter's stroke. */
const THUMBNAIL_SIZE = 400;
const MEDIAN_WINDOW = 15;
const NUDGES = [-2, 2].flatMap((left) => [-2, 2].map((top) => ({ left, top })));
/** Anything nearly as light as its background is grain, not ink. */
const GRAIN_SHARE = 0.95;
/** A screenshot is nearly all one colour, while a camera never gives the same value for long. */
const MAX_SCREENSHOT_ENTROPY = 2.5;
const UNCOMPRESSED = { compressionLevel: 0 };

/** The photo without its print: only paper, table and the light that falls on them. */
async function backgroundOf(photo: Buffer): Promise<Buffer> {
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'fill' })
    .png()
    .toBuffer();
  const blank = await sharp(thumbnail).greyscale().median(MEDIAN_WINDOW).toBuffer();
  // The dark side grows a little, or the paper's edge would stay as a line and be read as letters.
  return sharp(blank)
    .composite(NUDGES.map((nudge) => ({ ...nudge, input: blank, blend: 'darken' })))
    .toBuffer();
}

/** Divides the photo by its background, which leaves print on white under any shadow. */
export async function removeShadows(photo: Buffer): Promise<Buffer> {
  // A screenshot has no shadows, and would lose its headline figure or its white-on-black text.
  const { entropy } = await sharp(photo).stats();
  if (entropy <= MAX_SCREENSHOT_ENTROPY) return photo;

  const { width, height } = await sharp(photo).metadata();
  const divisor = await sharp(await backgroundOf(photo))
    .resize(width, height, { fit: 'fill' })
    .linear(GRAIN_SHARE)
    .negate({ alpha: false })
    .png(UNCOMPRESSED)
    .toBuffer();
  return sharp(photo)
    .greyscale()
    .composite([{ input: divisor, blend: 'colour-dodge' }])
    .removeAlpha()
    .png(UNCOMPRESSED)
    .toBuffer();
}
