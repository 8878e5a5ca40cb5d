import { NOT_AFTER_CURRENCY, NOT_MONEY } from './shapes.ts';
import { ignore, rule, type Rule, type Span } from './span.ts';

const PART = '(?:parcelas?|prestacao|prestacoes)';
const COUNT = String.raw`${NOT_AFTER_CURRENCY}([1-9]\d{0,2})`;

function installmentsOf([count]: string[]): Span {
  return { installments: Number(count) };
}

/** "Parcela 3/10" is one payment of an older purchase, and no date either. */
export const INSTALLMENT_LABEL_RULES: Rule[] = [
  ignore(String.raw`(?<=${PART} (?:\S+ ){0,3})(?<!(?:dia|em) )[1-9]\d?/[1-9]\d?`),
  ignore(String.raw`(?<=(?:parcela|prestacao) )\d\d? de \d\d?${NOT_MONEY}`),
  ignore(String.raw`(?<=(?:parcela|prestacao) )\d\d?(?= d[oa] )`),
];

export const INSTALLMENT_RULES: Rule[] = [
  ignore(String.raw`\d (?:x|vezes) (?:por|na|ao|no) (?:semana|dia|mes)`),
  rule(
    String.raw`(?<=(?:paguei|quitei|adiantei|recebi) (?:as )?)(\d\d?)(?= ${PART} )`,
    ([count]) => ({ count: Number(count) }),
  ),
  rule(
    `(?:x )?${COUNT} (?:suaves )?(?:${PART}|parcelinhas|vezes|veze|vez|vzs|vz)(?: iguais| fixas| mensais)*`,
    installmentsOf,
  ),
  rule(String.raw`(?<=\d[.,]\d\d |\d{3} )x (\d\d?)`, installmentsOf),
  rule(`${COUNT} x`, installmentsOf),
  rule(
    `(?<=em )${COUNT} (?:boletos|cheques|pagamentos|mensalidades|meses(?= de | sem juros | no cartao ))`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=parcel(?:ei|amos|ad[oa]s?|ou) (?:\S+ ){0,9}em )(\d\d?)${NOT_MONEY}(?: meses)?`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=em )(\d\d?)(?= de (?:\$ )?\d| sem juros | no (?:cartao|credito|carne) )`,
    installmentsOf,
  ),
];
