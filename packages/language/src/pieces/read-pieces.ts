import { cueAt } from '../lexicon/cues.ts';
import { stemOf, termAt } from '../lexicon/terms.ts';
import { findSpans, type SpanMatch } from '../spans/find-spans.ts';
import type { Setting } from '../spans/span.ts';
import { normalize } from '../text/normalize.ts';
import { joinNumberWords } from '../text/number-words.ts';
import { respell } from '../text/respell.ts';
import { tokenize } from '../text/tokenize.ts';
import { settleBareNumbers } from './bare-numbers.ts';
import type { Piece } from './piece.ts';

/** Terms of several words outrank spans: "Dia das Mães" is no date and "99 Food" no amount. */
function reserveLongTerms(stems: string[]): boolean[] {
  const reserved = stems.map(() => false);
  stems.forEach((_, from) => {
    const to = termAt(stems, from)?.to ?? from;
    if (to > from + 1) reserved.fill(true, from, to);
  });
  return reserved;
}

/** The words left for phrases. A way of paying may be part of one: "fez um pix". */
function outsideSpans(words: string[], spans: Map<number, SpanMatch>): string[] {
  const free = [...words];
  for (const [from, { span, to }] of spans)
    if (!span.method && !span.accountIds) free.fill('', from, to);
  return free;
}

export function readPieces(message: string, setting: Setting): Piece[] {
  const text = normalize(message);
  const tokens = joinNumberWords(respell(tokenize(text)));
  const keys = tokens.map((token) => token.key);
  const stems = keys.map(stemOf);
  const spans = findSpans(keys, reserveLongTerms(stems), setting);
  const freeKeys = outsideSpans(keys, spans);
  const freeStems = outsideSpans(stems, spans);

  const pieces: Piece[] = [];
  let to = 0;
  tokens.forEach(({ kind, start }, from) => {
    if (from < to) return;
    const span = spans.get(from);
    const cue = cueAt(freeKeys, from);
    const term = span ? undefined : termAt(freeStems, from);
    to = Math.max(span?.to ?? 0, cue?.to ?? 0, term?.to ?? 0, from + 1);

    const previous = pieces.at(-1);
    const isPhrase = kind === 'word' || (kind === 'number' && term !== undefined);
    const isPlain = cue?.to === to && cue.meaning === 'plain';
    const piece: Piece = {
      kind: kindOf(kind === 'mark', isPhrase, span?.to === to),
      key: keys.slice(from, to).join(' '),
      text: text.slice(start, tokens[to - 1]?.end),
      start,
      cue: cue?.to === to ? cue.meaning : undefined,
      term: term?.to === to && !isPlain ? term.meaning : undefined,
      previous,
      next: undefined,
    };
    if (span?.to === to) Object.assign(piece, span.span);
    if (previous) previous.next = piece;
    pieces.push(piece);
  });

  settleBareNumbers(pieces, setting.today);
  return pieces;
}

function kindOf(isMark: boolean, isPhrase: boolean, isSpan: boolean): Piece['kind'] {
  if (isSpan) return 'span';
  if (isPhrase) return 'word';
  // A number that no rule could read is a span that stands for nothing.
  return isMark ? 'mark' : 'span';
}
