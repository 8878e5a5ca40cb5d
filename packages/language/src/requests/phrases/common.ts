import { phrases } from '../words.ts';

/** Said before or after anything, without changing it. */
export const COURTESIES = phrases(`
  oi, olá, oie, opa, ops, ei, ah, ih, eita, putz, hum, olha, então, aí, e aí, bom dia, boa tarde,
  boa noite, tudo bem, por favor, favor, por gentileza, pf, pra mim, valeu, obrigado, desculpa,
  foi mal, kk, viu, tá bom, ok, beleza, pode, você pode, consegue, dá pra, tem como, quero,
  eu quero, queria, gostaria de, preciso
`);

/** Exclamations and ways of addressing someone, one word each. */
export const INTERJECTIONS = phrases(`
  bah, tchê, oxe, oxente, vixe, vish, ixi, xi, uai, ué, sô, aff, affe, poxa, pô, puts, égua, caramba, nossa,
  visse, né, hein, rsrs, haha, hehe, perdão, desculpe, peraí, pera, calma, mano, cara, véi, moça, moço,
  amiga, miga, amigo, rapaz, querido, querida, chefe, parceiro, parça
`);

/** Words that stand for the record being spoken of. */
export const POINTERS = phrases(`
  esse, essa, este, isso, isto, esses, essas, aquele, aquela, ele, ela, nesse, nessa, neste, nisso,
  nele, nela, desse, dessa, deste, disso, dele, dela, aí, aqui, anterior, de cima, tudo, todos,
  todas, os dois, as duas, ambos, gasto, gastos, lançamento, lançamentos, registro, registros,
  transação, anotação, item, mensagem, que mandei, que eu mandei, que anotei, que você anotou,
  que acabei de mandar, que eu acabei de mandar,
  despesa, essa compra, última compra, duplicado, repetido, que tá duplicado, que tá repetido
`);

/** Words that hold a phrase together and name nothing. */
export const GLUE = phrases(`
  o, a, os, as, um, uma, uns, umas, de, do, da, dos, das, em, no, na, nos, nas, pra, pro, por, pelo,
  pela, via, com, e, que, eu, meu, minha, meus, minhas, mesmo, só, conta, categoria, dia, reais,
  total, foi, era, é, acho, mas, aliás, parcelei, parcelado, parcelada, dividi, sem juros, passei,
  usei, saiu, debitou, também, esqueci de dizer, esqueci de falar, de manhã, à tarde, de tarde,
  à noite, de noite, certinho, exatamente, exatos, apenas, somente
`);

/** A message that opens with one of these is a question even with no question mark. */
export const ASKING = phrases(`
  quanto, quantos, quanta, quantas, qual, quais, como, o que, oq, oque, com o que, com que, em que,
  no que, onde, cadê, quando, que horas, e quanto, e qual, mostra, mostre, mostrar, me mostra,
  me mostre, me diz, me diga, me fala, me passa, me manda, me dá, ver, saber, lista, listar, liste,
  consultar, gastei quanto, já gastei quanto, recebi quanto, tenho quanto
`);

const PAYING = 'paguei, pagamos, gastei, gastamos, comprei, mandei, enviei, eu que paguei';
const RECEIVING = `
  recebi, recebemos, ganhei, vendi, entrou, caiu, me pagou, me pagaram, me mandou, me mandaram,
  me transferiu, me transferiram, me enviou, me devolveu
`;

export const MOVING_VERBS = phrases(`${PAYING}, ${RECEIVING}`);
export const SAYS_EXPENSE = phrases(`${PAYING}, pago, despesa, saída, um gasto`);
export const SAYS_INCOME = phrases(`${RECEIVING}, receita, uma entrada, recebido, recebimento`);

export const IN_ONE_PAYMENT = phrases('à vista, sem parcelar, sem parcelas');
