import { anyOf } from '../vocabulary/list.ts';
import { FOREIGN_MONEY, MEASURES, NUMBERED_THINGS, SELLING_UNITS } from '../vocabulary/units.ts';
import { NOT_AFTER_CURRENCY, NOT_MONEY, NUMBER } from './shapes.ts';
import { ignore, rule, type Rule } from './span.ts';

const FIGURE = `${NOT_AFTER_CURRENCY}(${NUMBER})`;

/** Numbers that their own neighbours show to be no amount in reais. */
export const QUANTITY_RULES: Rule[] = [
  rule(
    String.raw`${NUMBER} (?:${anyOf(FOREIGN_MONEY)}|€)|(?:us \$|u \$|usd|eur|€|£) ${NUMBER}`,
    () => ({ foreign: true }),
  ),
  rule(`${FIGURE} ${anyOf(SELLING_UNITS)}( e mei[oa])?`, ([count = '', half]) => ({
    count: Number(count.replace(',', '.')) + (half ? 0.5 : 0),
  })),
  ignore(`${FIGURE} (?:${anyOf(MEASURES)}|[%°"])`),
  ignore(String.raw`(?:${anyOf(NUMBERED_THINGS)}|nao °|#)(?: [:.°])? \d[\d./-]*${NOT_MONEY}`),
  // The numbers of a numbered list.
  ignore(String.raw`(?<=^ |\n )\d [.)](?= [a-z])`),
  // A score, or a blood pressure.
  ignore(String.raw`\d a \d${NOT_MONEY}|(?<=pressao (?:\S+ ){0,4})\d+ por \d+`),
];
