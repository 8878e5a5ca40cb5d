import { phrases } from '../words.ts';

export const BUDGET = phrases(`
  limite, limites, orçamento, orçamentos, teto, limitar, limita, gastar no máximo, gastar até,
  gastar só, meta de gasto, meta de gastos, não quero gastar mais de, não quero gastar mais que,
  não quero passar de
`);

/** A card's limit and a tradesman's quote go by the same words. */
export const NOT_A_BUDGET = phrases(`
  cartão, cheque especial, alerta, pedi, fiz, fez, passou, mandou, deu, ficou, recebi, cobrou, veio
`);

/** "Orçamento do pedreiro" is a quote, unless what follows is a category's own name. */
export const MAYBE_A_QUOTE = phrases('orçamento do, orçamento da, um orçamento de');

export const BUDGET_LEFT = phrases(`
  posso gastar, podemos gastar, dá pra gastar, tenho pra gastar, ainda tenho pra, ainda tenho de,
  quanto resta, quanto sobra, quanto ainda resta, quanto ainda sobra, estourei
`);

export const BUDGET_PADDING = phrases(`
  cria, criar, crie, define, definir, defina, coloca, colocar, põe, bota, muda, mudar, altera,
  aumenta, aumentar, diminui, baixa, novo, meu, meus, mensal, por mês, ao mês, no mês, gasto,
  gastos, ainda, tá, estão
`);
