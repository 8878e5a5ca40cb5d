import { findMentions } from '../mentions.ts';
import type { Sender } from '../reading.ts';
import { LATEST } from './correction.ts';
import { readSubject } from './details.ts';
import { isFlatNo } from './manner.ts';
import { UNDO, UNDO_IF_BARE } from './phrases/amendments.ts';
import { COURTESIES, POINTERS } from './phrases/common.ts';
import type { Amendment } from './request.ts';
import { after, opensWith, textOf, trim, without, type Word } from './words.ts';

function endsClause({ text }: Word): boolean {
  return /,\s*$/.test(text);
}

/** A reason that names a purchase or an amount may be about a record other than the last. */
function isMereReason(words: Word[], sender: Sender): boolean {
  const { categoryKey, amountsCents, date } = findMentions(
    textOf(without(words, POINTERS)),
    sender,
    'past',
  );
  return categoryKey === null && amountsCents.length === 0 && date === null;
}

/** "Já tinha anotado, pode apagar". */
function closesWithUndo(words: Word[], sender: Sender): boolean {
  const lastClause = words.slice(0, -1).findLastIndex(endsClause) + 1;
  const rest = after(trim(words.slice(lastClause), COURTESIES), UNDO);
  if (!rest || without(rest, POINTERS).length > 0 || textOf(words).includes('?')) return false;
  return isMereReason(words.slice(0, lastClause), sender);
}

/** "Apaga, mandei no chat errado" comes down to "apaga". */
function withoutReason(words: Word[], sender: Sender): Word[] {
  const reasonAt = words.findIndex(endsClause) + 1;
  const reason = words.slice(reasonAt);
  return reasonAt > 0 && isMereReason(reason, sender) ? words.slice(0, reasonAt) : words;
}

/** "Desfazer", "não, apaga o uber", "esquece". */
export function readUndo(words: Word[], sender: Sender): Amendment | null {
  const order = isFlatNo(words[0]) ? trim(words.slice(1), COURTESIES) : words;
  const undone = opensWith(order, UNDO) ? after(withoutReason(order, sender), UNDO) : null;
  if (undone) return { kind: 'undo', subject: readSubject(undone, sender), canStandAlone: false };

  const isLikely = after(order, UNDO_IF_BARE)?.length === 0 || closesWithUndo(order, sender);
  return isLikely ? { kind: 'undo', subject: LATEST, canStandAlone: true } : null;
}
