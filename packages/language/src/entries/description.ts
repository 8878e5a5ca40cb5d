import { LIMITS } from '@foiquanto/domain/limits';
import { capitalize, fold } from '@foiquanto/domain/text';
import type { Story } from '../claims/claim.ts';
import { is, isIn, isLabel, type Piece } from '../pieces/piece.ts';
import { ARTICLES, OF_WORDS, SMALL_WORDS } from '../vocabulary/grammar.ts';
import { NOUN_OF_VERB } from '../vocabulary/nouns-of-verbs.ts';

const MOST_LABELS = 4;

type Side = 'previous' | 'next';

/** The vocabulary's spelling where only accents, capitals or a typo differ: "farmacia", "IFOOD". */
function spell({ term, key, text, misspelt }: Piece): string {
  const plain = (words: string): string => fold(words).replace(/[ -]+/g, ' ');
  if (term && fold(text) === 'das') return 'DAS';
  if (term && (misspelt || plain(term.spelling) === plain(key))) return term.spelling;
  if (SMALL_WORDS.has(key) && fold(text) !== 'para') return key;
  const isShouted = text.length > 3 && text === text.toUpperCase();
  if (!isShouted) return text;
  return term ? text.toLowerCase() : capitalize(text.toLowerCase());
}

function joinsList(piece: Piece): boolean {
  return is(piece, 'e', ',');
}

/** A name runs on through any preposition, but back only through "de" and "no". */
function links(piece: Piece, side: Side): boolean {
  if (joinsList(piece)) return true;
  return side === 'next'
    ? isIn(piece, SMALL_WORDS) && !is(piece, 'por')
    : isIn(piece, OF_WORDS) || is(piece, 'no', 'na');
}

/** "Salão fazer escova" ends at the verb, and "fornecedor pela conta PJ" at the account. */
function endsName({ term, text, key }: Piece, side: Side): boolean {
  return (!term && /^\p{Ll}+[aei]r$/u.test(text)) || (key === 'conta' && side === 'next');
}

/** The label beside this one, with the small words between them, if they form one name. */
function stepFrom(label: Piece, side: Side, within: Set<Piece>): Piece[] {
  const step: Piece[] = [];
  let piece = label[side];
  for (; piece && links(piece, side) && step.length < 2; piece = piece[side]) step.push(piece);
  if (!piece || !within.has(piece) || !isLabel(piece) || endsName(piece, side)) return [];
  // Only known things make a list: "shampoo e sabonete".
  return step.some(joinsList) && !(piece.term && label.term) ? [] : [...step, piece];
}

function nameAround(anchor: Piece, story: Story): string {
  const within = new Set(story.pieces);
  const name = [anchor];
  for (let labels = 1; labels < MOST_LABELS; labels += 1) {
    const before = stepFrom(name[0] ?? anchor, 'previous', within);
    if (before.length > 0) name.unshift(...before.toReversed());
    else name.push(...stepFrom(name.at(-1) ?? anchor, 'next', within));
  }
  const words = name
    .filter((piece) => !(isIn(piece, ARTICLES) && is(piece.previous, 'e', ',')))
    .map(spell);
  return words.join(' ').replaceAll(' ,', ',').replaceAll('°', 'º').replace(/\s+/g, ' ');
}

/** What a person would have typed in a form: "Ração do gato", not the sentence. */
export function describe(story: Story, subject: Piece | undefined): string {
  const { main, governor, clauses, pieces } = story;
  const noun = NOUN_OF_VERB.get(subject?.key ?? '');
  if (noun) return noun;

  const near = clauses.includes(governor) ? [...main.pieces, ...governor.pieces] : main.pieces;
  const anchor = isLabel(subject) ? subject : near.find(isLabel);
  if (!anchor) {
    return pieces.some((piece) => is(piece, 'pix'))
      ? 'Pix'
      : (NOUN_OF_VERB.get(governor.verb?.key ?? '') ?? '');
  }

  const name = nameAround(anchor, story).slice(0, LIMITS.descriptionCharacters);
  // "iFood" and "iPhone" keep their own capitals.
  return /^.\p{Lu}/u.test(name) ? name : capitalize(name);
}
