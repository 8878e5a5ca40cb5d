import { MONTHS } from '../vocabulary/calendar.ts';
import { anyOf } from '../vocabulary/list.ts';
import { MONEY_WORDS } from '../vocabulary/numbers.ts';

// Parts that several patterns share.
export const NUMBER = String.raw`\d[\d.,]*`;
export const MONEY_WORD = anyOf(MONEY_WORDS);
export const NOT_MONEY = `(?! ${MONEY_WORD} )`;
export const NOT_AFTER_CURRENCY = String.raw`(?<!\$ )`;
export const MONTH = anyOf(MONTHS.keys());
