import { phrases } from '../words.ts';

export const UNDO = phrases(`
  desfazer, desfaz, desfaça, desfazer isso, desfaser, defazer, undo, apaga, apagar, apague, exclui,
  excluir, exclua, deleta, deletar, delete, remove, remover, remova, cancela, cancelar, cancele,
  anula, anular, desconsidera, desconsidere, desconsiderar, desmarca, desmarcar, desmarque, ignora,
  ignore, esquece isso, esquece esse, tira isso, tira esse, tira essa, tira o, tira a,
  não era pra anotar, não anota, não precisa anotar,
  foi sem querer, mandei sem querer
`);

/** Orders, followed by what to change and then `INTO`: "muda a data pra ontem". */
export const CHANGE = phrases(`
  muda, mudar, mude, troca, trocar, troque, altera, alterar, altere, corrige, corrigir, corrija,
  corrigi, ajusta, ajustar, arruma, edita, editar, atualiza, atualizar, move, mover, mova, remarca,
  remarcar, remarque, renomeia, renomear, renomeie, reclassifica, classifica, categoriza, categoria
`);
export const INTO = phrases('pra, pro, pras, por, como');

export const FIELDS = phrases(
  'valor, preço, total, data, horário, hora, categoria, certo, correto',
);
export const NAME_FIELD = phrases('descrição, o nome, título, renomeia, renomear, renomeie');

/** The sender owns up to a slip, so what follows is a correction. */
export const REGRETS = phrases(`
  na verdade, na vdd, na real, errei, errei o valor, me enganei, me confundi, digitei errado,
  falei errado, escrevi errado, mandei errado, anotou errado, tá errado, errado, corrigindo,
  correção, quis dizer, quer dizer, digo, minto, ou melhor
`);

/** The sender has more to record, whatever else the message sounds like. */
export const ONE_MORE = phrases(
  'esqueci, também, faltou, outro, outra, mais um, mais uma, de novo',
);

/** Verbs that only a correction opens with. */
const CORRECTING_VERBS = 'era, eram, era pra ser, devia ser, deveria ser';
export const CORRECTING = phrases(CORRECTING_VERBS);

/** With an amount these ask for a new record: "coloca no mercado 30". */
const PLACING_VERBS = `
  passa pra, passa pro, joga pra, joga pro, joga em, joga no, joga na, coloca em, coloca no,
  coloca na, coloca como, põe em, põe no, põe na, bota em, bota no, bota na
`;
export const PLACING = phrases(PLACING_VERBS);

/** Verbs that join a record to what is said of it: "o uber foi 32". */
export const LINKING = phrases(
  `${CORRECTING_VERBS}, ${PLACING_VERBS}, foi, foram, é, são, deu, custou, ficou, saiu por`,
);

/** All that may stand before the verb of a correction that names no record. */
export const LEAD_INS = phrases('o, a, os, as, e, mas, aliás, só que, acho que');

export const NOT = phrases('não');
export const RATHER_THAN = phrases('não, em vez de, ao invés de, no lugar de');

export const ADD = phrases(`
  soma, somar, some, soma mais, some mais, acrescenta, acrescente, acrescentar, acrescenta mais,
  aumenta, aumenta mais
`);

/** These add only when nothing else is named, since "mais 20 de uber" is another ride. */
export const ADD_IF_BARE = phrases(`
  mais, e mais, adiciona mais, põe mais, bota mais, coloca mais
`);

export const SUBTRACT = phrases('tira, tirar, tire, desconta, descontar, subtrai, diminui, abate');

/** By position among a message's records. */
export const ORDINALS = [
  { position: 0, names: phrases('primeiro, primeira') },
  { position: 1, names: phrases('segundo, a segunda') },
  { position: 2, names: phrases('terceiro, terceira') },
  { position: -1, names: phrases('último, última') },
];
