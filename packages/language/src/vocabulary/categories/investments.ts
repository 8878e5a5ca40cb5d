import type { Topic } from '../topic.ts';

export const investments: Topic = {
  things: `
    rendimento, dividendo, provento, JCP, juros sobre capital, juros da poupança, juros do CDB, juros do Tesouro,

    venda de ações,
  `,
  places: `
    poupança, CDB, LCI, LCA, Tesouro, Tesouro Direto, Tesouro Selic, FII, FIIs, fundo imobiliário, fundos imobiliários, ações, renda fixa,
    investimento, aplicação, bitcoin, cripto, corretora, debênture, day trade,
  `,
  hints: `
    rendeu, renderam, juros, fundo,
  `,
};
