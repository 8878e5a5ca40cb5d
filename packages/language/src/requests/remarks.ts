import { NOT } from './phrases/amendments.ts';
import { COURTESIES, INTERJECTIONS, POINTERS } from './phrases/common.ts';
import { ELSEWHERE, WHOLE_REMARKS } from './phrases/remarks.ts';
import type { Request } from './request.ts';
import { has, without, type Word } from './words.ts';

/** "Ajuda", "oi, bom dia", "não, só isso". */
export function readWholeRemark(words: Word[]): Request | null {
  const remark = WHOLE_REMARKS.find(
    ([, book]) =>
      has(words, book) &&
      without(words, book, COURTESIES, INTERJECTIONS, POINTERS, NOT).length === 0,
  );
  return remark ? { kind: 'remark', about: remark[0] } : null;
}

export function readElsewhere(words: Word[]): Request | null {
  const screen = ELSEWHERE.find(([, book]) => has(words, book));
  return screen ? { kind: 'remark', about: screen[0] } : null;
}
