import type { Topic } from '../topic.ts';

// An income `thing` is income by itself ("salário 3000"). A hint only sorts money known to be income.

export const salary: Topic = {
  things: `
    salário, salário líquido, ordenado, holerite, contracheque, soldo, remuneração, pró-labore, prolabore,
    adiantamento, adiantamento salarial, adiantamento quinzenal, décimo terceiro, 13º, 13º salário, 13 salário,
    hora extra, horas extras, adicional noturno, PLR, participação nos lucros, bônus, bonificação, gratificação, comissão,
    terço de férias, rescisão, aposentadoria, bolsa do estágio, bolsa-auxílio, dissídio, retroativo,
  `,
  hints: `
    pagamento, vale, quinzena, férias, décimo, empresa, firma, patrão, patroa, trabalho, emprego, estágio, plantão,
    INSS, prefeitura, folha, vale-alimentação, vale-refeição, vale-transporte, insalubridade, faz-me rir,
  `,
};

export const business: Topic = {
  things: `
    venda, faturamento, apurado, freela, freelance, frila, bico, biscate, cachê, job, lucro, caixa do dia,
    fechamento do caixa, féria do dia, movimento do dia, publi, AdSense, monetização,
  `,
  places: `
    cliente, freguês, freguesa, aluno, aluna, paciente, passageiro, passageira, contratante,
  `,
  hints: `
    faturei, faturamos, faturou, apurei, lucrei, cobrei, atendi, entreguei, rodando, rodei, vendendo, vendemos,
    serviço, trampo, projeto, encomenda, sinal, honorário, consultoria, diária, faxina, frete, carreto, corrida, entrega,
    aula particular, mão de obra, empreitada, maquininha, repasse, fiado, nota fiscal, contrato, atendimento, ensaio,
  `,
};

export const investments: Topic = {
  things: `
    rendimento, dividendo, provento, JCP, juros sobre capital, juros da poupança, juros do CDB, juros do Tesouro,
  `,
  places: `
    poupança, CDB, LCI, LCA, Tesouro, Tesouro Direto, Tesouro Selic, FII, FIIs, fundo imobiliário, fundos imobiliários, ações, renda fixa,
    investimento, aplicação, bitcoin, cripto, corretora, debênture, day trade,
  `,
  hints: 'rendeu, renderam, juros, fundo,',
};

export const refunds: Topic = {
  things: `
    estorno, reembolso, cashback, cash back, restituição, ressarcimento, devolução, dinheiro de volta,
  `,
  places: `
    estornou, estornaram, estornado, estornada, foi estornado, foi estornada, reembolsou, reembolsaram, fui reembolsado,
    fui reembolsada, ressarciu, devolveu, devolveram, devolvido, foi devolvido, de volta, peguei de volta,
  `,
  hints: 'devia, devendo, emprestei, emprestado, parte, metade, racha, rateio, voltou, voltaram,',
};

export const otherIncome: Topic = {
  things: `
    Bolsa Família, seguro-desemprego, seguro-defeso, FGTS, saque do FGTS, saque-aniversário, PIS, Pasep, abono, abono salarial, BPC,
    auxílio, auxílio-doença, salário-maternidade, benefício do INSS, Pé-de-Meia, herança, prêmio, indenização, precatório, renda extra,
    Nota Fiscal Paulista, bolsa de pesquisa, bolsa do mestrado, bolsa do doutorado,
  `,
  places: `
    pensão, mesada, presente, aniversário, rifa, sorteio, bolão, loteria, aposta, bingo, OLX, Enjoei, desapego, desapeguei,
    usado, usada, velho, velha, antigo, antiga, encostado, encostada,
  `,
};
