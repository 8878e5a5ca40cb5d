import { headingsOf } from './list.ts';

/** The description for a message whose verb alone says what the money was for. */
export const NOUN_OF_VERB = headingsOf({
  Almoço: 'almocei, almocamos, almocar',
  Jantar: 'jantei, jantamos',
  Lanche: 'lanchei, lanchamos, merendei',
  Combustível: 'abasteci, abastecemos, abastecer, enchi o tanque, completei o tanque',
  Estacionamento: 'estacionei',
  Doação: 'doei, doamos',
  Anúncio: 'impulsionei',
  Aposta: 'apostei',
  Venda: 'vendi, vendemos',
  Faturamento: 'faturei, faturamos, faturou, apurei',
  Rendimento: 'rendeu, renderam',
  Estorno: 'estornou, estornaram, estornado, estornada, foi estornado, foi estornada',
  Reembolso: 'reembolsou, reembolsaram, fui reembolsado, fui reembolsada, ressarciu',
  Devolução: 'devolveu, devolveram, devolvido, foi devolvido',
});
