import { anyOf } from '../vocabulary/list.ts';
import {
  FOREIGN_MONEY,
  MEASURES,
  MOTORBIKES,
  NUMBERED_THINGS,
  SELLING_UNITS,
} from '../vocabulary/units.ts';
import { NOT_AFTER_CURRENCY, NOT_MONEY, NUMBER } from './shapes.ts';
import { ignore, rule, type Rule } from './span.ts';

const FIGURE = `${NOT_AFTER_CURRENCY}(${NUMBER})`;

const MEASURED: Rule[] = [
  // 20 dólares, US$ 20
  ignore(String.raw`${NUMBER} (?:${anyOf(FOREIGN_MONEY)}|€)|(?:us \$|u \$|usd|eur|€|£) ${NUMBER}`),
  // de 10 a 20 kg
  ignore(`${FIGURE}(?= a ${NUMBER} ${anyOf([...SELLING_UNITS, ...MEASURES])} )`),
  // 2 quilos e meio
  rule(`${FIGURE} ${anyOf(SELLING_UNITS)}( e mei[oa])?`, ([count = '', half]) => ({
    count: Number(count.replace(',', '.')) + (half ? 0.5 : 0),
  })),
  // 50 mg, 30%, 14º
  ignore(`${FIGURE} (?:${anyOf(MEASURES)}|[%°"])`),
  // 52 de 60 questões, 4 séries de 12
  ignore(String.raw`\d+(?= de \d+ questoes )|(?<=series de )\d\d?`),
  // 3 a 1, pressão 12 por 8
  ignore(String.raw`\d a \d${NOT_MONEY}|12 por 36|(?=\d)(?<=pressao (?:\S+ ){0,4})\d+ por \d+`),
];

const IDENTIFYING: Rule[] = [
  // Autenticação 7A41.99C0
  ignore(String.raw`autenticacao(?: (?:[a-z]*\d\S*|\S{1,2})){1,20}`),
  // final 2208, nº 15; "n" has been respelled as "não" by now
  ignore(String.raw`(?:${anyOf(NUMBERED_THINGS)}|nao °|#)(?: [:.°-])? \d[\d./-]*${NOT_MONEY}`),
  ignore(String.raw`(?:cpf|cnpj|cep|rg|conta|tel|telefone|fone|zap|whatsapp)(?: [:.])? \d{5,}`),
  // •••• 7730, 0800 000 1234, (11) 90000-4455
  ignore(String.raw`(?:• •|x{2,}) \d{4}|(?:0[38]00|400[34])(?: \d{3,4}){1,2}`),
  ignore(String.raw`\( \d\d \)(?= \d)|\d\d(?= 9?\d{4}-?\d{4} )`),
  // "1. uber 20", "últimos 5 gastos", "dia 47 da obra"
  ignore(String.raw`(?<=^ |\n )\d [.)](?= [a-z])`),
  ignore(String.raw`ultimos \d+(?= gastos | $)|\d+(?= (?:ultimos|maiores) )`),
  ignore(String.raw`(?<=^ )dia \d+(?= d[oae] )`),
  // óleo 15w40, Biz 125, botijão de 13, loja de 1,99
  ignore(String.raw`\d+ w\d+`),
  ignore(`(?<=${anyOf(MOTORBIKES)} )(?:110|125|150|160|190|250|300)${NOT_MONEY}`),
  ignore(`(?<=(?:botijao|bujao|gas) de )(?:13|45)${NOT_MONEY}`),
  ignore('(?<=(?:loja|lojinha) de )1,99'),
];

/** Numbers that their own neighbours show to be no amount in reais. */
export const QUANTITY_RULES = [...MEASURED, ...IDENTIFYING];
