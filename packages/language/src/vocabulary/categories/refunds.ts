import type { Topic } from '../topic.ts';

export const refunds: Topic = {
  things: `
    estorno, reembolso, cashback, cash back, restituição, ressarcimento, devolução,
    dinheiro de volta,

    chargeback, vale-troca,
  `,
  places: `
    estornou, estornaram, estornado, estornada, foi estornado, foi estornada, reembolsou,
    reembolsaram, fui reembolsado, fui reembolsada, ressarciu, devolveu, devolveram, devolvido,
    foi devolvido, de volta, peguei de volta,

    restituiu, restituíram,

    parte dele, parte dela, parte deles, parte delas,

    fui ressarcido, fui ressarcida, indenizou,

    Méliuz, Cuponomia, ressarciram, reembolsado, restituído, devolvida, extornou, extornaram,
    cobrança indevida, cobrança duplicada, compra cancelada,

    voltou, voltaram,
  `,
  hints: `
    devia, devendo, emprestei, emprestado, parte, metade, racha, rateio,

    devolvi, cancelado, cancelada, cancelaram, cancelou, dívida,

    seguradora, sinistro,

    contestação, contestei, cancelamento, defeito, garantia, duplicidade, caução, adiantei,
    rachamos, dividimos, rachado, divisão, Procon,
  `,
};
