import type { Topic } from '../topic.ts';

export const otherIncome: Topic = {
  things: `
    Bolsa Família, seguro-desemprego, seguro-defeso, FGTS, saque do FGTS, saque-aniversário, PIS,
    Pasep, abono, abono salarial, BPC, auxílio, auxílio-doença, salário-maternidade,
    benefício do INSS, Pé-de-Meia, herança, prêmio, indenização, precatório, renda extra,
    Nota Fiscal Paulista, bolsa de pesquisa, bolsa do mestrado, bolsa do doutorado,

    LOAS, Garantia-Safra, Bolsa Atleta, bolsa permanência, bolsa de iniciação científica,
    bolsa Capes, bolsa CNPq, PIBIC, Pibid, pensão por morte, RPV, lucro do FGTS, multa do FGTS,
    Nota Paraná, Nota Fiscal Gaúcha, atrasados do INSS, premiação,
  `,
  places: `
    pensão, mesada, presente, aniversário, rifa, sorteio, bolão, loteria, aposta, bingo, OLX,
    Enjoei, desapego, desapeguei, usado, usada, velho, velha, antigo, antiga, encostado, encostada,

    pensão alimentícia, pensão das crianças, pensão do filho, pensão da filha, pensão dos meninos,
  `,
  hints: `
    aluguel, inquilino, inquilina, hóspede, Airbnb,
  `,
};
