import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { LATEST } from './correction.ts';
import { readSubject } from './details.ts';
import { isFlatNo } from './manner.ts';
import { UNDO, UNDO_IF_BARE } from './phrases/amendments.ts';
import { COURTESIES, POINTERS } from './phrases/common.ts';
import type { Amendment } from './request.ts';
import { after, textOf, trim, without, type Word } from './words.ts';

/** "Já tinha anotado, pode apagar". A reason that names a purchase may be about that one instead. */
function closesWithUndo(words: Word[], sender: Sender): boolean {
  const lastClause = words.slice(0, -1).findLastIndex(({ text }) => text.includes(',')) + 1;
  const rest = after(trim(words.slice(lastClause), COURTESIES), UNDO);
  if (!rest || without(rest, POINTERS).length > 0 || textOf(words).includes('?')) return false;
  const reason = findMentions(textOf(words.slice(0, lastClause)), sender, 'past');
  return reason.categoryKey === null && reason.amountsCents.length === 0;
}

/** "Desfazer", "não, apaga o uber", "esquece". */
export function readUndo(words: Word[], sender: Sender): Amendment | null {
  const order = isFlatNo(words[0]) ? trim(words.slice(1), COURTESIES) : words;
  const undone = after(order, UNDO);
  if (undone) return { kind: 'undo', subject: readSubject(undone, sender), canStandAlone: false };

  const isLikely = after(order, UNDO_IF_BARE)?.length === 0 || closesWithUndo(order, sender);
  return isLikely ? { kind: 'undo', subject: LATEST, canStandAlone: true } : null;
}
