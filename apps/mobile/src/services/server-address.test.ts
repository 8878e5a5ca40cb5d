import { expect, test } from 'vitest';
import { requireHttps } from './server-address.ts';

test('an https address is taken without its last slash', () => {
  expect(requireHttps('https://foiquanto.example/')).toBe('https://foiquanto.example');
});

test.each(['http://foiquanto.example', 'foiquanto.example', '', undefined])(
  'the address %j is refused by the name of its setting',
  (address) => {
    expect(() => requireHttps(address)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
