import { setOf } from './list.ts';

// Finer kinds of the verbs in cues/, for the few decisions that need them.

/** With an amount right after them, these can tell of a day's takings: "fiz 290". */
export const EARNING_VERBS = setOf(`
  fiz, fizemos, fez, tirei, tiramos, fechei, fechamos, bati, levantei, consegui, rodei, levei
`);

/** Money leaves with these, even when a customer is named: "devolvi 50 pro cliente". */
export const GIVING_VERBS = setOf(`
  dei, demos, mandei, enviei, transferi, devolvi, passei, repassei, depositei, deixei, larguei,
  adiantei, acertei, estornei, ajudei, soltei, cobrou, cobraram, custou, custaram
`);

/** With a customer, these tell of paid work: "fiz a unha de uma cliente". */
export const WORKING_VERBS = setOf(`
  fiz, atendi, entreguei, instalei, consertei, cortei, pintei, lavei, montei, terminei, finalizei,
  fechei, arrumei, troquei, costurei, maquiei, tatuei, limpei, formatei, reformei, fotografei,
  desentupi, assentei, soldei, depilei, escovei, editei, gravei, coloquei, apliquei, furei,
`);

/** After "me" these bring money: "minha vó me deu 100". */
export const HANDING_VERBS = setOf('deu, deram, passou, passaram');

/** These need a word of money beside them, since people also send messages and leave notes. */
export const LOOSE_VERBS = setOf(`
  mandou, mandaram, enviou, enviaram, deixou, deixaram, soltou, arrumou, arranjou, descolou, ajudou,
  presenteou, entregou, botou, colocou, abencoou, trouxeram, salvou, socorreu, fortaleceu, adiantou
`);

/** What someone else can do with the sender's card. */
export const CARD_USING_VERBS = setOf('gastou, gastaram, comprou, compraram, torrou');

/** These date the money by the outing: "gastei 50 no almoço de ontem". */
export const OUTING_VERBS = setOf('gastei, gastamos, torrei, me custou, me levou, me saiu');

/** These give the price of what was bought just before: "comprei um tênis, era 200". */
export const PRICING_VERBS = setOf('era, eram, tava, custava, veio, vieram, ta');

/** These put money aside even when they name what it is for: "guardei 200 pra viagem". */
export const KEEPING_VERBS = setOf('guardei, guardamos, poupei, separei, juntei');

/** These show that someone owes the sender. */
export const CREDITOR_VERBS = setOf('devia, devendo, emprestei, anunciei');
