import { addDays, type Day } from '@foiquanto/domain/calendar';
import { findMentions } from '../mentions.ts';
import type { Mentions, Sender } from '../reading.ts';
import { inWakingHours, labelOf, looseWords } from './details.ts';
import {
  AGENDA,
  EVERY,
  NOT_A_PLAN,
  PARTS_OF_DAY,
  PLANNED,
  REMIND,
  SCHEDULE,
  TITLE_EDGES,
  WHAT_IS_ON,
} from './phrases/appointments.ts';
import { MOVING_VERBS } from './phrases/common.ts';
import { THIS_WEEK } from './phrases/questions.ts';
import { periodIn } from './questions.ts';
import type { AppointmentRequest, Request } from './request.ts';
import { after, has, opensWith, splitWords, textOf, trim, without, type Word } from './words.ts';

const SOON = /\b(?:daqui(?: a)?|em) (\d{1,3}|meia|uma|duas) ?(?:(h|horas?)|min|minutos?)\b/i;
const SPELLED_COUNTS = new Map(Object.entries({ meia: 0.5, uma: 1, duas: 2 }));

function partOfDayIn(words: Word[]): Mentions['time'] {
  const part = PARTS_OF_DAY.find(({ names }) => has(words, names));
  return part ? { hour: part.hour, minute: 0 } : null;
}

/** Verbs in -ei and -ou tell of what is done: "paguei", "chegou". */
function tellsOfThePast(words: Word[]): boolean {
  return has(words, NOT_A_PLAN) || words.some(({ key }) => /^(?!volei$).{3,}(?:ei|ou)$/.test(key));
}

function isPlan(words: Word[], { date, time, amountsCents }: Mentions, today: Day): boolean {
  if (tellsOfThePast(words)) return false;
  if (date !== null && time !== null) return true;
  const isAhead = time !== null || (date !== null && date > today);
  return isAhead && amountsCents.length === 0 && has(words, PLANNED);
}

function whatIsAskedFor(words: Word[]): Word[] | null {
  if (has(words, REMIND)) return without(words, REMIND);
  const rest = after(words, SCHEDULE);
  // "Marca aí que eu paguei a luz" asks for a record.
  return rest && !has(rest, MOVING_VERBS) ? rest : null;
}

function titleOf(text: string): string {
  return labelOf(trim(splitWords(text), TITLE_EDGES));
}

/** "Tirar o bolo daqui a 40 minutos". */
function readSoon(words: Word[]): AppointmentRequest | null {
  const text = textOf(words);
  const [phrase, count = '', hours] = SOON.exec(text) ?? [];
  if (phrase === undefined) return null;
  const inMinutes = (SPELLED_COUNTS.get(count.toLowerCase()) ?? Number(count)) * (hours ? 60 : 1);
  const title = titleOf(text.replace(phrase, '')) || 'Lembrete';
  return { kind: 'appointment', title, date: null, time: null, inMinutes };
}

/** "Vence dia 25, me avisa 2 dias antes" becomes "Vence em 2 dias", on the 23rd. */
function withNotice(request: AppointmentRequest): AppointmentRequest {
  const [, what, days, unit] = /^(.*?),? (\d\d?) (dias?) antes$/.exec(request.title) ?? [];
  if (request.date === null || days === undefined) return request;
  return {
    ...request,
    title: `${what} em ${days} ${unit}`,
    date: addDays(request.date, -Number(days)),
  };
}

/** "Me lembra de pagar o IPVA dia 20", "dentista sexta às 15h". */
export function readAppointment(words: Word[], sender: Sender): AppointmentRequest | null {
  const asked = whatIsAskedFor(words);
  const soon = asked && readSoon(asked);
  if (soon) return soon;

  const mentions = findMentions(textOf(without(asked ?? words, EVERY)), sender, 'future');
  const title = titleOf(mentions.undated);
  if (title === '' || (!asked && !isPlan(words, mentions, sender.today))) return null;

  // "Semana que vem" means its first day.
  const { period } = mentions;
  const date = mentions.date ?? (period && period.from > sender.today ? period.from : null);
  const time = inWakingHours(mentions.time, words) ?? partOfDayIn(words);
  return withNotice({ kind: 'appointment', title, date, time, repeats: has(words, EVERY) });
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
