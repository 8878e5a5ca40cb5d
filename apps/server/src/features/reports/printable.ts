const BEYOND_THE_FONT = /[^ -~\u00a0-ÿ€‘’“”•–—…™]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const SUBSTITUTES = new Map([
  ['\u2212', '-'],
  ['→', 'para'],
]);

function substitute(character: string): string {
  if (!LETTER_OR_DIGIT.test(character)) return SUBSTITUTES.get(character) ?? ' ';
  const withoutAccent = character.normalize('NFKD').replace(BEYOND_THE_FONT, '');
  return withoutAccent || '?';
}

/** Fits text to PDF's own fonts, which cover Western European languages and garble the rest. */
export function printable(text: string): string {
  return text.normalize('NFC').replace(BEYOND_THE_FONT, substitute).replace(/ +/g, ' ').trim();
}
