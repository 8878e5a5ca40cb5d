import { hasCue, isCue, isLabel, isLedBy, leadIn, type Piece } from '../pieces/piece.ts';
import type { Entry, TransferKind } from '../reading.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';
import type { Story } from './claim.ts';

const DESCRIPTIONS: Record<TransferKind, string> = {
  cardBill: 'Fatura do cartão',
  toSavings: 'Dinheiro guardado',
  fromSavings: 'Resgate',
  toCash: 'Saque',
  betweenAccounts: 'Transferência',
};

/** The preposition before an account, past "conta" or "cartão": "da conta PJ". */
function isAccountLedBy(account: Piece, words: ReadonlySet<string>): boolean {
  const { previous } = account;
  const noun = OF_WORDS.has(previous?.key ?? '') ? previous?.previous : previous;
  const isNamedNoun =
    noun && (noun.key === 'conta' || noun.method === 'credit' || noun.cue === 'savings');
  if (noun?.key === 'pra minha conta') return words === TO_WORDS;
  return isLedBy(isNamedNoun ? noun : account, words);
}

/** "Paguei a fatura", "paguei o Nubank", "800 do cartão". */
function namesCardBill({ pieces }: Story): boolean {
  return pieces.some((piece) => {
    if (/^fatura( d[oe]( meu)? cartao| cartao)?$/.test(piece.key)) return true;
    const isCard = piece.method === 'credit' || piece.accountIds !== undefined;
    const isAllThatIsNamed =
      !pieces.some(isLabel) &&
      piece.key.startsWith('cartao') &&
      !isLedBy(piece, AT_WORDS) &&
      !hasCue(pieces, 'outflow', 'did') &&
      leadIn(piece)?.key !== 'com';
    if (
      isAllThatIsNamed ||
      (isCard &&
        piece.previous?.key === 'do' &&
        (piece.previous.previous?.amount ?? piece.previous.previous?.key === 'pagamento'))
    )
      return !hasCue(pieces, 'did', 'withdrew', 'redeemed');
    return (
      isCard &&
      /^(o|meu|o meu)$/.test(piece.previous?.key ?? '') &&
      isCue(piece.previous?.previous, 'paid', 'toPay')
    );
  });
}

function findKind(story: Story): TransferKind | undefined {
  const { pieces } = story;
  const buysSomething = pieces.some(
    ({ term, cue }) => cue === undefined && term?.expense && term.expense.category !== 'debts',
  );
  const savings = [...story.main.pieces, ...story.governor.pieces].find(
    (piece) => piece.cue === 'savings',
  );
  const isSpent = hasCue(pieces, 'paid', 'bought');

  if (namesCardBill(story) && !buysSomething) return 'cardBill';
  if (hasCue(pieces, 'redeemed')) return 'fromSavings';
  if (
    savings &&
    !isSpent &&
    isLedBy(savings, OF_WORDS) &&
    !isLabel(leadIn(savings)?.previous) &&
    leadIn(savings)?.key !== 'de'
  )
    return 'fromSavings';
  if (savings && !isSpent && (isLedBy(savings, AT_WORDS) || isLedBy(savings, TO_WORDS)))
    return 'toSavings';
  if (
    pieces.some(
      (piece) =>
        piece.cue === 'saved' && (!buysSomething || /^(guard|poup|separ|junt)/.test(piece.key)),
    )
  )
    return 'toSavings';
  if (buysSomething) return undefined;
  if (savings && savings.key !== 'caixinha') return 'toSavings';
  if (hasCue(pieces, 'withdrew')) return 'toCash';
  const hasDestination = pieces.some(
    (piece) => piece.accountIds && isAccountLedBy(piece, TO_WORDS),
  );
  return hasDestination && !isSpent ? 'betweenAccounts' : undefined;
}

function isSource(account: Piece, kind: TransferKind): boolean {
  if (kind === 'toCash') return true;
  if (kind === 'cardBill')
    return isAccountLedBy(account, AT_WORDS) || leadIn(account)?.key === 'com';
  return isAccountLedBy(account, OF_WORDS);
}

/** The fields of an entry that moves money between the sender's own accounts. */
export function readTransfer(
  story: Story,
): Pick<Entry, 'type' | 'transfer' | 'accountIds' | 'description' | 'categoryKey'> | null {
  const kind = findKind(story);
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
