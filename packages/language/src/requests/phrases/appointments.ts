import { phrases } from '../words.ts';

/** These ask for an appointment wherever they stand. */
export const REMIND = phrases(`
  me lembra, me lembre, me lembrar, lembre-me, lembra de, lembrar de, lembrete, cria um lembrete,
  criar lembrete, me avisa, me avise, me dá um toque, não me deixa esquecer, não posso esquecer,
  põe na agenda, põe na minha agenda, bota na agenda, coloca na agenda, coloca na minha agenda,
  anota na agenda, marca na agenda, adiciona na agenda, agendar
`);

/** These do only as the first word, since "marca" and "agenda" are nouns too. */
export const SCHEDULE = phrases('marca, é marca, marcar, marque, marquei, agenda, agende, agendei');

export const AGENDA = phrases('agenda, compromisso, compromissos, lembretes, agendamentos');

export const WHAT_IS_ON = phrases(`
  o que tenho, o que eu tenho, oq tenho, oq eu tenho, que tenho, o que tem, o que temos,
  o que que eu tenho, tenho algo, tenho alguma coisa, tem algo, tem alguma coisa,
  tenho algum compromisso
`);

/** What is cut from either end of a title. */
export const TITLE_EDGES = phrases(`
  de, do, da, que, pra, pro, no, na, em, o, a, as, ao, um, uma, e, é, aí, pra mim, eu, tenho, tem,
  tenho que, vou ter, vai ter, vou, bota aí, põe aí, anota aí, queira, que vence, sobre, marcado,
  marcada, agendado, agendada, minha, meu, dia, por favor, cedo, manhã, tarde, noite, vai ser,
  pode ser
`);

/** Something that already happened, or a goodbye, is no appointment. */
export const NOT_A_PLAN = phrases(`
  fui, foi, fomos, fiz, tive, teve, tava, era, deu, saí, comi, pedi, recebi, vendi, caiu, ontem,
  anteontem, passado, passada, até, não, pago, paga, quitado, quitada, aprovado, aprovada, recebido,
  realizado, cancela, remarca, remarque
`);

export const EVERY = phrases('todo, toda, todo mês, toda semana, todos os dias, todos os meses');

export const EARLY = phrases('manhã, madrugada, cedo');

/** With one of these, a day or a time is enough: "tenho dentista dia 20", "reunião às 15h". */
export const PLANNED = phrases('tenho, vou ter, às');

/** The hour that each stands for when no other is given. */
export const PARTS_OF_DAY = [
  { hour: 15, names: phrases('à tarde, de tarde') },
  { hour: 19, names: phrases('à noite, de noite') },
];
