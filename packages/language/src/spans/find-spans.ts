import { AMOUNT_RULES } from './amounts.ts';
import { DATE_RULES } from './dates.ts';
import { INSTALLMENT_LABEL_RULES, INSTALLMENT_RULES } from './installments.ts';
import { ownAccountRules, PAYMENT_RULES } from './payment.ts';
import { PERIOD_RULES } from './periods.ts';
import { QUANTITY_RULES } from './quantities.ts';
import type { Setting, Span } from './span.ts';
import { TIME_RULES } from './times.ts';

export interface SpanMatch {
  span: Span;
  /** The index of the first token after the span. */
  to: number;
}

/** The first rule to match a token keeps it, so an amount is a number that nothing else explains. */
const RULES = [
  ...INSTALLMENT_LABEL_RULES,
  ...DATE_RULES,
  ...PERIOD_RULES,
  ...TIME_RULES,
  ...INSTALLMENT_RULES,
  ...QUANTITY_RULES,
  ...PAYMENT_RULES,
  ...AMOUNT_RULES,
];

/** The spans by the index of their first token. None starts or ends inside a reserved phrase. */
export function findSpans(
  keys: string[],
  reserved: boolean[],
  setting: Setting,
): Map<number, SpanMatch> {
  const line = ` ${keys.join(' ')} `;
  const tokenAfterSpace = new Map<number, number>();
  let offset = 0;
  keys.forEach((key, index) => {
    tokenAfterSpace.set(offset, index);
    offset += key.length + 1;
  });

  const taken = [...reserved];
  const spans = new Map<number, SpanMatch>();
  for (const { pattern, read } of ownAccountRules(setting.accounts ?? [], line).concat(RULES)) {
    // `exec` rather than `matchAll`, which copies the pattern on every call.
    for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
      const from = tokenAfterSpace.get(match.index) ?? 0;
      const to = tokenAfterSpace.get(pattern.lastIndex) ?? keys.length;
      const groups = match.slice(1).map((group: string | undefined) => group ?? '');
      const span = taken.slice(from, to).includes(true) ? null : read(groups, setting);
      if (span) {
        spans.set(from, { span, to });
        taken.fill(true, from, to);
      } else {
        pattern.lastIndex = match.index + 1;
      }
    }
  }
  return spans;
}
