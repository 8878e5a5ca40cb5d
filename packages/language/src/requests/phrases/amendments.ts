import { phrases } from '../words.ts';

export const UNDO = phrases(`
  desfazer, desfaz, desfaça, desfazer isso, desfaser, defazer, undo, apaga, apagar, apague, exclui,
  excluir, exclua, deleta, deletar, delete, remove, remover, remova, cancela, cancelar, cancele,
  anula, anular, desconsidera, desconsidere, desconsiderar, desmarca, desmarcar, desmarque, ignora,
  ignore, esquece isso, esquece esse, tira isso, tira esse, tira essa, tira o, tira a,
  não era pra anotar, não anota, não precisa anotar, foi sem querer, mandei sem querer, foi engano,
  volta atrás, desfas, retira isso, retira esse, retira essa
`);

/** These undo only as a whole message, straight after a record. */
export const UNDO_IF_BARE = phrases('tira, tirar, esquece');

/** Unlike "troca" or "ajuste", these never name something that was bought. */
const EDITING_VERBS = 'corrige, corrigir, corrija, altera, alterar, altere, edita, editar';
export const EDIT = phrases(EDITING_VERBS);

/** Orders, followed by what to change and then `INTO`: "muda a data pra ontem". */
export const CHANGE = phrases(`
  muda, mudar, mude, troca, trocar, troque, ${EDITING_VERBS},
  corrigi, ajusta, ajustar, arruma, atualiza, atualizar, move, mover, mova, remarca,
  remarcar, remarque, renomeia, renomear, renomeie, reclassifica, classifica, categoriza, categoria,
  adia, adiar, antecipa, antecipar, baixa pra, sobe pra, conserta pra
`);

/** "Aumenta pra 25" gives the new amount, where "aumenta 5" adds to the old. */
export const RESIZE = phrases('aumenta, aumentar, diminui, diminuir');
export const INTO = phrases('pra, pro, pras, por, como');

export const FIELDS = phrases(
  'valor, preço, total, data, horário, hora, categoria, certo, correto, exato, valor real, valor final',
);
/** Fields whose value may be a bare number, with how that is written in full. */
export const NUMBERED_FIELDS = [
  { name: 'data', names: phrases('data, o dia pra, dia errado, o dia tá errado'), value: 'dia #' },
  { name: 'horário', names: phrases('horário, a hora'), value: 'às #' },
  { name: 'parcelas', names: phrases('parcelas, vezes, número de parcelas'), value: '#x' },
];
export const SPLIT_IN = phrases('em, foi em, era em, é em');

export const NAME_FIELD = phrases('descrição, o nome, título, renomeia, renomear, renomeie');

/** Said after the record that is meant: "o uber tá errado". */
const WRONG =
  'tá errado, tá errada, ficou errado, ficou errada, saiu errado, foi errado, errado, errada';
export const IS_WRONG = phrases(WRONG);

/** In the middle of a message these mend the message itself: "gastei 210, ou melhor, 220". */
const RATHER = 'quer dizer, digo, minto, ou melhor';
export const SECOND_THOUGHTS = phrases(RATHER);

/** The sender owns up to a slip, so what follows is a correction. */
export const REGRETS = phrases(`
  na verdade, na vdd, na real, errei, errei o valor, me enganei, me confundi, digitei errado,
  falei errado, escrevi errado, mandei errado, anotou errado, você anotou errado, entendeu errado,
  você entendeu errado, faltou um zero, faltou a vírgula, um zero a mais, corrigindo, correção,
  retificando, inverti, quis dizer, foi mais foi, foi menos foi, ${RATHER}, ${WRONG}
`);

/** The sender has more to record, whatever else the message sounds like. */
export const ONE_MORE = phrases(
  'esqueci, também, faltou, outro, outra, mais um, mais uma, de novo',
);

/** With a plain "foi", these tell of another too: "agora a cerveja foi 14". */
export const NEXT_ONE = phrases('agora, depois, dessa vez, o dela, o dele, a dela, a dele');

/** Verbs that only a correction opens with. */
const CORRECTING_VERBS = 'era, eram, era pra ser, devia ser, deveria ser, eu disse, eu falei';
export const CORRECTING = phrases(CORRECTING_VERBS);

/** With an amount these ask for a new record: "coloca no mercado 30". */
const PLACING_VERBS = `
  passa pra, passa pro, joga pra, joga pro, joga em, joga no, joga na, coloca em, coloca no,
  coloca na, coloca como, põe em, põe no, põe na, bota em, bota no, bota na, coloca pra, põe pra,
  bota pra, lança pra, lança em, lança no, lança na, lança como, anota como, considera como
`;
export const PLACING = phrases(PLACING_VERBS);

/** Verbs that join a record to what is said of it: "o uber foi 32". */
export const LINKING = phrases(
  `${CORRECTING_VERBS}, ${PLACING_VERBS}, foi, foram, é, são, deu, custou, ficou, saiu por,
  acabou ficando, acabou saindo, acabou dando`,
);

/** These stand before the verb of a correction and name no record. */
export const LEAD_INS = phrases(`
  e, mas, aliás, só que, acho que, conferi, olhei, vi, vi agora que, no extrato, na nota, no comprovante,
  no total, ao todo, no fim, no final, também, esqueci, esqueci de dizer que, esqueci de falar que,
  teve desconto, com desconto, com o desconto, com a taxa, com a gorjeta, com o frete, minha parte,
  pra ser exato
`);

/** Before an account's name, these make it the source of a transfer. */
export const OUT_OF = phrases('saiu, tirei, usei, debitou, com o, com a, pelo, pela, da conta');

export const NOT = phrases('não');
export const RATHER_THAN = phrases('não, em vez de, ao invés de, no lugar de');

/** Followed by a new amount and then `INSTEAD`: "bota 25 no lugar". */
export const PUT = phrases('põe, bota, coloca, lança, anota');
export const INSTEAD = phrases('em vez de, ao invés de, no lugar');

export const PER_INSTALLMENT = phrases('a parcela, cada parcela, por parcela, por mês, cada');

export const ADD = phrases(`
  soma, somar, some, soma mais, some mais, acrescenta, acrescente, acrescentar, acrescenta mais,
  aumenta, aumenta mais
`);

/** These add only when nothing else is named, since "mais 20 de uber" is another ride. */
export const ADD_IF_BARE = phrases(`
  mais, e mais, adiciona mais, põe mais, bota mais, coloca mais
`);

/** With one of these, other words say why and not which: "soma 6 de gorjeta nesse". */
export const ON_IT = phrases('nesse, nessa, neste, nisso, nele, nela, desse, dessa, deste, disso');

export const SUBTRACT = phrases('tira, tirar, tire, desconta, descontar, subtrai, diminui, abate');

/** After the amount: "foi 10 a mais". */
export const MORE = phrases('a mais');
export const LESS = phrases('a menos');

/** By position among a message's records. */
export const ORDINALS = [
  { position: 0, names: phrases('primeiro, primeira') },
  { position: 1, names: phrases('segundo, a segunda') },
  { position: 2, names: phrases('terceiro, terceira') },
  { position: -1, names: phrases('último, última') },
];
