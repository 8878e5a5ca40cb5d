import type { Topic } from '../topic.ts';

export const business: Topic = {
  things: `
    venda, faturamento, apurado, freela, freelance, frila, bico, biscate, cachê, job, lucro,
    caixa do dia, fechamento do caixa, féria do dia, movimento do dia, publi, AdSense, monetização,

    changa,

    repasse,

    ganhos da Uber, ganhos do iFood, comissão de afiliado, honorários de sucumbência, sucumbência,
    royalties, direitos autorais, superchat, cheque do leite,
  `,
  places: `
    cliente, freguês, freguesa, aluno, aluna, paciente, passageiro, passageira, contratante,

    pago pelo cliente, paga pelo cliente, foi paga pelo cliente, foi pago pelo cliente,
  `,
  hints: `
    faturei, faturamos, faturou, apurei, lucrei, cobrei, atendi, entreguei, rodando, rodei,
    vendendo, serviço, trampo, projeto, encomenda, sinal, honorário, consultoria, diária, faxina,
    frete, carreto, corrida, entrega, aula particular, mão de obra, empreitada, maquininha, fiado,
    nota fiscal, contrato, atendimento, ensaio,

    fee, live, Twitch, YouTube, TikTok, Hotmart, Kiwify, Workana, noiva, logo, site, fotos, edição,
    revisão, tradução, instalação, conserto, pintura, costura,

    laticínio, cooperativa, frigorífico, transportadora, safra, sacas, gado,

    barraca, movimento,

    gorjeta, banda, show,

    inDrive, Rappi, Lalamove, Loggi, Shopee, Mercado Livre, Elo7, Eduzz, Monetizze, Braip, Fiverr,
    Upwork, GetNinjas, Kwai, afiliado, infoproduto, mentoria, palestra, consulta, sessão, laudo,
    perícia, parecer, diligência, corretagem, medição, obra, reforma, manutenção, montagem,
    formatação, jardinagem, capina, lavagem, polimento, unha, manicure, escova, progressiva, corte,
    barba, sobrancelha, cílios, maquiagem, depilação, massagem, trança, tatuagem, bolo, doce,
    brigadeiro, salgado, marmita, geladinho, trufa, artesanato, crochê, bordado, revenda, Natura,
    Avon, feira, leite, queijo, ovos, bezerro, boi, soja, milho, colheita, arroba, reciclagem,
    design, arte, filmagem, locução, patrocínio, comprador, compradora, clientela, balcão, comanda,
    pedido,

    dono, assentei, instalei, consertei, pintei, montei,

    entregue,

    aula, construtora, nota,

    vendeu,

    salão, lojinha, oficina, barbearia, lanchonete,

    de sinal,
  `,
};
