import type { Sender } from '../reading.ts';
import { readAgendaQuestion, readAppointment } from './appointments.ts';
import { readBudgetRequest } from './budgets.ts';
import { REMIND, SCHEDULE } from './phrases/appointments.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import { ADVICE, ELSEWHERE, WHOLE_REMARKS } from './phrases/remarks.ts';
import { readMoneyQuestion } from './questions.ts';
import type { Request } from './request.ts';
import { has, opensWith, splitWords, trim, without, type Word } from './words.ts';

function readWholeRemark(words: Word[]): Request | null {
  const remark = WHOLE_REMARKS.find(
    ([, book]) => has(words, book) && without(words, book, COURTESIES).length === 0,
  );
  return remark ? { kind: 'remark', about: remark[0] } : null;
}

function readElsewhere(words: Word[]): Request | null {
  const screen = ELSEWHERE.find(([, book]) => has(words, book));
  return screen ? { kind: 'remark', about: screen[0] } : null;
}

/** What a message asks of the assistant, other than recording money or amending a record. */
export function readRequest(text: string, sender: Sender): Request | null {
  const all = splitWords(text);
  if (all.length === 0) return /\p{Emoji}/u.test(text) ? { kind: 'remark', about: 'thanks' } : null;
  if (has(all, ADVICE)) return { kind: 'remark', about: 'advice' };

  const words = trim(all, COURTESIES);
  const isAsked = text.includes('?') || opensWith(words, ASKING);
  const plain = readWholeRemark(all) ?? readAgendaQuestion(words, sender, isAsked);
  if (plain) return plain;
  if (has(words, REMIND) || opensWith(words, SCHEDULE)) return readAppointment(words, sender);

  return (
    readBudgetRequest(words, sender, isAsked) ??
    readMoneyQuestion(words, sender, isAsked) ??
    (isAsked ? null : readAppointment(words, sender)) ??
    readElsewhere(words)
  );
}
