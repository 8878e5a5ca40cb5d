import type { NewAccount } from '@foiquanto/contracts/accounts';
import type { AccountType } from '@foiquanto/domain/accounts';
import type { Entry, Transfer } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import { listAccounts, type HeldAccount } from '../../accounts/accounts.ts';
import type { UserRow } from '../../users/tables.ts';

/** Where money could have come from or gone to. */
export interface End {
  /** The likeliest first. More than one calls for a question. */
  candidates: HeldAccount[];
  /** The account to create when there is no candidate. */
  missing?: NewAccount;
}

export interface Placement {
  entry: Entry;
  from: End;
  /** Only a transfer has a destination. */
  to: End | null;
}

type Payment = Pick<Entry, 'type' | 'method' | 'installments' | 'accountIds'>;

const NEW_CARD: NewAccount = { name: 'Cartão', type: 'card' };
const NEW_SAVINGS: NewAccount = { name: 'Poupança', type: 'savings' };
const NEW_WALLET: NewAccount = { name: 'Carteira', type: 'cash' };

const NOT_CARDS: AccountType[] = ['checking', 'savings', 'investment', 'cash'];

/** The defaults come first, so the first of any selection is the best guess. */
export function usableAccounts(ctx: Context, user: UserRow): HeldAccount[] {
  return listAccounts(ctx, user)
    .filter((account) => !account.locked)
    .sort((one, other) => Number(other.isDefault) - Number(one.isDefault));
}

function ofType(accounts: HeldAccount[], ...types: AccountType[]): HeldAccount[] {
  return accounts.filter((account) => types.includes(account.type));
}

function named(accounts: HeldAccount[], ids: string[]): HeldAccount[] {
  return accounts.filter((account) => ids.includes(account.id));
}

function firstFilled(...choices: HeldAccount[][]): HeldAccount[] {
  return choices.find((accounts) => accounts.length > 0) ?? [];
}

function best(...choices: HeldAccount[][]): End {
  return { candidates: firstFilled(...choices).slice(0, 1) };
}

function isOnCredit({ method, installments }: Payment): boolean {
  return method === 'credit' || (method === null && installments > 1);
}

/** The account of an expense or income. */
export function placePayment(payment: Payment, accounts: HeldAccount[]): End {
  const mentioned = named(accounts, payment.accountIds);
  if (isOnCredit(payment)) {
    const card = best(ofType(mentioned, 'card'), mentioned, ofType(accounts, 'card'));
    // Without a card of its own, the purchase and its bill would both count as spend.
    if (payment.type === 'expense') return { ...card, missing: NEW_CARD };
    if (card.candidates.length > 0) return card;
  }
  const wallets = payment.method === 'cash' ? ofType(accounts, 'cash') : [];
  return best(
    ofType(mentioned, ...NOT_CARDS),
    mentioned,
    wallets,
    ofType(accounts, ...NOT_CARDS),
    accounts,
  );
}

/** The everyday account that faces a card, a wallet or savings in a transfer. */
function facing(far: End, accounts: HeldAccount[], ids: string[]): End {
  const others = ofType(accounts, ...NOT_CARDS).filter((one) => !far.candidates.includes(one));
  return best(named(others, ids), others);
}

function savingsEnd(accounts: HeldAccount[], ids: string[]): End {
  const savings = ofType(accounts, 'savings', 'investment');
  return { candidates: firstFilled(named(savings, ids), savings), missing: NEW_SAVINGS };
}

function betweenAccounts(accounts: HeldAccount[], fromIds: string[], toIds: string[]): [End, End] {
  const held = ofType(accounts, ...NOT_CARDS);
  const [destination] = firstFilled(named(held, toIds), named(accounts, toIds));
  const sources = held.filter((account) => account !== destination);
  const usual = sources.filter((account) => account.isDefault);
  const from = firstFilled(named(sources, fromIds).slice(0, 1), usual, sources);
  const to = destination ? [destination] : held.filter((account) => account !== from[0]);
  return [{ candidates: from }, { candidates: to }];
}

function transferEnds(entry: Entry, transfer: Transfer, accounts: HeldAccount[]): [End, End] {
  const { accountIds: fromIds } = entry;
  const { toAccountIds: toIds } = transfer;
  const into = (far: End): [End, End] => [facing(far, accounts, fromIds), far];

  switch (transfer.kind) {
    case 'cardBill': {
      const cards = ofType(accounts, 'card');
      return into({ candidates: firstFilled(named(cards, toIds), cards) });
    }
    case 'toSavings':
      return into(savingsEnd(accounts, toIds));
    case 'toCash': {
      const wallets = ofType(accounts, 'cash');
      return into({ ...best(named(wallets, toIds), wallets), missing: NEW_WALLET });
    }
    case 'fromSavings': {
      const savings = savingsEnd(accounts, fromIds);
      return [savings, facing(savings, accounts, toIds)];
    }
    case 'betweenAccounts':
      return betweenAccounts(accounts, fromIds, toIds);
  }
}

export function place(entry: Entry, accounts: HeldAccount[]): Placement {
  if (entry.transfer === null) return { entry, from: placePayment(entry, accounts), to: null };

  // With no card here its purchases were never recorded, so the bill itself is the spend.
  if (entry.transfer.kind === 'cardBill' && ofType(accounts, 'card').length === 0) {
    return place({ ...entry, type: 'expense', categoryKey: 'debts', transfer: null }, accounts);
  }
  const [from, to] = transferEnds(entry, entry.transfer, accounts);
  return { entry, from, to };
}
