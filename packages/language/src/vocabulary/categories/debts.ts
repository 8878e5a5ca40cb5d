import type { Topic } from '../topic.ts';

export const debts: Topic = {
  things: `
    dívida, empréstimo, empréstimo pessoal, parcela do empréstimo, prestação do empréstimo,
    consignado, empréstimo consignado, crédito consignado, crédito pessoal, microcrédito, CDC,
    Pronampe, Pronaf, Crediamigo, Agroamigo, Fies, crédito estudantil, financiamento estudantil,
    penhor,

    financiamento, refinanciamento, financiamento do carro, financiamento da moto,
    financiamento da casa, financiamento do apartamento, financiamento imobiliário,
    parcela do financiamento, parcela do carro, parcela da moto, parcela do caminhão,
    parcela da casa, parcela do apartamento, parcela do apê, parcela do terreno, parcela do lote,
    prestação do carro, prestação da moto, prestação da casa, prestação do apartamento,
    prestação do terreno, Minha Casa Minha Vida, juros de obra, consórcio, consórcio do carro,
    consórcio da moto, lance do consórcio, leasing, amortização, saldo devedor, quitação,

    cheque especial, juros do cheque especial, juros do cartão, juros da fatura,
    juros do rotativo, rotativo do cartão, crédito rotativo, mínimo do cartão, mínimo da fatura,
    parcelamento da fatura, fatura do cartão, fatura atrasada, cartão atrasado, dívida do cartão,
    cheque devolvido, renegociação, parcela do acordo, acordo do banco, acordo com o banco,
    acordo do cartão, limpa nome, limpar o nome, limpar meu nome, nome sujo, Desenrola Brasil,
  `,
  places: `
    agiota, credor, credora, empresa de cobrança, escritório de cobrança,
  `,
  merchants: `
    Serasa, Serasa Limpa Nome, SPC, Acordo Certo, QuiteJá, Recovery, Crefisa, Crefaz, Creditas,
    Losango, Aymoré Financiamentos, BV Financeira, Omni Financeira, Facta, SuperSim, Ademicon,
    Embracon, Consórcio Honda, Pravaler,
  `,
  hints: `
    fatura, parcela, prestação, crediário, juros, rotativo, acordo, financeira, fiado, pendura,
    devia, devendo, quitei, quitar, amortizei, renegociei,

    emprestou, emprestado,
  `,
};
