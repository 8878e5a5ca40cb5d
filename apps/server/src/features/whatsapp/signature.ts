import { createHmac, hash, timingSafeEqual } from 'node:crypto';

/** Meta signs the exact bytes that it sends, with accents escaped, so parsed JSON will not do. */
export function signatureOf(body: Buffer | string, appSecret: string): string {
  return `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
}

/** Hashing first gives both sides one length, which a constant-time comparison needs. */
export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}
