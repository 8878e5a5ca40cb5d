import {
  CATEGORY_KEYS,
  FALLBACK_CATEGORY,
  SYSTEM_CATEGORIES,
  type CategoryKey,
  type CategoryType,
} from '@foiquanto/domain/categories';
import { fold } from '@foiquanto/domain/text';
import { storyOf } from './claims/stories.ts';
import type { Clause } from './clauses/clause.ts';
import { readClauses } from './clauses/read-clauses.ts';
import { categoryOf } from './entries/category.ts';
import { finderOf } from './entries/named-category.ts';
import { findSubject } from './entries/subject.ts';
import { guessMisspelt } from './pieces/misspellings.ts';
import { isLabel, isRunOn, type Piece } from './pieces/piece.ts';
import { readPieces } from './pieces/read-pieces.ts';
import type { Mentions, Sender, Tense } from './reading.ts';

const findSystemCategory = finderOf(
  CATEGORY_KEYS.map((id) => ({ id, name: SYSTEM_CATEGORIES[id].name })),
);

function findTopic(
  clauses: Clause[],
  type: CategoryType,
): { subject: Piece; category: CategoryKey } | undefined {
  const [first] = clauses;
  if (!first) return undefined;
  const story = storyOf(first, first, clauses);
  const subject = findSubject(story, type);
  return subject && { subject, category: categoryOf(story, type, subject) };
}

function withoutDates(pieces: Piece[]): string {
  return pieces
    .filter((piece) => piece.date === undefined && !piece.period && !piece.time)
    .map((piece) => (isRunOn(piece) ? piece.text : ` ${piece.text}`))
    .join('')
    .trim();
}

export function findMentions(text: string, sender: Sender, tense: Tense): Mentions {
  const pieces = readPieces(text, { ...sender, tense });
  guessMisspelt(pieces);
  const first = <Field extends keyof Piece>(field: Field): NonNullable<Piece[Field]> | null =>
    pieces.find((piece) => piece[field])?.[field] ?? null;

  // "Sexta, dia 22" is exact in its number.
  const date = pieces.find((piece) => piece.date && /\d/.test(piece.key))?.date ?? first('date');
  const named = findSystemCategory(pieces);
  const clauses = readClauses(pieces);
  const topic = findTopic(clauses, 'expense') ?? findTopic(clauses, 'income');
  // "Mercado Livre" holds a category's name and is not that category.
  const namesCategory =
    named !== undefined && (topic?.subject.key.length ?? 0) <= named.name.length;
  const keyword =
    topic?.subject.term?.spelling ??
    pieces
      .filter(isLabel)
      .map((piece) => piece.key)
      .join(' ');

  return {
    words: pieces.flatMap((piece) => piece.key.split(' ')).filter((word) => /^[a-z\d]/.test(word)),
    amountsCents: pieces.flatMap((piece) => piece.amount?.cents ?? []),
    date,
    period: first('period') ?? (date ? { from: date, to: date } : null),
    time: first('time'),
    installments: first('installments'),
    method: first('method'),
    accountIds: first('accountIds') ?? [],
    categoryKey: namesCategory ? named.id : (topic?.category ?? null),
    namesCategory,
    ownCategoryId: finderOf(sender.ownCategories ?? [])(pieces)?.id ?? null,
    keyword: fold(keyword) || null,
    undated: withoutDates(pieces),
  };
}

/** Labels hold no dates that matter, so any day serves as today. */
const NO_SENDER = { today: '2000-01-01', tense: 'past' } as const;

/** The category of a merchant's name or a bank's description, such as "PAG*IFOOD". */
export function categorize(label: string, type: CategoryType): CategoryKey {
  const clauses = readClauses(readPieces(label, NO_SENDER));
  return findTopic(clauses, type)?.category ?? FALLBACK_CATEGORY[type];
}
