/** Brazil, an area code, then eight digits that start as a mobile's do. Landlines start with 2 to 5. */
const MOBILE_WITHOUT_NINTH_DIGIT = /^(\+55\d{2})([6-9]\d{7})$/;
const BRAZILIAN = /^\+55([1-9]{2})(9\d{4}|[2-9]\d{3})(\d{4})$/;
const E164 = /^\+[1-9]\d{7,14}$/;

export function isPhoneNumber(e164: string): boolean {
  return e164.startsWith('+55') ? BRAZILIAN.test(e164) : E164.test(e164);
}

/** Older WhatsApp accounts keep the eight-digit number, so the same phone has two spellings. */
export function withNinthDigit(e164: string): string {
  return e164.replace(MOBILE_WITHOUT_NINTH_DIGIT, (_, area, line) => `${area}9${line}`);
}

/** "+55 31 98888-0001". A number from abroad is left as it is. */
export function formatPhone(e164: string): string {
  return e164.replace(BRAZILIAN, '+55 $1 $2-$3');
}
