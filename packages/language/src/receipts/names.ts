import type { CategoryType } from '@foiquanto/domain/categories';
import { capitalize, fold } from '@foiquanto/domain/text';
import { QUANTITY } from './figures.ts';
import { hasWord, isPriced, type Line } from './lines.ts';

const MAX_NAME_LENGTH = 60;
const HEADER_LINES = 8;
const PARTY_LINES = 3;
const OPENING_LENGTH = 4;
const PARTICLES = new Set(['a', 'com', 'da', 'das', 'de', 'do', 'dos', 'e']);

const TAX_NUMBERS = /\bcnpj\S*|\w\w\.\w{3}\.\w{3}\/\S*|\bi\.?e\b[\d.: ]*/gi;
const LEGAL_FORM = / (ltda|eireli|epp|mei?|s[./]a)\b.*/i;
const ITEM_CODES = /^\P{L}*\s(?=\p{L})/u;
const NOT_A_MERCHANT = [
  /^\W*(cielo|rede|stone|getnet|pagbank|pagseguro|sumup|safrapay|mercado pago|infinitepay)\W*$/,
  /\bvia\W+(d[ao] )?(cliente|loja|estab)|\b(visa|mastercard|maestro|credito|debito)\b/,
  /comprov|documento|nota fiscal|cupom|danfe|extrato|bem.vindo/,
  /^\W*(rua|r\.|av|avenida|rod|rodovia|alameda|praca|travessa)\b/,
  // The asterisks that mask a card's number come out as a run of one letter.
  /([a-z*])\1\1/,
];

const PARTY_HEADINGS = {
  expense:
    /^\W*(dados d[eo] |pago |enviado )?(para|destino|destinat.rio|recebedor|favorecido|benefici.rio|quem recebeu)\b/i,
  income: /^\W*(dados d[eo] )?(de|origem|pagador|remetente|quem (pagou|enviou))\b/i,
};

/** "PADARIA PAO DE MEL LTDA" becomes "Padaria Pao de Mel". */
function tidy(printed: string): string {
  const words = printed
    .replace(LEGAL_FORM, '')
    .toLowerCase()
    .split(' ')
    .filter((word) => /[\p{L}\d&]/u.test(word))
    .map((word) => (PARTICLES.has(word) ? word : capitalize(word)));
  return capitalize(words.join(' ')).slice(0, MAX_NAME_LENGTH).trim();
}

export function itemName(label: string): string {
  return tidy(label.replace(QUANTITY, '').replace(ITEM_CODES, ''));
}

function namesInHeader(lines: Line[]): string[] {
  return lines
    .slice(0, HEADER_LINES)
    .filter((line) => !isPriced(line) && !NOT_A_MERCHANT.some((mark) => mark.test(line.folded)))
    .map((line) => tidy(line.text.replace(TAX_NUMBERS, '')))
    .filter(hasWord);
}

/** The first name at the top of a coupon or slip. Noise is what no two passes read alike. */
export function merchantOf(passes: Line[][]): string {
  const headers = passes.map(namesInHeader);
  const opening = (name: string): string => fold(name).slice(0, OPENING_LENGTH);
  const isInEveryPass = (name: string): boolean =>
    headers.every((header) => header.map(opening).includes(opening(name)));
  return headers.flat().find(isInEveryPass) ?? '';
}

function nameUnder(heading: RegExp, lines: Line[]): string {
  const start = lines.findIndex((line) => heading.test(line.text));
  if (start < 0) return '';
  const name = lines
    .slice(start, start + PARTY_LINES)
    .map((line) => line.text.replace(heading, '').replace(/^\W*nome\b:?/i, ''))
    .find(hasWord);
  return tidy(name ?? '');
}

/** The other party to a transfer: who received an expense, or who paid an income. */
export function counterpartyOf(passes: Line[][], type: CategoryType): string {
  return passes.map((lines) => nameUnder(PARTY_HEADINGS[type], lines)).find(hasWord) ?? '';
}
