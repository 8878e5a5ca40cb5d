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
  type: null,
  categoryId: null,
  topic: null,
};

export function saysSomething({ topic, accountIds, ...values }: Details): boolean {
  return accountIds.length > 0 || Object.values(values).some((value) => value !== null);
}

/** A correction that gives no new value is unclear. */
export function correctionOf(given: Pick<Correction, 'subject'> & Partial<Correction>): Amendment {
  const { subject, details = NO_DETAILS, sign = null, description = null } = given;
  const canStandAlone = given.canStandAlone ?? false;
  if (description === null && !saysSomething(details)) {
    return { kind: 'unclear', subject, canStandAlone };
  }
  return { kind: 'correction', subject, details, sign, description, canStandAlone };
}
