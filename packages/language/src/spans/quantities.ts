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

/** Numbers that their own neighbours show to be no amount in reais. */
export const QUANTITY_RULES: Rule[] = [
  // A bank's authentication code mixes letters, digits and stops.
  ignore(String.raw`autenticacao(?: (?:\S*\d\S*|\S{1,2})){1,20}`),
  ignore(String.raw`${NUMBER} (?:${anyOf(FOREIGN_MONEY)}|€)|(?:us \$|u \$|usd|eur|€|£) ${NUMBER}`),
  rule(`${FIGURE} ${anyOf(SELLING_UNITS)}( e mei[oa])?`, ([count = '', half]) => ({
    count: Number(count.replace(',', '.')) + (half ? 0.5 : 0),
  })),
  ignore(`${FIGURE} (?:${anyOf(MEASURES)}|[%°"])`),
  ignore(String.raw`(?:${anyOf(NUMBERED_THINGS)}|nao °|#)(?: [:.°-])? \d[\d./-]*${NOT_MONEY}`),
  ignore(String.raw`(?:cpf|cnpj|cep|rg|conta|tel|telefone|fone|zap|whatsapp)(?: [:.])? \d{5,}`),
  ignore(String.raw`(?<=^ )dia \d+(?= d[oae] )`),
  // An oil grade and a motorbike's engine.
  ignore(String.raw`\d+ w\d+`),
  ignore(`(?<=${anyOf(MOTORBIKES)} )(?:110|125|150|160|190|250|300)${NOT_MONEY}`),
  ignore(String.raw`ultimos \d+(?= gastos | $)|\d+(?= (?:ultimos|maiores) )`),
  ignore('(?<=loj\\S+ de )1,99'),
  ignore(`(?<=(?:botijao|bujao|gas) de )(?:13|45)${NOT_MONEY}`),
  // The start of a range: "de 10 a 20 kg".
  ignore(`${FIGURE}(?= a ${NUMBER} ${anyOf([...SELLING_UNITS, ...MEASURES])} )`),
  // A masked card and a phone number.
  ignore(
    String.raw`(?:• •|x{2,}) \d{4}|(?:0[38]00|400[34])(?: \d{3,4}){1,2}|\( \d\d \)(?= \d)|\d\d(?= 9?\d{4}-?\d{4} )`,
  ),
  // The numbers of a numbered list.
  ignore(String.raw`(?<=^ |\n )\d [.)](?= [a-z])`),
  // A score, a work shift or a blood pressure.
  ignore(String.raw`\d a \d${NOT_MONEY}|12 por 36|(?<=pressao (?:\S+ ){0,4})\d+ por \d+`),
];
