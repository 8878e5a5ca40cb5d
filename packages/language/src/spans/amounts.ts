import { MONEY_WORD, NUMBER } from './shapes.ts';
import { rule, type Amount, type Rule, type Span } from './span.ts';

const CURRENCY = String.raw`(?:\$ (?:[:.] )?)`;
const CENTAVOS = String.raw`(\d\d?)`;
// What may follow centavos. A noun may not: "uber 20 e 15 pães" has none.
const THEN = String.raw`(?= $| [^a-z\d]| (?!\S{3,}s )| (?:${MONEY_WORD}|mais|depois) )`;

/** Reads "1.234,56", "1234.56", "1,234.56", "1.500" and "12,5". */
function parseAmount(text: string): Amount | null {
  const [, whole, decimals] =
    /^([1-9]\d{0,2}(?:[.,]\d{3})+|0?\d|[1-9]\d{1,12})(?:[.,](\d\d?))?$/.exec(text) ?? [];
  if (whole === undefined) return null;
  const cents = Number(whole.replace(/\D/g, '')) * 100 + Number((decimals ?? '').padEnd(2, '0'));
  // "1,500" is English for 1.500, or a slip for 1,50.
  const otherCents = /^\d+,\d{3}$/.test(text) ? Math.round(cents / 1000) : undefined;
  return { cents, marked: decimals?.length === 2, otherCents };
}

function marked([reais = '', centavos = '']: string[]): Span | null {
  const amount = parseAmount(reais.replaceAll(' ', '').replace(/^0+(?=\d)/, ''));
  return amount && { amount: { ...amount, cents: amount.cents + Number(centavos), marked: true } };
}

function either([one = '', other = '']: string[]): Span | null {
  const amount = parseAmount(one);
  return amount && { amount: { ...amount, otherCents: parseAmount(other)?.cents } };
}

export const AMOUNT_RULES: Rule[] = [
  // 40 ou 50, entre 40 e 50
  rule(`${CURRENCY}?(${NUMBER}) ou ${CURRENCY}?(${NUMBER})(?: ${MONEY_WORD})?`, either),
  rule(`entre ${CURRENCY}?(${NUMBER}) e ${CURRENCY}?(${NUMBER})(?: ${MONEY_WORD})?`, either),

  // Thousands set off by a space: "R$ 1 260,00", "12 000".
  rule(String.raw`${CURRENCY}(\d{1,3}(?: \d{3}){1,2}(?:,\d\d)?)`, marked),
  rule(
    String.raw`(\d{1,3} 0\d\d(?:,\d\d)?|\d \d{3},\d\d|(?<=ei |recebi |de |por )\d\d? \d{3}(?:,\d\d)?)(?: ${MONEY_WORD})?`,
    marked,
  ),

  rule(String.raw`(\d) (\d{3})(?: ${MONEY_WORD})?`, (digits) =>
    either([digits.join(''), digits[1] ?? '']),
  ),

  // 13 reais e 45 centavos, 42 vírgula 90, 35 e 90, 2 e meio
  rule(
    String.raw`${CURRENCY}?([\d.]+)(?: ${MONEY_WORD})?(?: e| com| ,)? ${CENTAVOS} centavos?`,
    marked,
  ),
  rule(
    String.raw`${CURRENCY}?([\d.]+) (?:virgula|ponto) (0 )?${CENTAVOS}(?: ${MONEY_WORD})?`,
    ([reais, zero, decimals]) => marked([`${reais},${zero}${decimals}`]),
  ),
  rule(
    String.raw`${CURRENCY}?([\d.]+)(?: ${MONEY_WORD})? (?:e|com(?! \d\d de )) (\d\d)${THEN}(?: ${MONEY_WORD})?`,
    marked,
  ),
  rule(String.raw`(\d+) (?:${MONEY_WORD} )?e meio`, ([reais = '']) => marked([reais, '50'])),
  // "Vendi mais duas, 40" or "bala 2, 40"
  rule(String.raw`(\d) , (\d\d)(?: ${MONEY_WORD}|(?= $))`, (digits) =>
    either([digits.join(','), digits[1] ?? '']),
  ),
  // A space that slipped in beside the comma: "118, 50".
  rule(String.raw`${CURRENCY}?([\d.]+) , (\d\d)(?: ${MONEY_WORD}|(?= $| [.!\n] ))`, marked),
  rule(String.raw`(?:${CURRENCY}|(?<=(?:gastei|paguei|recebi) ))([\d.]+) , (\d\d)${THEN}`, marked),
  // "Dois e quinhentos" leaves out the "mil".
  rule(String.raw`([1-9]) e ([1-9][05]0)(?: ${MONEY_WORD})?`, (digits) =>
    marked([digits.join('')]),
  ),
  rule(`${CENTAVOS} centavos?`, ([centavos = '']) => marked(['0', centavos])),

  // A few "paus" are reais to some and thousands to others.
  rule(String.raw`(\d(?:,\d)?) paus?`, ([figure = '']) => {
    const amount = parseAmount(figure);
    return (
      amount && { amount: { cents: amount.cents * 1000, marked: true, otherCents: amount.cents } }
    );
  }),
  // R$ 50, 50 reais, and last a number alone
  rule(`${CURRENCY}(?:- )?(${NUMBER})(?: ${MONEY_WORD})?`, marked),
  rule(String.raw`(${NUMBER}) (?:(?:de )?reais|${MONEY_WORD}|r|\$(?! \d))`, marked),
  rule(`(${NUMBER})`, ([figure = '']) => {
    const amount = parseAmount(figure);
    return amount && { amount };
  }),
];
