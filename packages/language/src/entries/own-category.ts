import { fold } from '@foiquanto/domain/text';
import { stemOf } from '../lexicon/terms.ts';
import type { Piece } from '../pieces/piece.ts';
import type { Named } from '../reading.ts';

function stemsOf(text: string): string {
  return ` ${(fold(text).match(/[a-z\d]+/g) ?? []).map(stemOf).join(' ')} `;
}

/** The category whose whole name the pieces hold. The longest name wins. */
export function findNamed<Category extends Named>(
  pieces: Piece[],
  categories: readonly Category[] = [],
): Category | undefined {
  if (categories.length === 0) return undefined;
  const said = stemsOf(pieces.map((piece) => piece.text).join(' '));
  return categories
    .filter(({ name }) => stemsOf(name).trim() !== '' && said.includes(stemsOf(name)))
    .sort((a, b) => b.name.length - a.name.length)[0];
}
