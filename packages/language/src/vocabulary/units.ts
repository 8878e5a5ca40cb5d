import { list, setOf } from './list.ts';

/** What goods are sold by. A price "o quilo" or "cada" is multiplied by these. */
export const SELLING_UNITS = list(`
  kg, kgs, quilo, quilos, kilo, kilos, l, lt, lts, litro, litros, m, metros, m2, m3, un, und, unid,
  unidade, unidades, duzia, duzias, dz, cx, pct, pcts, pc, pcs, pecas, pares, sacas, sacos, arrobas,
  toneladas, diarias, noites, sessoes, metro de,
`);

/** A number before one of these measures something other than money. */
export const MEASURES = list(`
  g, gr, grama, gramas, mg, mcg, ml, cm, mm, km, kms, quilometros, gb, giga, gigas, tb, mb, mega,
  megas, w, watts, v, volts, kw, kwh, btu, btus, cv, cc, cilindradas, mah, ah, amperes, hz, pol,
  polegadas, hectares, alqueires, kcal, calorias, graus, grau, ano, anos, aninho, aninhos, mes,
  meses, semana, semanas, dias, h, hs, hr, hrs, hora, horas, min, minuto, minutos, segundos, pontos,
  pts, milhas, estrelas, vezes, pessoas, lugares, bocas, portas, fios, folhas, passos, por cento,
  porcento, robux, v - bucks, vbucks, rp, vp, gemas, diamantes, moedas, coins, seguidores, likes,
  views, fps, lancamentos, transacoes, despesas, milimetro, milimetros, centimetros, quilometro,
  de febre, de glicose, de pressao, questoes, repeticoes,
`);

export const FOREIGN_MONEY = list(
  'dolar, dolares, usd, euro, euros, eur, libras, pesos, guaranis, ienes, btc',
);

/** A number after one of these identifies something. */
export const NUMBERED_THINGS = list(`
  final, terminado em, terminacao, numero, nro, nr, agencia, ag, protocolo, codigo, cod, senha, id,
  nsu, aut, autorizacao, autenticacao, nf, nfe, ramal, ligue, ddd, br, km, aro, tamanho, tam, fator,
  fps, versao, capitulo, pagina, episodio, temporada, salmo, versiculo, nivel, fase, top, turma,
  portao de embarque, poltrona, guiche, rodada, leito, andar, rota, ultimas, primeiras, proximos,
  proximas, maiores, hino, artigo, lei, questao, exercicio, licao, assento, erro, setor, fileira,
  escala, liga, disque, disca,
`);

/** A small number after one of these is a model or a size, where a large one is a price. */
export const MODEL_NAMES = setOf(`
  iphone, ipad, galaxy, redmi, note, poco, xiaomi, playstation, ps, play, xbox, switch, windows,
  fifa, fc, gta, edge, watch, series, band, flip, charge, jordan, max, pro, formula, serie, bbb,
  covid, omega,
`);

export const MOTORBIKES = list(
  'biz, cg, fan, titan, bros, factor, xre, cb, ybr, pcx, twister, crosser',
);

/** A number after one of these is an address or a reference, unless the message has no other. */
export const ADDRESS_WORDS = setOf(`
  apto, apartamento, ap, sala, mesa, quarto, bloco, lote, casa, box, rua, avenida, av, linha,
  pedido, nota, comanda, vaga, bomba, voo, canal, camisa, contrato, posto, onibus, modelo, placa,
`);

export const SIZED_THINGS = setOf(`
  tenis, sapato, bota, botina, coturno, chuteira, sandalia, sapatilha, chinelo, calca, bermuda
`);

export const DOSES = setOf('400, 500, 600, 750, 850, 875');
export const DOSED_MEDICINES = setOf(`
  paracetamol, dipirona, ibuprofeno, amoxicilina, azitromicina, metformina, cefalexina, glifage
`);
