import { cueAt, cueByEnding } from '../lexicon/cues.ts';
import { isDecisive, stemOf, termAt } from '../lexicon/terms.ts';
import { findSpans, type SpanMatch } from '../spans/find-spans.ts';
import type { Setting } from '../spans/span.ts';
import { normalize } from '../text/normalize.ts';
import { joinNumberWords } from '../text/number-words.ts';
import { respell } from '../text/respell.ts';
import { tokenize, type Token } from '../text/tokenize.ts';
import { settleBareNumbers } from './bare-numbers.ts';
import type { Piece } from './piece.ts';
import { reserveTokens } from './reserve.ts';

/** The words left for phrases. A way of paying may be part of one: "fez um pix". */
function outsideSpans(words: string[], spans: Map<number, SpanMatch>): string[] {
  const free = [...words];
  for (const [from, { span, to }] of spans) {
    if (!span.method && !span.accountIds) free.fill('', from, to);
  }
  return free;
}

function kindOf({ kind }: Token, isSpan: boolean, isTerm: boolean): Piece['kind'] {
  if (isSpan) return 'span';
  // A number that no rule could read is a span that stands for nothing.
  if (kind === 'number') return isTerm ? 'word' : 'span';
  return kind;
}

/** Cuts a message into pieces, taking at each point the longest span or phrase that starts there. */
export function readPieces(message: string, setting: Setting): Piece[] {
  const text = normalize(message);
  const tokens = joinNumberWords(respell(tokenize(text)));
  const keys = tokens.map((token) => token.key);
  const stems = keys.map(stemOf);
  const spans = findSpans(keys, reserveTokens(stems), setting);
  const freeKeys = outsideSpans(keys, spans);
  const freeStems = outsideSpans(stems, spans);

  const pieces: Piece[] = [];
  let to = 0;
  tokens.forEach((token, from) => {
    if (from < to) return;
    const spanMatch = spans.get(from);
    const cueMatch = cueAt(freeKeys, from);
    const termMatch = spanMatch ? undefined : termAt(freeStems, from);
    to = Math.max(spanMatch?.to ?? 0, cueMatch?.to ?? 0, termMatch?.to ?? 0, from + 1);

    const span = spanMatch?.to === to ? spanMatch.span : undefined;
    const cue = cueMatch?.to === to ? cueMatch.meaning : undefined;
    const term = termMatch?.to === to && cue !== 'plain' ? termMatch.meaning : undefined;
    const previous = pieces.at(-1);
    // Every field is spelled out, since objects of one shape are much quicker to read.
    const piece: Piece = {
      kind: kindOf(token, span !== undefined, term !== undefined),
      key: to === from + 1 ? token.key : keys.slice(from, to).join(' '),
      text: text.slice(token.start, tokens[to - 1]?.end),
      start: token.start,
      cue: cue ?? (span || isDecisive(term) ? undefined : cueByEnding(token.key)),
      term,
      misspelt: false,
      previous,
      next: undefined,
      amount: span?.amount,
      date: span?.date,
      period: span?.period,
      time: span?.time,
      installments: span?.installments,
      count: span?.count,
      method: span?.method,
      accountIds: span?.accountIds,
    };
    if (previous) previous.next = piece;
    pieces.push(piece);
  });

  settleBareNumbers(pieces, setting.today);
  return pieces;
}
