import { setOf } from './list.ts';

export const CUSTOMERS = setOf(`
  cliente, clientes, fregues, freguesa, freguesia, passageiro, passageira, paciente, aluno, aluna
`);

/** What they pay may come from the same books. */
export const PARTNERS = setOf('marido, esposa, esposo, mulher, companheiro, companheira, maridao');

/** Where drivers and riders earn. */
export const GIG_APPS = setOf(`
  uber, 99, ifood, rappi, indrive, lalamove, taxi, app, apps, aplicativo, aplicativos, pista, rua
`);
