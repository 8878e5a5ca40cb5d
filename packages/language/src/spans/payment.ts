import { fold } from '@foiquanto/domain/text';
import type { Named } from '../reading.ts';
import { anyOf } from '../vocabulary/list.ts';
import { BANKS, GENERIC_ACCOUNT_WORDS, PAYMENT_METHODS } from '../vocabulary/payment.ts';
import { rule, type Rule } from './span.ts';

const BANK = anyOf(BANKS.keys());
const BANK_IN_NAME = new RegExp(String.raw`\b${BANK}\b`, 'g');
// An account may be called "Carteira" or "Casa", so its name counts only where an account fits.
const BEFORE_ACCOUNT =
  '(?<=^ | (?:n[oa]|d[oa]|pel[oa]|pr[oa]|via|com [oa]|pra [oa]|minha|meu|conta|cartao|credito|debito|pix) |\\d )';

function wordsOf(name: string): string[] {
  return fold(name).match(/[a-z\d]+/g) ?? [];
}

/** "Cartão Nubank" is known as "nubank", and "Conta PJ" as "pj". */
function shortName({ name }: Named): string {
  const words = wordsOf(name);
  const isTelling = (word: string): boolean => !GENERIC_ACCOUNT_WORDS.has(word);
  return words.slice(words.findIndex(isTelling), words.findLastIndex(isTelling) + 1).join(' ');
}

function isAtBank(account: Named, bank: string | undefined): boolean {
  const name = wordsOf(account.name).join(' ');
  return (
    shortName(account) === bank ||
    (name.match(BANK_IN_NAME) ?? []).some((alias) => BANKS.get(alias) === bank)
  );
}

function idsOf(accounts: readonly Named[]): { accountIds: string[] } {
  return { accountIds: accounts.map((account) => account.id) };
}

/** For the sender's accounts whose names are not simply a bank's. */
export function ownAccountRules(accounts: readonly Named[], line: string): Rule[] {
  const names = accounts
    .map(shortName)
    .filter((name) => line.includes(name) && /[a-z]/.test(name) && !BANKS.has(name));
  if (names.length === 0) return [];
  return [
    rule(`${BEFORE_ACCOUNT}(${anyOf(names)})`, ([name]) =>
      idsOf(accounts.filter((account) => shortName(account) === name)),
    ),
  ];
}

export const PAYMENT_RULES: Rule[] = [
  rule(`(${BANK})`, ([alias = ''], { accounts = [] }) =>
    idsOf(accounts.filter((account) => isAtBank(account, BANKS.get(alias)))),
  ),
  rule(
    '(?<=(?:conta|cartao|pix) )(?:da empresa|da firma|empresarial|juridica|pj)',
    (_, { accounts = [] }) => idsOf(accounts.filter((account) => account.kind === 'business')),
  ),
  // A notice opens with its bank's name, which says nothing of the purchase.
  rule(
    String.raw`(?<=^ |\[ )(?:banco|coop|cooperativa|carteira|beneficio) [a-z]+(?= [:\]-] | informa | \d\d/)`,
    () => idsOf([]),
  ),
  rule('(?<=^ cartao )[a-z]+(?= : )', () => idsOf([])),
  // "O dinheiro" is just money, in whatever form.
  rule(
    `(?!(?<= (?:o|um|meu|do|sem|de) )dinheiro )(${anyOf(PAYMENT_METHODS.keys())})`,
    ([name = '']) => ({
      method: PAYMENT_METHODS.get(name),
    }),
  ),
];
