import { WEEKDAYS } from '../vocabulary/calendar.ts';
import { anyOf } from '../vocabulary/list.ts';
import { NOT_AFTER_CURRENCY, NOT_MONEY } from './shapes.ts';
import { rule, type Rule, type Span } from './span.ts';

const HOUR = String.raw`${NOT_AFTER_CURRENCY}(2[0-3]|[01]?\d|uma)`;
const HOURS_WORD = '(?:h|hs|hr|hrs|horas?)';
const MINUTES = String.raw`(?: e ([0-5]?\d|meia)${NOT_MONEY}(?: min| minutos)?)?`;
const PART_OF_DAY = ' da (manha|tarde|noite|madrugada)';
const AT = '(?:as|pras|pelas|das|ate as)';

function timeOf([hourText, minuteText, partOfDay]: string[]): Span {
  const hour = hourText === 'uma' ? 1 : Number(hourText);
  const afterNoon = hour < 12 && (partOfDay === 'tarde' || partOfDay === 'noite');
  return {
    time: {
      hour: afterNoon ? hour + 12 : hour,
      minute: minuteText === 'meia' ? 30 : Number(minuteText),
    },
  };
}

export const TIME_RULES: Rule[] = [
  rule(
    String.raw`(?:${AT} )?${HOUR}[:h]([0-5]\d)(?::\d\d)?(?: ${HOURS_WORD}| min)?(?:${PART_OF_DAY})?`,
    timeOf,
  ),
  rule(`(?:${AT} )?${HOUR}(?: ${HOURS_WORD})?${MINUTES}${PART_OF_DAY}`, timeOf),
  rule(`${AT} ${HOUR} ${HOURS_WORD}${MINUTES}`, timeOf),
  // Without its accent "às" is also an article, as in "as 2 pizzas".
  rule(`${AT} ${HOUR}${MINUTES}${NOT_MONEY}(?! (?!pras )[a-z]{3,}s )`, timeOf),
  rule(`${HOUR} (?:h|hs|hr|hrs)${MINUTES}`, timeOf),
  // After a day or a meeting, "7 e 30" is a time rather than R$ 7,30.
  rule(
    `(?<=(?:${anyOf(WEEKDAYS.keys())}|amanha|reuniao) )${HOUR} e (15|30|45)${NOT_MONEY}(?! (?:de|n[oa]) )`,
    timeOf,
  ),
  rule(`${HOUR} e (meia)`, timeOf),
  rule(`(?:ao )?meio(?: -)? dia${MINUTES}`, ([minutes = '']) => timeOf(['12', minutes])),
  rule(`(?:a )?meia(?: -)? noite${MINUTES}`, ([minutes = '']) => timeOf(['0', minutes])),
];
