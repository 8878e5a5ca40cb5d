import { phrases } from '../words.ts';

export const YES = phrases(`
  sim, s, ss, isso, isso mesmo, exato, certo, claro, ok, beleza, pode, pode ser, quero, bora, uhum,
  aham, positivo, confirmo, confirma, já, anota, anotar, cria, criar, crie, por favor, favor
`);

/** The money has not moved, so an amount beside these is no answer. */
export const NOT_YET = phrases(`
  ainda não, não paguei, nem paguei, não gastei, não comprei, não recebi, não caiu, não caíram, não foi,
  não era, não quero, não precisa, não cria, não pode, não anota, claro que não, agora não, vou,
  vai, vamos, vence, tenho que, quero pagar, se eu, mais de, menos de, já já, eu pago, só pago,
  pago amanhã, pago dia, pago depois, pago semana
`);

/** These give a direction only in answer to "você pagou ou recebeu?". */
export const WENT_OUT = phrases('saiu, gasto, pagamento, enviado, transferi, pra ele, pra ela');
export const CAME_IN = phrases(`
  entrada, pra mim, ele pagou, ela pagou, ele que pagou, ela que pagou, ele mandou, ela mandou,
  ele que mandou, ela que mandou
`);

/** Hedges and echoes of the question. */
export const PADDING = phrases(`
  acho que, acho, não sei, não lembro, sei lá, mais ou menos, por volta de, em torno de, cerca de,
  quase, talvez, foi, foram, era, deu, veio, custou, ficou, saiu, a conta, a compra, o valor,
  o total, no total, na verdade, ele pagou, ela pagou, esqueci, com a entrega, com o frete,
  com a taxa, com a gorjeta, a parcela, a prestação, a mensalidade, o boleto, tá
`);
