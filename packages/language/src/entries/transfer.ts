import type { Story } from '../claims/claim.ts';
import { piecesOf } from '../clauses/clause.ts';
import { hasCue, is, isCue, isIn, isLabel, isLedBy, leadIn, type Piece } from '../pieces/piece.ts';
import type { Entry, TransferKind } from '../reading.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import { KEEPING_VERBS } from '../vocabulary/verbs.ts';

const DESCRIPTIONS: Record<TransferKind, string> = {
  cardBill: 'Fatura do cartão',
  toSavings: 'Dinheiro guardado',
  fromSavings: 'Resgate',
  toCash: 'Saque',
  betweenAccounts: 'Transferência',
};

/** The preposition before an account, past "conta" or "cartão": "da conta PJ". */
function isAccountLedBy(account: Piece, words: ReadonlySet<string>): boolean {
  const noun = isIn(account.previous, OF_WORDS) ? account.previous?.previous : account.previous;
  if (is(noun, 'pra minha conta')) return words === TO_WORDS;
  const isItsNoun =
    noun && (noun.key === 'conta' || noun.method === 'credit' || noun.cue === 'savings');
  return isLedBy(isItsNoun ? noun : account, words);
}

function buysSomething({ pieces }: Story): boolean {
  return pieces.some(
    ({ term, cue }) => cue === undefined && term?.expense && term.expense.category !== 'debts',
  );
}

/** "Paguei o Nubank" and "800 do cartão", where "no cartão" is only how something was paid. */
function isWhatWasPaid(card: Piece, isAllThatIsNamed: boolean): boolean {
  const { previous } = card;
  if (is(previous, 'o', 'meu', 'o meu')) return isCue(previous?.previous, 'paid', 'toPay');
  if (is(previous, 'do')) {
    return previous?.previous?.amount !== undefined || is(previous?.previous, 'pagamento');
  }
  return (
    isAllThatIsNamed &&
    card.key.startsWith('cartao') &&
    !isLedBy(card, AT_WORDS) &&
    !is(previous, 'com')
  );
}

function paysCardBill(story: Story): boolean {
  // A purchase notice may go on to say how large the bill now is.
  const pieces = piecesOf(
    story.clauses.filter((clause) => clause === story.main || !clause.amount),
  );
  if (buysSomething(story)) return false;
  if (pieces.some(({ key }) => key === 'fatura' || /^fatura .*cartao$/.test(key))) return true;
  if (hasCue(pieces, 'did', 'withdrew', 'redeemed') && !hasCue(pieces, 'paid')) return false;
  const isAllThatIsNamed = !pieces.some(isLabel) && !hasCue(pieces, 'outflow');
  return pieces.some(
    (piece) =>
      (piece.method === 'credit' || piece.accountIds) && isWhatWasPaid(piece, isAllThatIsNamed),
  );
}

/** "Tirei 300 da poupança" and "pus 150 na reserva", but not "paguei a reserva do hotel". */
function bySavings(story: Story): TransferKind | undefined {
  const { main, governor, pieces } = story;
  if (hasCue(pieces, 'redeemed')) return 'fromSavings';
  const savings = [...main.pieces, ...governor.pieces].find((piece) => piece.cue === 'savings');
  if (savings && !hasCue(pieces, 'paid', 'bought')) {
    if (is(leadIn(savings), 'do', 'da', 'dos', 'das') && !isLabel(leadIn(savings)?.previous)) {
      return 'fromSavings';
    }
    if (isLedBy(savings, AT_WORDS) || isLedBy(savings, TO_WORDS)) return 'toSavings';
  }
  if (pieces.some((piece) => isIn(piece, KEEPING_VERBS))) return 'toSavings';
  // A "caixinha" that is given, not filled, is a tip.
  const isInvested =
    hasCue(pieces, 'saved') || (savings !== undefined && savings.key !== 'caixinha');
  return isInvested && !buysSomething(story) ? 'toSavings' : undefined;
}

function byAccounts(story: Story): TransferKind | undefined {
  const { pieces } = story;
  if (buysSomething(story)) return undefined;
  if (hasCue(pieces, 'withdrew')) return 'toCash';
  const hasDestination = pieces.some(
    (piece) => piece.accountIds && isAccountLedBy(piece, TO_WORDS),
  );
  return hasDestination && !hasCue(pieces, 'paid', 'bought') ? 'betweenAccounts' : undefined;
}

function isSource(account: Piece, kind: TransferKind): boolean {
  if (kind === 'toCash') return true;
  if (kind === 'cardBill') return isAccountLedBy(account, AT_WORDS) || is(leadIn(account), 'com');
  return isAccountLedBy(account, OF_WORDS);
}

type TransferFields = Pick<
  Entry,
  'type' | 'transfer' | 'accountIds' | 'description' | 'categoryKey'
>;

/** The fields of an entry that moves money between the sender's own accounts. */
export function readTransfer(story: Story): TransferFields | null {
  const kind = paysCardBill(story) ? 'cardBill' : (bySavings(story) ?? byAccounts(story));
  if (!kind) return null;
  const accounts = story.pieces.filter((piece) => piece.accountIds);
  return {
    type: 'transfer',
    transfer: {
      kind,
      toAccountIds: accounts.find((piece) => !isSource(piece, kind))?.accountIds ?? [],
    },
    accountIds: accounts.find((piece) => isSource(piece, kind))?.accountIds ?? [],
    description: DESCRIPTIONS[kind],
    // For a sender with no card, a bill is an expense.
    categoryKey: kind === 'cardBill' ? 'debts' : 'other',
  };
}
