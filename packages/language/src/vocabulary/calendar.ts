import { headingsOf } from './list.ts';

export const RELATIVE_DAYS = headingsOf({
  '-3': 'antes de anteontem, trasanteontem, tresantontem',
  '-2': 'anteontem, antes de ontem, ante ontem, ante - ontem, antes ontem',
  '-1': 'ontem, noite passada',
  0: 'hoje, agora, agora pouco, agora ha pouco, ha pouco, essa manha, nesta data',
  1: 'amanha',
  2: 'depois de amanha',
});

/** Sunday is 0. */
export const WEEKDAYS = headingsOf({
  0: 'domingo, dom, domingao',
  1: 'segunda, seg, segundona',
  2: 'terca, terc',
  3: 'quarta, qua',
  4: 'quinta, qui',
  5: 'sexta, sex, sextona',
  6: 'sabado, sab, sabadao',
});

export const MONTHS = headingsOf({
  1: 'janeiro, jan',
  2: 'fevereiro, fev',
  3: 'marco',
  4: 'abril, abr',
  5: 'maio',
  6: 'junho, jun',
  7: 'julho, jul',
  8: 'agosto, ago',
  9: 'setembro',
  10: 'outubro',
  11: 'novembro, nov',
  12: 'dezembro',
});

/** These are other words too, so they are months only right after a day: "28/dez". */
export const SHORT_MONTHS = headingsOf({
  marco: 'mar',
  maio: 'mai',
  setembro: 'set',
  outubro: 'out',
  dezembro: 'dez',
});

/** As day/month. */
export const HOLIDAYS = headingsOf({
  '24/12': 'na vespera de natal, na vespera do natal, vespera de natal',
  '25/12': 'no natal, no dia de natal, dia de natal',
  '31/12': 'na vespera de ano novo, na vespera do ano novo, ultimo dia do ano',
  '1/1': 'primeiro dia do ano, dia de ano novo',
});
