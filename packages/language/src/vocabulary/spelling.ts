import { headingsOf, list, setOf } from './list.ts';

/** Abbreviations and settled misspellings, under the words that they stand for. */
export const SPELLED_OUT = headingsOf({
  hoje: 'hj, hje, oje, hoji, hoej',
  ontem: 'ont, ontm, onti, onte, onten, otem, ontme, hontem, ontei',
  anteontem: 'antiontem, anteonte, antonte, antionte, anteont, antontem, anteonten',
  amanha: 'amnh, amn, amanhan',
  agora: 'agr, agorinha',
  depois: 'dps, dpois',
  semana: 'smn',
  paguei: 'pguei, pgei, pagei, paguie, pague, pagui, pgi, paguey',
  pago: 'pg, pgo, pag, pgt',
  pagamento: 'pgto, pagto, pgmt, pgmto, pagamnto, pagmento',
  pagar: 'pgr',
  pagou: 'pgou',
  gastei: 'gstei, gst, gasti, gastey, gstie, gtei',
  comprei: 'cmprei, cprei, compri, comprey',
  recebi: 'rcbi, rcb, receb, recbi, resebi, ricibi, recebir',
  vendi: 'vendir, vndi, vendii, vedi',
  caiu: 'cail, kaiu',
  transferencia: 'transf, transfer, trf',
  reais:
    'reaiz, reias, riais, reai, reau, reaus, rais, reas, reis, reals, reaes, reaal, reaix, rial, reaisinhos',
  $: 'rs, brl',
  cartao: 'cartaum, crtao, catao, cart',
  credito: 'cred, crdito, credto',
  debito: 'deb, dbito, debto',
  dinheiro: 'dinhero, dindin, din, dinh',
  pix: 'piks, pics, pixx, piquis, pixzinho',
  parcelas: 'parc, parcs',
  mensalidade: 'mens, mensalid',
  aluguel: 'alug, alugel, alugueu',
  estacionamento: 'estac, estacion',
  farmacia: 'farm, farma',
  mercado: 'merc, mcdo, mercd',
  supermercado: 'supermerc, superm',
  restaurante: 'rest, restaur',
  gasolina: 'gasol, gaso',
  combustivel: 'comb, combust',
  oleo: 'olio',
  rendimento: 'rend, rendim',
  manutencao: 'manut',
  academia: 'acad',
  conta: 'cta, cnta',
  de: 'd, di',
  que: 'q, qe, ki',
  com: 'c, cm',
  pra: 'p, para, pr, pa',
  porque: 'pq',
  nao: 'n, naum, nn',
  voce: 'vc, ce, oce',
  tambem: 'tb, tbm, tmb',
  quanto: 'qto, qnt, qnto, qt',
  quando: 'qdo, qnd, qndo',
  muito: 'mt, mto',
  mesmo: 'msm',
  beleza: 'blz',
  valeu: 'vlw',
  obrigado: 'obg, brigado, obrigada, brigada',
  favor: 'pfv, pfvr, pff',
  cada: 'cd',
  ta: 'esta, tah',
  to: 'estou, tou',
  tava: 'estava',
  meu: 'mew',
  minha: 'mnh, mha',
});

/** The words whose typos would change what is saved, so that one slip of the thumb is forgiven. */
export const FORGIVEN_WORDS = list(`
  paguei, gastei, comprei, recebi, ganhei, abasteci, transferi, parcelei, salario, anteontem, estorno,
  reembolso, pagamento, depositou, recebido
`);

/** Real words that lie one slip away from a forgiven one. */
export const LOOKALIKES = setOf(`
  peguei, apaguei, caguei, vaguei, paguem, pagues, gostei, gaste, gastem, gastes, bastei, compre, comprem, compres,
  comparei, recebe, receba, recebo, recebia, recebeu, ganhe, ganhem, banhei, abastece, transfere, transferiu,
  transferir, parcele, estorna, estornou, entorno, reembolsa, reembolsou, deposito, depositos, recebida,
  recebidos, solario, salarios, pagamentos, estornos, reembolsos
`);
