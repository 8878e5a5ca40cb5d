import { setOf } from './list.ts';

export const ARTICLES = setOf('o, a, os, as, um, uma, uns, umas');
export const POSSESSIVES = setOf('meu, minha, meus, minhas, nosso, nossa, seu, sua');

export const OF_WORDS = setOf('de, do, da, dos, das, dum, duma');
export const AT_WORDS = setOf(`
  em, no, na, nos, nas, num, numa, pelo, pela, via, pelos, pelas, nuns, numas,
`);
export const TO_WORDS = setOf('pra, pro, pras, pros, ao, ate, prum, pruma');
const OTHER_PREPOSITIONS = setOf('com, por, sem, sobre, entre, desde, apos, ref, referente');

/** A preposition joined to "o" or "a". A number after one is a name: "no 99", "do 302". */
export const CONTRACTIONS = setOf('do, da, no, na, ao, pelo, pela');

export const DETERMINERS = new Set([...ARTICLES, ...POSSESSIVES]);
export const SMALL_WORDS = new Set([
  ...DETERMINERS,
  ...OF_WORDS,
  ...AT_WORDS,
  ...TO_WORDS,
  ...OTHER_PREPOSITIONS,
]);

export const HESITATIONS = setOf('ah, eh, ai, opa');
export const APOLOGIES = setOf('mentira, opa, desculpa, melhor');
export const QUESTION_TAGS = setOf('ta, ne, viu, ok, beleza, certo, hein, ta bom, visse');
export const AGAIN_WORDS = setOf('mais, depois, de novo, outro, outra, outros, outras');
export const SPLITTING_WORDS = setOf(
  'rachei, rachamos, rachado, rachada, dividi, dividimos, dividido, dividida',
);

/** An amount before one of these is only for comparison: "30 a mais que ontem". */
export const ASIDE_AFTER = setOf(`
  bruto, off, a mais que, mais caro, mais barato, incluso, inclusa, inclusos, a menos que,
  de orcamento, de aumento,
`);

/** These name a part of the purchase before, not a new one: "e 15 na volta". */
export const PART_WORDS = setOf('ida, volta, de volta, voltar, resto');

/** Everyday words that never name what was bought. */
export const PLAIN_WORDS = setOf(`
  eu, tu, ele, ela, eles, elas, voce, voces, mim, te, lhe, dele, dela, deles, delas, gente, a gente,
  isso, isto, aquilo, esse, essa, esses, essas, este, aquele, aquela, aqueles, aquelas, nesse,
  nessa, neste, nesta, nisso, desse, dessa, deste, desta, disso, daquele, daquela, naquele, naquela,
  nele, nela, outro, outra, outros, outras, algum, alguma, alguns, algumas, todo, toda, todos,
  todas, nada, algo, coisa, ninguem, alguem, aqui, ali, la, ca, ja, ainda, so, apenas, somente,
  tambem, mesmo, mesma, bem, mal, muito, muita, pouco, demais, tao, tanto, cedo, cedinho, tarde,
  noite, manha, madrugada, tardinha, noitinha, antes, logo, finalmente, enfim, novamente, de novo,
  exatamente, exatos, certinho, praticamente, aproximadamente, cerca, mais ou menos, tipo, assim,
  meio, menos, acho, sim, ok, ne, viu, hein, ha, ah, eh, oh, ue, uai, bah, tche, oxe, oxente, vixe,
  eita, nossa senhora, aff, affe, ufa, putz, poxa, po, opa, egua, visse, hum, hmm, ahn, ne nao,
  ta bom, ta bem, ta certo, ta ok, pois e, sei la, meu deus, gracas a deus, credo, caramba, oi, ola,
  oie, alo, salve, fala, bom dia, boa tarde, boa noite, tudo bem, tudo bom, tudo certo, bom, boa,
  valeu, obrigado, beleza, favor, por favor, por gentileza, grato, grata, abraco, beijo, bjs, tchau,
  desculpa, atenciosamente, prezados, prezado, mano, cara, vei, veio, amiga, miga, amigo, rapaz,
  menina, menino, guri, moco, moca, querido, querida, parceiro, chefe, kk, haha, rsrs, hehe, caro,
  barato, barata, absurdo, facada, carissimo, pronto, feito, certo, olha, sabe, veja, valor, preco,
  quantia, importancia, reais, grana, data, hora, dia, vez, mes, semana, ano, so isso, e isso,
  a vista, sem juros, com juros, se nao me engano, nao sei o que, como e que chama, como e que e,
  como e o nome, deixa eu ver, na hora, no fim, no final, juro, parca, bora, como, ate que enfim,
  nao tem como, nao tem jeito, nao teve jeito, nao aguentei, nao resisti, nao deu outra, ainda bem,
  ainda bem que, pelo menos, sem querer, sao, informa, por causa, trem bao, esse trem, um trem, to,
  teve, houve, rolou, dinheiro, se eu nao me engano, se nao me falha a memoria, se possivel,
  se puder, se deus quiser, o veio, meu veio, hora do almoco, horario de almoco, horario do almoco,
  depois do almoco, antes do almoco, depois da janta, depois da aula, depois da academia,
  depois do treino, depois da missa, depois do culto, na hora do almoco, quase esqueco,
  quase esqueci, quase que esqueco, quase me esqueco, ia esquecendo, ja ia esquecendo,
  antes que eu esqueca, se liga, ta ligado, tardezinha, manhazinha, quanto mesmo, quanto foi mesmo,
  quanto que foi mesmo, quanto e que foi mesmo, fazendo favor, faz favor, foi quanto mesmo, ah ta,
  entao ta, em claro, atrasados, restantes, combinados, redondos, certinhos, suados, inteiros,
  extras, liquidos, fixos, virgula, ponto final, a mais que, a menos, mais caro, mais barato,
  mais cedo, mais tarde, a menos que, quase que eu esqueco, quase que esqueci, meia duzia,
  meia hora, qualquer coisa, de orcamento, de aumento, ta gravando, ta me ouvindo, ta ouvindo,
  no carrinho de,
`);
