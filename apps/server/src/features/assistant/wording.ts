import type { AccountType } from '@foiquanto/domain/accounts';
import { monthOf, monthPeriod, weekOf, type Day, type Period } from '@foiquanto/domain/calendar';
import { dateLabel, dayLabel, monthLabel } from '@foiquanto/domain/day-labels';
import { formatMoney } from '@foiquanto/domain/money';
import { fold } from '@foiquanto/domain/text';
import type { Entry } from '@foiquanto/language';

const AND = new Intl.ListFormat('pt-BR', { type: 'conjunction' });
const OR = new Intl.ListFormat('pt-BR', { type: 'disjunction' });

/** Empty parts are left out. */
export function sentences(...parts: string[]): string {
  return parts.filter(Boolean).join(' ');
}

export function paragraphs(...parts: string[]): string {
  return parts.filter(Boolean).join('\n\n');
}

export function bullets(heading: string, lines: string[]): string {
  return [heading, ...lines.map((line) => `• ${line}`)].join('\n');
}

export function listOf(items: string[]): string {
  return AND.format(items);
}

export function choiceOf(items: string[]): string {
  return OR.format(items);
}

/** "na conta Corrente", "no cartão Nubank", but never "no cartão Cartão". */
export function inAccount({ name, type }: { name: string; type: AccountType }): string {
  const [preposition, noun] = type === 'card' ? ['no', 'cartão'] : ['na', 'conta'];
  return sentences(preposition, fold(name).startsWith(fold(noun)) ? '' : noun, name);
}

/** "hoje", "nesta semana", "em dezembro" or "de 4 de janeiro a 10 de janeiro". */
export function inPeriod({ from, to }: Period, today: Day): string {
  const spans = (whole: Period): boolean => from === whole.from && to === whole.to;
  const year = from.slice(0, 4);

  if (from === to) return dayLabel(from, today);
  if (spans(weekOf(today))) return 'nesta semana';
  if (spans(monthPeriod(monthOf(from)))) return `em ${monthLabel(monthOf(from), today)}`;
  if (spans({ from: `${year}-01-01`, to: `${year}-12-31` })) return `em ${year}`;
  return `de ${dateLabel(from, today)} a ${dateLabel(to, today)}`;
}

/** What to call an entry that has not been saved. */
export function nameEntry({ description, amountCents }: Entry): string {
  if (description) return description;
  return amountCents === null ? 'o registro sem valor' : `o de ${formatMoney(amountCents)}`;
}
