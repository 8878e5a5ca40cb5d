/** Words that say an amount is not money that moved. */
export const NO_MOVEMENT_CUES = {
  not: 'nao, nem, nunca, jamais',
  /** Whatever follows in the clause did not happen. */
  supposing: `
    se, caso, quase, quase que, por pouco, talvez, tomara, tomara que, quem dera, imagina, imagine,
    sonhei que, pensei que, achei que, finge que, suponha que, supondo que, digamos que, espero que,
    ja pensou, deixei de, esqueci de, desisti de, evitei, em vez de, ao inves de, escapei de,
    escapei da, escapei do, me livrei de, me livrei da, me livrei do, me safei de, fugi de,
    me recusei a, nem cheguei a, nao cheguei a, nunca que, ate parece que, nem morto que,
    nem a pau que, ve se, faz de conta que, faca de conta que, vamos supor que, imagina que, e se,
  `,
  /** Wishes, plans and habits. */
  intending: `
    vou, vamos, vai, vao, irei, ia, iam, iria, quero, queria, queremos, quer, querem, querendo,
    gostaria, pretendo, planejo, planejando, penso em, pensando, pensei em, preciso, precisa,
    precisando, precisava, tenho que, tenho de, tem que, temos que, posso, poderia, deveria, deve,
    espero, esperando, aguardando, sonho, vontade, de olho, namorando, juntando, prometeu,
    prometeram, ficou de, ficaram de, fiquei de, combinei, pagarei, gastarei, comprarei, receberei,
    pagaria, gastaria, compraria, seria, sairia, ficaria, daria, custaria, teria, tivesse, fosse,
    sera, serao, compro, recebo, ganho, eu pago, eu gasto, costumo, ganha, gasta, recebe, vendo,
    cobro, cai, entra, chega, tentei, tentamos, tentando, tentaram, tentou, iamos, queriamos,
    iremos, pensamos em, pretendemos, precisamos, cogitando, cogitei, planejava, pretendia, dou,
    abasteco, mando, transfiro, coloco, boto, deixo, faco, custara, custarao, ficara, saira, dara,
    caira, entrara, vencera, pagara, pagarao, cobrara, chegara, depositara, farei, darei, terei,
    mandarei, venderei, pagaremos, receberemos, gastaremos, compraremos,
  `,
  /** Bills still open. */
  owing: `
    vence, vencem, vencendo, vencimento, a vencer, a pagar, a receber, devo, devendo, me deve,
    fiquei devendo, falta, faltam, faltando, pendente, em aberto, agendado, agendada, foi agendado,
    agendei, programado, programada, previsto, prevista, fatura fechou, fatura fechada,
    pre aprovado, pre - aprovado, fatura deu, fatura ficou, fatura aberta, atrasei,
    esqueci o boleto, esqueci a conta, gerado, foi gerado, emitido, foi emitido, em analise,
    em processamento, aguardando pagamento, ta aguardando, so pago, so recebo, pago depois,
    pago na entrega, pago quando, fico devendo,
  `,
  /** A price or a state, with no sale. */
  quoting: `
    era, eram, custa, custam, custava, custavam, custando, ta, tao, estao, tava, tavam, estavam,
    sou, fica, vale a, valia, cobra, cobram, cobrando, cobrava, pediu, pediram, pedindo, pedia,
    queriam, anunciei, anunciado, ofereceu, ofereceram, orcou, orcaram, orcei, cotei, cotacao,
    pesquisei, vi, subiu, aumentou, baixou, abaixou, caiu pra, foi pra, passou pra, tenho, tem,
    tinha, temos, pagava, gastava, ganhava, devia, faltava, faltavam, venceu, vencia, moro,
    fiquei com, fiquei, recebi um orcamento, recebi o orcamento, recebi uma proposta,
    recebi proposta, recebi uma oferta, fiz um orcamento, fiz orcamento, fiz o orcamento,
    pedi um orcamento, pedi orcamento, to com, to a, to pagando, to gastando, to ganhando,
    to vendendo, to recebendo, to fazendo, to no, to na, to em, to sem, somos, eramos, estamos em,
    anda, sai por, sai a, gira em torno de, beira, comeca em, passou de, passaram de, passa de,
    marquei, remarquei, solicitei, solicitou, contestei, reclamei, emiti, simulei, pedi reembolso,
    pedi o reembolso, pedi estorno, pedi o estorno, possui, fui aprovado, fui aprovada,
    mandei a cobranca, mandei o boleto, dolar fechou, achei um, achei uma, encontrei um,
    encontrei uma, achei passagem, completa, completou,
  `,
  /** A bill that came, which is not yet a bill that was paid. */
  billed: `
    veio, vieram, chegou, chegaram, recebi a conta, recebi o boleto, recebi um boleto,
    recebi a fatura, recebi uma cobranca, recebi a cobranca, recebi uma conta,
  `,
  /** Money named beside the amount that moved. */
  aside: `
    saldo, limite, disponivel, restam, resta, restante, restou, sobrou, sobraram, sobrando, troco,
    desconto, off, economizei, economia, economizou, notas de, cedula de, acumulou, acumulado,
    parcial, proposta de, orcamento de, oferta de emprego, lance de, a partir de, na faixa de,
    total aplicado, total investido, total guardado, patrimonio, disp, sld, total da fatura,
    fatura atual, gastos no mes, gasto no mes, total do mes, litro a, quilo a, valor bruto, o bruto,
    salario bruto, cupom de, aumento de, reajuste de, de ate, uma nota de, com nota de,
  `,
  /** Takes back all that the message says. */
  denied: `
    negada, negado, recusada, recusado, foi negada, foi recusada, foi recusado, nao autorizada,
    nao aprovada, nao foi aprovada, nao foi autorizada, nao realizado, nao realizada,
    nao foi realizado, nao concluido, nao foi concluido, nao efetuado, bloqueada,
    tentativa de compra, nem anota, nao anota, nao anote, nao precisa anotar, nao registra,
    nao lanca, era zoeira, zoeira, to brincando, era brincadeira, e brincadeira, de brincadeira,
    pegadinha, aproveite, compre agora, compre ja, clique aqui, nao perca, garanta ja, contrate,
    so hoje, ultimas unidades, imperdivel, ganhe, concorra, nao reconheco, testando,
  `,
  /** Takes back what came before it. */
  kidding: 'mentira, so que nao, sqn',
  /** The purchase fell through, unless the sender says that they paid. */
  calledOff: `
    desisti, desistimos, cancelei, de graca, gratis, cortesia, deixei la, deixei pra la,
    deixei pra depois, nao levei, nao fechei, nao aceitei, recusei, nem pensar, nao quis, nao fiz,
    fica pra proxima, nao deu certo, nao rolou, nao comprei, nao peguei, nao tive coragem,
    devolvi pra prateleira, deixei na loja, fui embora, vim embora, ficou pra depois,
    deixei no carrinho, nao finalizei, nao conclui, nao fui, nao pedi, deixei quieto, passei reto,
    resisti, me segurei, cancelaram, compra cancelada, foi cancelada, pagamento cancelado,
    pix cancelado, foi por conta, ficou por conta, por conta da casa, por conta da empresa,
    por conta dele, por conta dela, cartao nao passou, no carrinho,
  `,
  /** Something asked of the assistant, other than recording. */
  request: `
    me lembra, me lembre, lembra de, lembrar, lembre, lembrete, me avisa, me avise, avisa, avise,
    alerta, me da um toque, me cobra, agendar, agende, agenda ai, na agenda, agenda pra, agenda o,
    agenda a, agenda um, agenda uma, marcar, remarca, remarcar, desmarca, compromisso, meta, metas,
    objetivo, orcamento, teto, limita, limitar, no maximo, criar, crie, define, definir, defina,
    estabelece, configura, muda, mudar, mude, altera, alterar, altere, corrige, corrigir, edita,
    aumenta, diminui, reduz, ajusta, apaga, apagar, apague, exclui, excluir, remove, deleta,
    cancela, cancelar, desfaz, desfazer, simula, simular, simule, simulacao, cenario, previsao,
    relatorio, extrato, resumo, exporta, exportar, planilha, grafico, mostra, mostre, mostrar,
    me diz, me diga, me fala, me manda, me mande, me passa, me ajuda, calcula, confere, lista,
    guardar, juntar, economizar, poupar, cria um, cria uma, cria a, cria o, cria ai, cria pra,
    programa o, programa um, programe, faz um pix, faca um pix, transfere, divide, multiplica,
    converte, paga pra mim, me notifica, separa, soma, me deixa esquecer, me deixe esquecer,
    nao posso esquecer, tira o, tira a, tira meu, tira minha,
  `,
  asking: `
    quanto, quantos, quantas, qual, quais, cade, sera que, como faco, como eu, como que, como fica,
    como ta, como funciona, o que e, o que foi, com o que, em que, queria saber, quero saber,
    gostaria de saber, quando foi que, quando que, quando e que, que dia, onde foi que, onde que,
    onde eu, foi de que, foram de que, foi com o que, foi pra que, e de que,
  `,
  /** These ask only when they open the sentence. */
  wondering: 'compensa, vale a pena, da pra, tem como, consigo, por que',
  habit: `
    por mes, ao mes, todo mes, todo dia, toda semana, por semana, por dia, por ano, geralmente,
    normalmente, em media, mensais,
  `,
  /** Subjects whose numbers are not money. */
  smallTalk: `
    teste, nota, redacao, placar, gol, gols, pressao, glicose, glicemia, colesterol, febre,
    temperatura, termometro, balanca, peso, pesando, idade, altura, feliz, parabens, sorte, recorde,
    ranking, score, fila, sensacao, prova, simulado, enem, reuniao, emagreci, beijos, abracos,
    desculpas,
  `,
} as const;
