import { headingsOf, setOf } from './list.ts';

function valuesOf(lists: Record<string, string>): ReadonlyMap<string, number> {
  return new Map([...headingsOf(lists)].map(([word, value]) => [word, Number(value)]));
}

export const NUMBER_WORDS = valuesOf({
  0: 'zero',
  1: 'um, uma, hum',
  2: 'dois, duas',
  3: 'tres, treis',
  4: 'quatro',
  5: 'cinco, sinco',
  6: 'seis',
  7: 'sete',
  8: 'oito',
  9: 'nove',
  10: 'dez, deiz',
  11: 'onze',
  12: 'doze',
  13: 'treze',
  14: 'catorze, quatorze',
  15: 'quinze',
  16: 'dezesseis, dezeseis, desesseis',
  17: 'dezessete, dezesete, desessete',
  18: 'dezoito, desoito',
  19: 'dezenove, desenove',
  20: 'vinte, vinti',
  30: 'trinta',
  40: 'quarenta, corenta',
  50: 'cinquenta, cincoenta, sinquenta, cinqenta',
  60: 'sessenta, secenta, sesenta',
  70: 'setenta',
  80: 'oitenta',
  90: 'noventa',
  100: 'cem, cento',
  200: 'duzentos, duzentas, dusentos, duzento',
  300: 'trezentos, trezentas, tresentos, trezento',
  400: 'quatrocentos, quatrocentas, quatrocento',
  500: 'quinhentos, quinhentas, quinhento',
  600: 'seiscentos, seiscentas, seicentos, seissentos',
  700: 'setecentos, setecentas',
  800: 'oitocentos, oitocentas',
  900: 'novecentos, novecentas',
});

export const SCALE_WORDS = valuesOf({
  1000: 'mil, k, barao, baroes',
  1000000: 'milhao, milhoes, mi',
});

/** Amounts with a name of their own, in reais. */
export const SLANG_AMOUNTS = valuesOf({
  2: 'doisao',
  5: 'cincao, cinquinho',
  10: 'dezao, dezinho, deizao',
  15: 'quinzao, quinzinho',
  20: 'vintao, vintinho, vintinha',
  30: 'trintao, trintinha',
  40: 'quarentao, quarentinha',
  50: 'cinquentao, cinquentinha',
  60: 'sessentao, sessentinha',
  70: 'setentao, setentinha',
  80: 'oitentao, oitentinha',
  90: 'noventao, noventinha',
  100: 'cenzao, cemzao, cenzinho, cemzinho',
  200: 'duzentao, duzentinho, duzentinhos',
  300: 'trezentao, trezentinho, trezentinhos',
  400: 'quatrocentao, quatrocentinho',
  500: 'quinhentao, quinhentinho, quinhentinhos',
  600: 'seiscentao',
  700: 'setecentao',
  800: 'oitocentao',
  900: 'novecentao',
  1000: 'milao, milzao, milzinho',
});

export const MONEY_WORDS = setOf(`
  reais, real, realzinho, conto, contos, pila, pilas, pau, paus, mango, mangos, prata, pratas,
  pilinha, pilinhas, continho, continhos, dinheiros, merreis, mirreis, reis, golpes, cruzeiros,
  lulas, bonoros, doletas, golpinhos, manguinhos, pratinhas, reaizinhos, realzinhos, realzao,
  dinheirinhos, bufunfas, cruzados, tao, zao,
`);
