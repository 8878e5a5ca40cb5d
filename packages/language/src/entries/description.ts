import { LIMITS } from '@foiquanto/domain/limits';
import { capitalize, fold } from '@foiquanto/domain/text';
import type { Story } from '../claims/claim.ts';
import { is, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { ARTICLES, OF_WORDS, SMALL_WORDS } from '../vocabulary/grammar.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';

const MOST_LABELS = 4;

function isShouted(text: string): boolean {
  return text.length > 3 && text === text.toUpperCase();
}

/** The vocabulary's spelling where only accents, capitals or a typo differ: "farmacia", "IFOOD". */
function spell(piece: Piece): string {
  const { term, key, text } = piece;
  if (term && fold(text) === 'das') return 'DAS';
  if (
    term &&
    (piece.misspelt || fold(term.spelling).replaceAll('-', ' ') === key.replaceAll(' - ', ' '))
  )
    return term.spelling;
  if (!isLabel(piece)) return fold(text) === 'para' ? 'para' : key;
  if (!isShouted(text)) return text;
  return term ? text.toLowerCase() : capitalize(text.toLowerCase());
}

function isInfinitive({ term, text }: Piece): boolean {
  return !term && /^\p{Ll}+[aei]r$/u.test(text);
}

/** The label next to this one, with the small words between them, if they form one name. */
function stepFrom(label: Piece, side: 'previous' | 'next', within: Set<Piece>): Piece[] {
  const step: Piece[] = [];
  for (
    let piece = label[side];
    piece && within.has(piece) && step.length < 3;
    piece = piece[side]
  ) {
    step.push(piece);
    const isList = step.some(({ key }) => key === 'e' || key === ',');
    if (isInfinitive(piece) || (is(piece, 'conta') && side === 'next')) break;
    if (isLabel(piece)) return !isList || (piece.term && label.term) ? step : [];
    const links =
      side === 'next'
        ? isIn(piece, SMALL_WORDS) && piece.key !== 'por'
        : OF_WORDS.has(piece.key) || is(piece, 'no', 'na');
    if (!links && piece.key !== 'e' && piece.key !== ',') break;
  }
  return [];
}

function nameAround(anchor: Piece, story: Story): Piece[] {
  const within = new Set(story.pieces);
  const name = [anchor];
  for (let labels = 1; labels < MOST_LABELS; labels += 1) {
    const before = stepFrom(name[0] ?? anchor, 'previous', within);
    if (before.length > 0) name.unshift(...before.toReversed());
    else name.push(...stepFrom(name.at(-1) ?? anchor, 'next', within));
  }
  return name;
}

/** What a person would have typed in a form: "Ração do gato", not the sentence. */
export function describe(story: Story, subject: Piece | undefined): string {
  const noun = NOUN_OF_VERB.get(subject?.key ?? '');
  if (noun) return noun;

  const anchor = isLabel(subject)
    ? subject
    : [...story.main.pieces, ...story.governor.pieces].find(
        (piece) => isLabel(piece) && story.pieces.includes(piece),
      );
  if (!anchor)
    return story.pieces.some((piece) => is(piece, 'pix'))
      ? 'Pix'
      : (NOUN_OF_VERB.get(story.governor.verb?.key ?? '') ?? '');

  const name = nameAround(anchor, story)
    .filter((piece) => !(is(piece.previous, 'e', ',') && isIn(piece, ARTICLES)))
    .map(spell)
    .join(' ')
    .replaceAll(' ,', ',')
    .replaceAll('°', 'º')
    .replace(/\s+/g, ' ');
  // "iFood" and "iPhone" keep their own capitals.
  return (/^.\p{Lu}/u.test(name) ? name : capitalize(name)).slice(0, LIMITS.descriptionCharacters);
}
