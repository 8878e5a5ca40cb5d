import type { CategoryType } from '@foiquanto/domain/categories';
import type { Story } from '../claims/claim.ts';
import {
  hasCue,
  is,
  isCue,
  isIn,
  isLabel,
  isLedBy,
  isRunOn,
  leadIn,
  type Piece,
} from '../pieces/piece.ts';
import { isIncomeByItself } from '../pieces/signs.ts';
import { AT_WORDS, OF_WORDS, TO_WORDS } from '../vocabulary/grammar.ts';

export type Direction = CategoryType | 'unclear';

/** "Salário da diarista" is paid by the sender, unlike "bico de pedreiro". */
function isEmployee({ term, previous }: Piece): boolean {
  const { rank, category } = term?.expense ?? {};
  return (
    rank === 'place' &&
    (category === 'housing' || category === 'businessCosts') &&
    !is(previous, 'de', 'como')
  );
}

/** "Gelo pras vendas", "isopor das vendas". */
function onlyDescribes(piece: Piece): boolean {
  const described = isLedBy(piece, OF_WORDS) ? leadIn(piece)?.previous?.term : undefined;
  return isLedBy(piece, TO_WORDS) || (described !== undefined && !described.income);
}

/** "Salário", "Pix recebido", "cliente Ana", "compra". */
function byNoun(pieces: Piece[]): Direction | undefined {
  if (pieces.some((piece) => piece.cue === 'inflow' && !isLedBy(piece, AT_WORDS))) return 'income';
  if (pieces.some((piece) => isIncomeByItself(piece) && !onlyDescribes(piece))) {
    return pieces.some(isEmployee) ? 'expense' : 'income';
  }
  if (hasCue(pieces, 'savings') && pieces.some((piece) => is(piece, 'juros'))) return 'income';
  const first = pieces.find(isLabel);
  if (
    first?.cue === 'payer' &&
    !isLedBy(first, TO_WORDS) &&
    !isLedBy(first, AT_WORDS) &&
    !hasCue(pieces, 'toPay')
  ) {
    return 'income';
  }
  return hasCue(pieces, 'outflow', 'settled') ? 'expense' : undefined;
}

/** "+500 do Beto", but not "cinema 52 + pipoca 17". */
function byPlusSign({ main: { amount }, pieces }: Story): Direction | undefined {
  if (!amount || !is(amount.previous, '+') || !isRunOn(amount)) return undefined;
  return !pieces[0]?.previous || is(amount.previous?.previous, '\n') ? 'income' : undefined;
}

/** "Entrada de 350", "receita: 320". Elsewhere these are a ticket and a prescription. */
function byHeading({ pieces: [first], main }: Story): Direction | undefined {
  const isHeading =
    is(first, 'entrada', 'entrada de', 'receita', 'renda') &&
    !isLabel(first?.next) &&
    !isLabel(first?.next?.next) &&
    !is(first?.next, 'do', 'da', 'no', 'na', 'pro', 'pra');
  if (!isHeading) return undefined;
  // "Entrada de 500 na moto" is a down payment.
  const isForPurchase = main.pieces.some(
    ({ term }) => term?.expense && !term.income && term !== first?.term,
  );
  return isForPurchase && !is(first, 'receita') ? undefined : 'income';
}

/** "Caiu a bolsa, 700", but not "o celular caiu, 300". */
function byArrival({ main, clauses }: Story): Direction | undefined {
  const before = clauses[clauses.indexOf(main) - 1];
  if (before?.verb?.cue !== 'arrived' || before.amount) return undefined;
  return before.verb.previous?.term?.expense?.category === 'shopping' ? undefined : 'income';
}

/** A lone "50" or "foi 50", or "pagamento 3200", which is also what wages are called. */
function saysNothing({ pieces }: Story): boolean {
  const isEmpty = (piece: Piece): boolean =>
    piece.amount !== undefined ||
    is(piece, 'pagamento', 'foi', '.', ',', '!', ':', '\n') ||
    isCue(piece, 'not', 'correction', 'note', 'and');
  return !pieces[0]?.previous && pieces.every(isEmpty);
}

/** "Pix pro João" and "Pix do João" say who paid whom, and "Pix 80 João" does not. */
function byPix({ pieces }: Story): Direction | undefined {
  const pix = pieces.find((piece) => piece.method === 'pix');
  if (!pix) return undefined;
  const isHowItWasPaid = isLedBy(pix, AT_WORDS) || is(pix.previous, 'por');
  if (isHowItWasPaid || pieces.some((piece) => piece.term?.expense ?? isIn(piece, TO_WORDS))) {
    return 'expense';
  }
  return pieces.some((piece) => isLabel(piece) && isLedBy(piece, OF_WORDS)) ? 'income' : 'unclear';
}

/** "Plantão 1400" and "vale 800" name only what people are paid. */
function byWages({ pieces }: Story): Direction | undefined {
  const terms = pieces.flatMap((piece) => piece.term ?? []);
  return terms.length > 0 &&
    terms.every(({ expense, income }) => !expense && income?.category === 'salary')
    ? 'income'
    : undefined;
}

/** For a story whose verbs do not say which way the money went. Most such stories are expenses. */
export function directionByNouns(story: Story): Direction {
  if (saysNothing(story)) return 'unclear';
  const { main, governor, pieces } = story;
  if (isCue(governor.verb, 'did', 'cost', 'managed')) {
    return (
      byNoun(main.pieces.some((piece) => piece.term?.expense) ? main.pieces : pieces) ?? 'expense'
    );
  }
  return (
    byPlusSign(story) ??
    byHeading(story) ??
    byArrival(story) ??
    byNoun(main.pieces) ??
    byNoun(pieces) ??
    byPix(story) ??
    byWages(story) ??
    'expense'
  );
}
