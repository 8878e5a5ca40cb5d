import { NOT_AFTER_CURRENCY, NOT_MONEY } from './shapes.ts';
import { ignore, rule, type Rule } from './span.ts';

const PART = '(?:parcelas?|parcelinhas|prestacao|prestacoes)';
const EQUAL = '(?: iguais| fixas| mensais)*';
const TIMES = `(?:vezes|veze|vez|veis|vzs|vz)${EQUAL}`;
const COUNT = String.raw`${NOT_AFTER_CURRENCY}([1-9]\d{0,2})`;
const ON_CREDIT = '(?:sem juros|no (?:cartao|credito|carne|boleto))';
const PRICE = String.raw`(?:\$ )?\d`;
const A_FEW_WORDS = String.raw`(?:\S+ ){0,8}`;

function installments(source: string): Rule {
  return rule(source, ([count]) => ({ installments: Number(count) }));
}

function counted(source: string): Rule {
  return rule(source, ([count]) => ({ count: Number(count) }));
}

/** "Parcela 3/10" is one payment of an older purchase, and no date either. */
export const INSTALLMENT_LABEL_RULES: Rule[] = [
  ignore(String.raw`(?=\d)(?<=${PART} (?:\S+ ){0,3})(?<!(?:dia|em) )[1-9]\d?/[1-9]\d?`),
  ignore(String.raw`(?<=(?:parcela|prestacao) )\d\d?(?: de \d\d?${NOT_MONEY}|(?= d[oa] ))`),
];

export const INSTALLMENT_RULES: Rule[] = [
  // piso 60x60, foto 3x4, plantão 12x36, 3x por semana
  ignore(String.raw`(?<!em )(?:(\d+) x \1|\d x \d|[3-9]0 x \d{1,2}0)${NOT_MONEY}`),
  ignore('(?<=(?:turno|escala|plantao|trabalho|regime|faco|no) )12 x 36'),
  ignore(String.raw`\d (?:x|vezes) (?:por|na|ao|no) (?:semana|dia|mes)`),
  // paguei 2 parcelas; 2x pastel
  counted(String.raw`(?<=(?:paguei|quitei|adiantei|recebi) (?:as )?)(\d\d?)(?= ${PART} )`),
  counted(String.raw`(?<=^ |\n )(\d) x(?= (?!de |sem |n[oa] )[a-z])`),

  // 10 parcelas; 59,90 x 5; 10x
  installments(`(?:x )?${COUNT} (?:suaves )?${PART}${EQUAL}`),
  installments(String.raw`(?<=\d[.,]\d\d |\d{3} )x (\d\d?)`),
  installments(`${COUNT} x${EQUAL}`),
  // em 3 vezes; 3 vezes de 50; but not "liguei 3 vezes"
  installments(
    String.raw`(?<=(?:em|de|parcel\S+|dividi\S*|cartao|credito|reais|\d) (?:, )?)${COUNT} ${TIMES}`,
  ),
  installments(`${COUNT} ${TIMES}(?= (?:de )?${PRICE}| ${ON_CREDIT} )`),
  // em 6 boletos; em 10 de 150; em 12 meses sem juros
  installments(`(?<=em )${COUNT} (?:boletos|cheques|pagamentos|mensalidades)`),
  installments(String.raw`(?<=em )(\d\d?)(?: meses)?(?= de ${PRICE}| ${ON_CREDIT} )`),
  // parcelei o sofá em 10; no carnê, 10 de 139
  installments(
    String.raw`(?=\d)(?<=(?:parcel(?:ei|amos|ad[oa]s?|ou)|dividid[oa]s?) ${A_FEW_WORDS}em )(\d\d?)${NOT_MONEY}(?: meses)?`,
  ),
  installments(
    String.raw`(?=\d)(?<=(?:carne|cartao|crediario|credito|parcel\S+) ${A_FEW_WORDS})(\d\d?)(?= de ${PRICE})`,
  ),
  // dividi em 3 o micro-ondas
  installments(
    String.raw`(?<=dividi em )(\d\d?)(?= (?:o|a|um|uma) (?!conta |jantar |almoco |pizza ))`,
  ),
  // "Dividi em 3" may be among friends, unless it is on a card or in more parts than a table seats.
  installments(
    String.raw`(?=\d)(?<=dividi ${A_FEW_WORDS}em )(\d\d?)${NOT_MONEY}(?= ${A_FEW_WORDS}${ON_CREDIT} )`,
  ),
  installments(
    String.raw`(?=\d)(?<=(?:dividi ${A_FEW_WORDS}|fiz |passei )em )([5-9]|1[0-2]|18|24)${NOT_MONEY}(?! [a-z]+s )`,
  ),
];
