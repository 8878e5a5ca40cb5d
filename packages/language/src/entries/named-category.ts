import { fold } from '@foiquanto/domain/text';
import { stemOf } from '../lexicon/terms.ts';
import type { Piece } from '../pieces/piece.ts';
import type { Named } from '../reading.ts';

function stemsOf(text: string): string {
  return ` ${(fold(text).match(/[a-z\d]+/g) ?? []).map(stemOf).join(' ')} `;
}

/** Gives the category whose whole name some pieces hold. The longest name wins. */
export function finderOf<Category extends Named>(
  categories: readonly Category[],
): (pieces: Piece[]) => Category | undefined {
  const names = categories
    .map((category) => ({ category, stems: stemsOf(category.name) }))
    .filter(({ stems }) => stems.trim() !== '')
    .sort((a, b) => b.stems.length - a.stems.length);

  return (pieces) => {
    if (names.length === 0) return undefined;
    const said = stemsOf(pieces.map((piece) => piece.text).join(' '));
    return names.find(({ stems }) => said.includes(stems))?.category;
  };
}
