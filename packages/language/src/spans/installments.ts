import { NOT_AFTER_CURRENCY, NOT_MONEY } from './shapes.ts';
import { ignore, rule, type Rule, type Span } from './span.ts';

const PART = '(?:parcelas?|prestacao|prestacoes)';
const TIMES = '(?:vezes|veze|vez|veis|vzs|vz)(?: iguais| fixas)*';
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
  // Sizes and scores: "piso 60x60", "foto 3x4".
  ignore(
    String.raw`(?<!em )(?:(\d+) x \1|(?<=(?:turno|escala|plantao|trabalho|regime|faco|no) )12 x 36|\d x \d|[3-9]0 x \d{1,2}0)${NOT_MONEY}`,
  ),
  ignore(String.raw`\d (?:x|vezes) (?:por|na|ao|no) (?:semana|dia|mes)`),
  rule(
    String.raw`(?<=(?:paguei|quitei|adiantei|recebi) (?:as )?)(\d\d?)(?= ${PART} )`,
    ([count]) => ({ count: Number(count) }),
  ),
  rule(
    `(?:x )?${COUNT} (?:suaves )?(?:${PART}|parcelinhas)(?: iguais| fixas| mensais)*`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=(?:em|de|parcel\S+|dividi\S*|cartao|credito|reais|\d) (?:, )?)${COUNT} ${TIMES}`,
    installmentsOf,
  ),
  rule(
    String.raw`${COUNT} ${TIMES}(?= (?:de )?[$\d]| sem juros | no (?:cartao|credito|carne|boleto) )`,
    installmentsOf,
  ),
  rule(String.raw`(?<=\d[.,]\d\d |\d{3} )x (\d\d?)`, installmentsOf),
  rule(`${COUNT} x(?: iguais| fixas)?`, installmentsOf),
  rule(
    String.raw`(?<=dividi (?:\S+ ){0,9}em )(\d\d?)${NOT_MONEY}(?= (?:\S+ ){0,6}(?:cartao|credito|juros|carne) )`,
    installmentsOf,
  ),
  // A bill is split among a few people, and a purchase into more months.
  rule(
    String.raw`(?<=(?:dividi (?:\S+ ){0,6}|fiz |passei )em )([5-9]|1[0-2]|18|24)${NOT_MONEY}(?! [a-z]+s )`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=(?:carne|cartao|crediario|credito|parcel\S+) (?:\S+ ){0,6})(\d\d?)(?= de (?:\$ )?\d)`,
    installmentsOf,
  ),
  rule(
    `(?<=em )${COUNT} (?:boletos|cheques|pagamentos|mensalidades|meses(?= de | sem juros | no cartao ))`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=(?:parcel(?:ei|amos|ad[oa]s?|ou)|dividid[oa]s?) (?:\S+ ){0,9}em )(\d\d?)${NOT_MONEY}(?: meses)?`,
    installmentsOf,
  ),
  rule(
    String.raw`(?<=em )(\d\d?)(?= de (?:\$ )?\d| sem juros | no (?:cartao|credito|carne) )`,
    installmentsOf,
  ),
];
