/** Words that say money moved. */
export const MOVEMENT_CUES = {
  /** The sender's money went out. */
  paid: `
    paguei, pagamos, gastei, gastamos, desembolsei, desembolsamos, torrei, torramos, quitei,
    quitamos, acertei com, liquidei, banquei, doei, doamos, contribui, dizimei, ofertei, reembolsei,
    emprestei, apostei, pixei, despendi, arquei, custeei, amortizei, morri em, morri com,
    morri numa, morri nuns, la se foram, la se foi, la se vao, se foram, foram se, foi embora,
    foram embora, me custou, me custaram, me cobrou, me cobraram, me levou, me levaram, me arrancou,
    me arrancaram, me tomou, me comeu, me saiu, fui cobrado, fui cobrada, fui taxado, fui taxada,
    debitou, debitaram, descontou, descontaram, foi debitado, foi debitada, foram debitados,
    foi descontado, foi descontada, foi cobrado, foi cobrada, debitamos, cobramos, saiu da conta,
    saiu da minha conta, sairam da conta, saiu do meu bolso, efetuei o pagamento,
    realizei o pagamento, fiz o pagamento, fiz um pagamento, tive um gasto, tive uma despesa,
    a gente pagou, a gente gastou, voce pagou, voce gastou, voce usou, voce enviou, voce transferiu,
    voce fez, voce realizou, recebemos seu pagamento, recebemos o seu pagamento,
    recebemos o pagamento, recebeu de mim, me roubaram, me assaltaram, me multaram, me vendeu,
    me venderam, me fez por, me tiraram, me tirou, me descontaram, me descontou, me mordeu,
    me depenou, ressarci, restitui, indenizei, cobri, pagamento de fatura recebido,
    pagamento da fatura recebido, fiz o reembolso, fiz um reembolso, fiz o estorno, fiz um estorno,
    fiz a devolucao do dinheiro, fiz o repasse, fiz um adiantamento, fiz o acerto,
    quem pagou fui eu, fui eu que paguei, por minha conta, me fez pagar, me fez gastar,
    me fez comprar, me fizeram pagar,
  `,
  /** The same, but a number right after may count the goods. */
  bought: `
    comprei, compramos, a gente comprou, voce comprou, adquiri, parcelei, parcelamos, financiei,
    abasteci, abastecemos, assinei, renovei, contratei, encomendei, recarreguei, enchi o tanque,
    completei o tanque, almocei, almocamos, jantei, jantamos, lanchei, fiz uma compra, fiz compras,
    arrematei,
  `,
  /** Money only when an amount and a purpose say so. Any other verb in -ei counts as one of these. */
  did: `
    fiz, fizemos, fui, fomos, dei, demos, pus, meti, pedi, pedimos, comi, comemos, bebi, bebemos,
    tomamos, pegamos, levamos, deixamos, perdi, enchi, troquei, trouxe, vim, sai, saimos, tive,
    devolvi, transferi, dividi, dividimos, rachamos, garanti, imprimi, curti, assisti, morreu,
    morreram, voou, voaram, sumiu, evaporou, rodou, vazou, dancou, renovou, levou, levaram, comeu,
    passou, passaram, usei, corri, abri, resolvemos, escolhi, atendi, cedi, desentupi, repus, refiz,
    conclui, cumpri, subi, desci, vivi, dormi, sofri, botamos, colocamos, passamos, chamamos,
    alugamos, trocamos, mandamos, reservamos, usamos, fez, esqueci, tira,
  `,
  /** What something came to. */
  cost: `
    deu, deram, foi, foram, custou, custaram, saiu, sairam, ficou, ficaram, cobrou, cobraram,
    fechou, totalizou, somou, fez por, deixou por, acabou saindo, acabou ficando, acabou dando,
  `,
  received: `
    recebi, recebemos, ganhei, ganhamos, faturei, faturamos, faturou, lucrei, apurei, embolsei,
    arrecadei, herdei, rendeu, renderam, pingou, pingaram, creditou, creditaram, creditamos,
    estornou, estornaram, reembolsou, reembolsaram, ressarciu, foi creditado, foi creditada,
    foram creditados, foi depositado, foi depositada, foi estornado, foi estornada, foi devolvido,
    fui pago, fui paga, fui reembolsado, fui reembolsada, fui ressarcido, fui ressarcida,
    caiu na conta, caiu na minha conta, entrou na conta, entrou na minha conta, ta na conta,
    ta na minha conta, voce recebeu, voce ganhou, a gente recebeu, a gente ganhou, peguei de volta,
    consegui de volta, descolei, estao na sua conta, ta na sua conta, ta disponivel na sua conta,
    nos pagou, nos pagaram, nos mandou, nos devolveu, nos deu, peguei emprestado,
    peguei um emprestimo, peguei emprestimo, tomei um emprestimo, tomei emprestado,
    pegamos um emprestimo, tirei um emprestimo, tava na conta,
  `,
  sold: 'vendi, vendemos, revendi, a gente vendeu, desapeguei, cobrei, fechei o caixa, fechamos o caixa, voce vendeu',
  /** Money came in only if it is money that "fell": a phone falls too. */
  arrived: 'caiu, cairam, entrou, entraram, voltou, voltaram, liberou, liberaram, brotou',
  /** Someone handed money over: to the sender, unless another receiver is named. */
  theySent: `
    depositou, depositaram, transferiu, transferiram, mandou, mandaram, enviou, enviaram, devolveu,
    devolveram, repassou, repassaram, acertou, acertaram, adiantou, pixou, fez um pix, fez o pix,
    fez pix, fizeram um pix, fez uma transferencia, fez um deposito, restituiu, restituiram,
    pixaram, adiantaram, fizeram o pix, fez uma ted, fez a transferencia, fez o deposito,
    fez o pagamento, efetuou o pagamento, quitou, quitaram, indenizou, indenizaram, premiou,
    bonificou, ressarciram,
  `,
  /** Someone paid: their own affair, unless they paid the sender. */
  theyPaid: `
    pagou, pagaram, deixou, emprestou, comprou, compraram, soltou, arrumou, arranjou, descolou,
    ajudou, presenteou, doou, entregou, botou, colocou, abencoou, trouxeram, deixaram, contribuiu,
    salvou, socorreu, fortaleceu,
  `,
  theirMoney: `
    gastou, gastaram, torrou, ganhou, ganharam, recebeu, receberam, vendeu, venderam, perdeu,
    bancou, tirou, financiou, desistiu, cancelou, desmarcou, deu calote, nao veio, pagam, gastam,
    ganham, quem pagou foi,
  `,
  /** Still to happen, unless a `managed` cue comes first. */
  toPay: `
    pagar, gastar, comprar, quitar, desembolsar, abastecer, parcelar, assinar, renovar, torrar,
    doar, transferir, pagando, gastando, comprando, torrando, desembolsando,
  `,
  toReceive: 'receber, ganhar, vender, cair, entrar, faturar, pingar, recebendo, ganhando',
  managed: `
    acabei de, acabo de, acabamos de, acabou de, acaba de, cabei de, terminei de, tive que, tive de,
    tivemos que, precisei, consegui, conseguimos, resolvi, decidi, inventei de, aproveitei pra,
    fui obrigado a, fui obrigada a, o jeito foi, lembrei de, acabei, acabamos, sobrou pra mim,
  `,
  /** Nouns and participles, which give a direction where no verb does. */
  outflow: `
    gasto, gastos, despesa, despesas, saida, saidas, compra, compras, pagamento, cobranca, custo,
  `,
  /** These also say that the payment is over. */
  settled: `
    pago, paga, pagos, pagas, ta pago, ta paga, foi pago, foi paga, quitado, quitada, enviado,
    enviada, debitado, debitada, cobrado, cobrada, descontado, comprado, comprada, renovada,
    renovado, aprovada, aprovado, foi aprovada, foi aprovado, autorizada, foi renovada, debitados,
    cobrados, descontados, enviados, comprados, compradas, transferido, transferidos, foram pagos,
    foram pagas, foi enviado, foi enviada, foi quitado, foi quitada, liquidado, liquidada,
    comprovante, efetivado, efetivada, foi efetivado, foi efetivada, foi executado,
  `,
  inflow: `
    recebido, recebida, recebidos, recebimento, creditado, creditada, depositado, depositada,
    deposito, estornado, estornada, devolvido, devolvida, vendido, vendida, vendidos, vendidas,
    ganhos, credito em conta, vendendo, rodando, creditados, depositados, estornados, devolvidos,
    recebidas, reembolsado, reembolsados, faturado, pago pelo cliente, paga pelo cliente,
    pago pela cliente, paga pela cliente, foi paga pelo cliente, foi pago pelo cliente,
    foi paga pela cliente, foi pago pela cliente,
  `,
  /** How a notice says that something went through, in either direction. */
  done: `
    com sucesso, efetuado, efetuada, realizado, realizada, confirmado, confirmada, concluido,
    concluida,
  `,
  saved: 'guardei, guardamos, poupei, apliquei, investi, aportei, separei, juntei',
  redeemed: 'resgatei, resgatamos, resgate',
  withdrew: 'saquei, sacamos, saque',
} as const;
