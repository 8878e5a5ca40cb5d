import type { Topic } from '../topic.ts';

export const investments: Topic = {
  things: `
    rendimento, dividendo, provento, JCP, juros sobre capital, juros da poupança, juros do CDB,
    juros do Tesouro,

    venda de ações,

    cupom do Tesouro, juros semestrais, aluguel de ações, lucro com ações, lucro do day trade,
    lucro da cripto, lucro do bitcoin, rentabilidade, staking, sobras da cooperativa,
    correção da poupança,
  `,
  places: `
    poupança, CDB, LCI, LCA, Tesouro, Tesouro Direto, Tesouro Selic, FII, FIIs, fundo imobiliário,
    fundos imobiliários, ações, renda fixa, investimento, aplicação, bitcoin, cripto, corretora,
    debênture, day trade,

    CRI, CRA, RDB, ETF, BDR, Fiagro, CDI, renda variável, multimercado, bolsa de valores, B3,
    previdência privada, PGBL, VGBL, criptomoeda, Ethereum, USDT, Binance, MXRF11, HGLG11, XPML11,
    KNRI11, PETR4, VALE3, ITSA4, BBAS3, TAEE11, Itaúsa, Taesa, swing trade,
  `,
  hints: `
    rendeu, renderam, juros, fundo,

    cofrinho, Selic, valorização, trade, cotas,
  `,
};
