import { findMentions } from '../mentions.ts';
import type { Mentions, Sender } from '../reading.ts';
import { labelOf, looseWords } from './details.ts';
import {
  AGENDA,
  NOT_A_PLAN,
  PARTS_OF_DAY,
  REMIND,
  SCHEDULE,
  TITLE_EDGES,
  WHAT_IS_ON,
} from './phrases/appointments.ts';
import { THIS_WEEK } from './phrases/questions.ts';
import { periodIn } from './questions.ts';
import type { AppointmentRequest, Request } from './request.ts';
import { after, has, opensWith, splitWords, textOf, trim, without, type Word } from './words.ts';

function partOfDayIn(words: Word[]): Mentions['time'] {
  const part = PARTS_OF_DAY.find(({ names }) => has(words, names));
  return part ? { hour: part.hour, minute: 0 } : null;
}

/** Verbs in -ei and -ou tell of what is done: "paguei", "chegou". */
function tellsOfThePast(words: Word[]): boolean {
  return has(words, NOT_A_PLAN) || words.some(({ key }) => /^(?!volei$).{3,}(?:ei|ou)$/.test(key));
}

/** "Me lembra de pagar o IPVA dia 20". Unless it is asked for, it takes both a day and a time. */
export function readAppointment(words: Word[], sender: Sender): AppointmentRequest | null {
  const asked = has(words, REMIND) ? without(words, REMIND) : after(words, SCHEDULE);
  const { date, period, time, undated } = findMentions(textOf(asked ?? words), sender, 'future');
  if (!asked && (date === null || time === null || tellsOfThePast(words))) return null;

  const title = labelOf(trim(splitWords(undated), TITLE_EDGES));
  if (title === '') return null;
  // "Semana que vem" means its first day.
  const firstDay = period && period.from > sender.today ? period.from : null;
  return { kind: 'appointment', title, date: date ?? firstDay, time: time ?? partOfDayIn(words) };
}

/** "O que tenho amanhã?", "agenda da semana". */
export function readAgendaQuestion(
  words: Word[],
  sender: Sender,
  isAsked: boolean,
): Request | null {
  if (has(words, REMIND)) return null;
  const isHeading = (): boolean =>
    looseWords(without(words, AGENDA, THIS_WEEK), sender).length === 0;
  const asksForIt =
    opensWith(words, WHAT_IS_ON) || (has(words, AGENDA) && (isAsked || isHeading()));
  return asksForIt ? { kind: 'agenda', period: periodIn(words, sender, 'future') } : null;
}
