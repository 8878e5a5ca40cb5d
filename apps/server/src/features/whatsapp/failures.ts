import { WhatsAppError } from './gateway.ts';

export type Failure =
  /** No answer came, or none that made sense. */
  | 'noAnswer'
  /** Meta is down or under maintenance. */
  | 'outage'
  /** Unexplained: it may pass, or it may be this very message. */
  | 'fault'
  /** We send too fast, overall or to this recipient. */
  | 'throttled'
  | 'recipientThrottled'
  | 'windowClosed'
  | 'unreachable'
  /** Token, payment or account: nothing leaves until the operator acts. */
  | 'blocked'
  /** This message will never be taken: it is malformed, withheld or lacks its template. */
  | 'rejected';

/** Meta's code decides, never the HTTP status: rate limits come as 400. */
const CODES: [Failure, number[]][] = [
  ['outage', [2, 131016, 131057, 133004]],
  ['throttled', [4, 80007, 130429]],
  ['recipientThrottled', [131056]],
  ['windowClosed', [131047]],
  ['unreachable', [131026, 131030]],
  ['blocked', [0, 3, 10, 190, 368, 130497, 131005, 131031, 131042, 131048, 133010]],
  ['rejected', [100, 130472, 131008, 131009, 131049, 131050, 131062]],
  ['rejected', [132000, 132001, 132005, 132012, 132015, 132016, 132018]],
];

export function codeOf(error: unknown): number | null {
  return error instanceof WhatsAppError ? error.code : null;
}

export function failureOf(code: number | null): Failure {
  if (code === null) return 'noAnswer';
  const isMissingPermission = code >= 200 && code <= 299;
  if (isMissingPermission) return 'blocked';
  const [failure] = CODES.find(([, codes]) => codes.includes(code)) ?? ['fault'];
  return failure;
}
