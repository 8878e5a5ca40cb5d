import { phrases } from '../words.ts';

export const BALANCE = phrases(`
  saldo, saldos, quanto tenho, quanto eu tenho, quanto ainda tenho, quanto tem, quanto de dinheiro,
  quanto dinheiro, quanto devo, quanto eu devo, quanto tô devendo, tenho quanto, no vermelho, no azul
`);
export const CARD_BILL = phrases('fatura, faturas');

export const LATEST = phrases(`
  extrato, histórico, lançamentos, transações, movimentações, gastos recentes, último gasto,
  última compra, último lançamento, o que gastei, o que eu gastei, o que comprei, o que eu comprei,
  o que anotei, o que eu anotei, o que lancei, o que eu lancei, quais foram os gastos,
  quais foram meus gastos, lista meus gastos, lista os gastos, lista de gastos
`);
export const LAST = phrases('últimos, últimas');

/** Right after `LAST` it means any spend, and not the category of that name. */
export const PURCHASES = phrases('compras');

export const OVERVIEW = phrases(`
  resumo, balanço, por categoria, mais gasto, mais gastei, gasto mais, gastei mais, gastando mais,
  maiores gastos, maior gasto, maiores despesas, meu dinheiro, como tô, como eu tô, minhas finanças,
  meu mês, quanto sobrou, lucro, lucrei
`);

export const SPEND_NOUNS = phrases('gastos, despesas, total, total de gastos, total gasto, saídas');
export const SPEND_VERBS = phrases(`
  gastei, gastamos, gastou, gasto, gastando, paguei, pagamos, torrei, saiu, foi de, foi com, foi em,
  foi no, foi na, já foi, deu
`);

export const INCOME_NOUNS = phrases('receitas, entradas, ganhos, recebimentos, faturamento');
export const INCOME_VERBS = phrases(
  'recebi, recebemos, ganhei, entrou, caiu, faturei, faturou, vendi',
);

export const BUSINESS_SIDE = phrases('da empresa, na empresa, a empresa, pela empresa, no negócio');
export const PERSONAL_SIDE = phrases(
  'pessoal, gastos pessoais, despesas pessoais, contas pessoais',
);

/** Stretches of time that a question may name with no "esta": "gastos da semana". */
export const THIS_WEEK = phrases('da semana, na semana, semanal');
export const THIS_MONTH = phrases('do mês, no mês, mensal');
export const THIS_YEAR = phrases('do ano, no ano, anual');
export const WHAT_ABOUT = phrases('e, mas e');
export const SINCE = phrases('desde');
export const SO_FAR = phrases('até agora, até hoje');

/** What is left of a question once its subject is taken out. */
export const QUESTION_PADDING = phrases(`
  já, ainda, até agora, até hoje, ao todo, no total, tô, tá, tão, estão, anda, foi, foram, são, é,
  muito, demais, tudo, dinheiro, atual, geral, disponível, da conta, na conta, registros
`);
