import { setOf } from './list.ts';

/** With an amount right after them, these can tell of a day's takings: "fiz 290". */
export const EARNING_VERBS = setOf(`
  fiz, fizemos, tirei, tiramos, fechei, fechamos, bati, levantei, consegui, rodei, fez, levei,
`);

export const GIG_APPS = setOf(
  'uber, 99, ifood, rappi, indrive, lalamove, app, apps, aplicativo, aplicativos, pista, rua',
);

/** Money leaves with these, even when a customer is named: "devolvi 50 pro cliente". */
export const GIVING_VERBS = setOf(`
  dei, demos, mandei, enviei, transferi, devolvi, passei, repassei, depositei, deixei, larguei,
  adiantei, acertei, estornei, ajudei, soltei, cobrou, cobraram, custou, custaram,
`);

/** With a customer, these tell of paid work: "fiz a unha de uma cliente". */
export const WORKING_VERBS = setOf(`
  fiz, atendi, entreguei, instalei, consertei, cortei, pintei, lavei, montei, terminei, finalizei,
  fechei, arrumei, troquei, costurei, maquiei, tatuei, limpei, formatei, reformei, fotografei,
  desentupi, assentei, soldei, depilei, escovei, editei, gravei,
`);

export const CUSTOMERS = setOf(
  'cliente, clientes, fregues, freguesa, freguesia, passageiro, passageira, paciente, aluno, aluna',
);

export const PARTNERS = setOf('marido, esposa, esposo, mulher, companheiro, companheira, maridao');
