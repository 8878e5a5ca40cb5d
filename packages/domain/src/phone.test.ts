import { expect, test } from 'vitest';
import { formatPhone, isPhoneNumber, withNinthDigit } from './phone.ts';

test('a mobile number gains its ninth digit', () => {
  expect(withNinthDigit('+553188880001')).toBe('+5531988880001');
});

test.each(['+5531988880001', '+553133330001', '+351912345678'])('%s gains no digit', (e164) => {
  expect(withNinthDigit(e164)).toBe(e164);
});

test.each(['31988880001', '+55319888', '+55319888800011', '+5501988880001', '+0123456789'])(
  '%s is not a phone number',
  (text) => {
    expect(isPhoneNumber(text)).toBe(false);
  },
);

test('a Brazilian number is shown with its area code apart', () => {
  expect(formatPhone('+5531988880001')).toBe('+55 31 98888-0001');
});
