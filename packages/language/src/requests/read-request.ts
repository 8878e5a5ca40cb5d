import type { Sender } from '../reading.ts';
import { readAgendaQuestion, readAppointment } from './appointments.ts';
import { readBudgetRequest } from './budgets.ts';
import { withoutManner } from './manner.ts';
import { REMIND, SCHEDULE } from './phrases/appointments.ts';
import { ASKING, COURTESIES } from './phrases/common.ts';
import { ADVICE } from './phrases/remarks.ts';
import { readMoneyQuestion } from './questions.ts';
import { readElsewhere, readWholeRemark } from './remarks.ts';
import type { Request } from './request.ts';
import { readVariation } from './variations.ts';
import { has, opensWith, splitWords, trim } from './words.ts';

/**
 * What a message asks of the assistant, other than recording money or amending a record.
 * `previous` is what the message before it asked.
 */
export function readRequest(text: string, sender: Sender, previous?: Request): Request | null {
  const all = splitWords(text);
  if (all.length === 0) return /\p{Emoji}/u.test(text) ? { kind: 'remark', about: 'thanks' } : null;
  if (has(all, ADVICE)) return { kind: 'remark', about: 'advice' };

  // An appointment's title needs every word: "amigo secreto sexta às 19h".
  const words = trim(all, COURTESIES);
  const gist = withoutManner(all);
  const isAsked = text.includes('?') || opensWith(gist, ASKING);
  const plain = readWholeRemark(all) ?? readAgendaQuestion(gist, sender, isAsked);
  if (plain) return plain;
  if (has(words, REMIND) || opensWith(words, SCHEDULE)) return readAppointment(words, sender);

  return (
    readBudgetRequest(gist, sender, isAsked) ??
    readMoneyQuestion(gist, sender, isAsked) ??
    (isAsked ? null : readAppointment(words, sender)) ??
    readElsewhere(words) ??
    (previous ? readVariation(gist, sender, isAsked, previous) : null)
  );
}
