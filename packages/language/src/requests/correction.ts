import type { Amendment, Correction, Details, Subject } from './request.ts';

export const LATEST: Subject = { words: [], amountCents: null, date: null, position: null };

export const NO_DETAILS: Details = {
  amountCents: null,
  date: null,
  comingDate: null,
  time: null,
  installments: null,
  method: null,
  accountIds: [],
  end: null,
  type: null,
  categoryId: null,
  topic: null,
};

export function namesRecord({ words, amountCents, position }: Subject): boolean {
  return words.length > 0 || amountCents !== null || position !== null;
}

export function saysSomething({ topic, end, accountIds, ...values }: Details): boolean {
  return accountIds.length > 0 || Object.values(values).some((value) => value !== null);
}

/** A correction that gives no new value is unclear. */
export function correctionOf(given: Pick<Correction, 'subject'> & Partial<Correction>): Amendment {
  const { subject, details = NO_DETAILS, amountIs = 'total', description = null } = given;
  const canStandAlone = given.canStandAlone ?? false;
  if (description === null && !saysSomething(details)) {
    return { kind: 'unclear', subject, canStandAlone };
  }
  return { kind: 'correction', subject, details, amountIs, description, canStandAlone };
}
