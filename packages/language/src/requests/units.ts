import { INTO, LINKING, NUMBERED_FIELDS, SPLIT_IN } from './phrases/amendments.ts';
import { after, has, splitWords, without, type Word } from './words.ts';

/** The field that the words speak of, when its value is a number that is not money. */
export function numberedFieldIn(words: Word[]): (typeof NUMBERED_FIELDS)[number] | undefined {
  return NUMBERED_FIELDS.find(({ names }) => has(words, names));
}

/** "Muda a data pra 11" becomes "muda pra dia 11", or else 11 would be the new amount. */
export function withUnit(words: Word[]): Word[] {
  const number = words.at(-1)?.key ?? '';
  if (!/^\d\d?$/.test(number)) return words;
  const lead = words.slice(0, -1);
  if (after(lead, SPLIT_IN)?.length === 0) return [...lead, ...splitWords(`${number}x`)];

  const field = numberedFieldIn(lead);
  if (!field || without(lead.slice(-1), field.names, INTO, LINKING).length > 0) return words;
  return [...without(lead, field.names), ...splitWords(field.value.replace('#', number))];
}
