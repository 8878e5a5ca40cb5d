/** Words that tie the parts of a message together. */
export const STRUCTURE_CUES = {
  and: 'e, mais, ai, dai, entao, depois, porque, pois, quando, fora, alem de, alem disso, ou, sendo',
  but: 'mas, porem, so que, no entanto',
  that: 'que, onde',
  /** The speaker takes back what came just before. */
  correction: `
    quer dizer, quis dizer, digo, alias, ou melhor, na verdade, minto, pera, perai, pera ai, espera,
    ops, errei, corrigindo, correcao, me enganei, perdao, nao nao, o que foi no, falei errado,
  `,
  total: 'total, no total, ao todo, tudo, totalizando, somando, tudo junto',
  /** Of the several sums on a receipt, the one that moved. */
  finalSum: `
    valor pago, valor cobrado, valor debitado, valor liquido, valor final, total pago,
    valor total pago,
  `,
  each: `
    cada, cada um, cada uma, a unidade, por unidade, o quilo, o kg, o kilo, por quilo, por kg,
    o litro, por litro, o metro, a duzia, o par, a peca, o saco, a saca, por noite, por pessoa,
    por cabeca, pra cada,
  `,
  /** The sender's part of a larger bill. */
  share:
    'minha parte, a minha parte, minha metade, minha cota, meu lado, o meu, a minha deu, a minha ficou',
  toMe: `
    me, pra mim, pra gente, pra voce, na minha conta, na sua conta, em sua conta, no meu pix,
    pra minha conta, te, comigo, pra nos,
  `,
  /** People who pay the sender in the ordinary course of things. */
  payer: `
    cliente, clientes, fregues, freguesa, inquilino, inquilina, aluno, aluna, paciente, passageiro,
    passageira, hospede, comprador, compradora, patrao, patroa, empresa, firma, contratante,
    governo, seguradora, cooperativa, transportadora, hospedes, fregueses, inquilinos, alunos,
    alunas, pacientes, passageiros, locatario, locataria, construtora, produtora, laticinio,
    frigorifico, usina, tutor, tutora,
  `,
  /** Asks for the message to be recorded. */
  note: `
    anota, anote, anotar, anota ai, registra, registre, registrar, lanca, lancar, adiciona,
    adicionar, marca ai, bota ai, poe ai, coloca ai, salva, inclui, esqueci de anotar,
    esqueci de lancar, esqueci de registrar, esqueci de falar, esqueci de avisar, esqueci de mandar,
    esqueci de te falar, esqueci de contar, esqueci de dizer, informo, informar, comunico, avisar,
    contar, poe, bota, coloca, tem mais, registro,
  `,
  /** A question that expects no answer. */
  rhetorical: `
    acredita, acreditas, cre, sabe quanto, adivinha, adivinha quanto, sabia, olha quanto, pode isso,
    lembra que, lembra daquele, lembra daquela, nao e que,
  `,
  savings: `
    poupanca, reserva de emergencia, reserva, caixinha, cofrinho, porquinho, cofre, investimento,
    investimentos, cdb, lci, lca, tesouro, tesouro direto, tesouro selic, renda fixa, acoes, fii,
    fiis, corretora, bitcoin, cripto, previdencia, aporte, aplicacao,
  `,
  downPayment: 'de entrada, entrada de, de sinal, o sinal de, um sinal de',
} as const;
