import type { Topic } from '../topic.ts';

export const businessCosts: Topic = {
  things: `
    mercadoria, estoque, reposição de estoque, matéria-prima, insumo, produto para revenda,
    roupa para revenda, roupa para revender, material de trabalho, material de escritório,
    material do salão, produto do salão, material da loja, material do cliente,
    material da encomenda, ingrediente da encomenda, ferramenta de trabalho, maquinário,
    despesa da empresa, despesa da loja, custo do negócio, capital de giro, mostruário, manequim,
    expositor,

    embalagem, embalagem de marmita, embalagem de bolo, embalagem de doce, embalagem de delivery,
    caixa de papelão, caixa de pizza, sacola personalizada, sacola kraft, saco kraft,
    plástico bolha, envelope de segurança, etiqueta, rótulo, lacre, bobina, bobina térmica,
    impressora térmica, leitor de código de barras, frete do fornecedor, frete da mercadoria,
    frete do cliente, aluguel da maquininha,

    folha de pagamento, salário do funcionário, salário da funcionária, salário do ajudante,
    diária do ajudante, vale do funcionário, FGTS do funcionário, guia do FGTS,
    férias do funcionário, rescisão do funcionário, encargos trabalhistas, comissão do vendedor,
    comissão da vendedora, exame admissional, exame demissional, uniforme da equipe, EPI,

    anúncio, tráfego pago, impulsionamento, post patrocinado, publicidade, propaganda, marketing,
    divulgação, panfleto, panfletagem, flyer, folder, banner, cartão de visita, carro de som,
    letreiro, fachada da loja, logotipo, logomarca, identidade visual, registro de marca,
    domínio do site, hospedagem do site, loja virtual, sistema de gestão, sistema da loja, ERP,
    PDV, emissor de nota, certificado digital, abertura de empresa, abertura do CNPJ,
    honorários contábeis, taxa de franquia, aluguel da loja, aluguel do ponto,
    aluguel do escritório, aluguel da sala, aluguel do galpão, aluguel do consultório,
    aluguel da cadeira, aluguel comercial, ponto comercial, sala comercial,

    adubo, fertilizante, calcário, NPK, defensivo, agrotóxico, herbicida, fungicida, glifosato,
    semente de milho, semente de soja, semente de capim, silagem, sal mineral, ração do gado,
    ração das vacas, ração dos porcos, ração das galinhas, vacina do gado, farelo de soja,
    bezerro, novilha, alevino, arame farpado, mourão, irrigação, trator, hora de trator,
    diesel do trator, colheitadeira, ordenhadeira, arrendamento, aluguel do pasto,

    reposição, sacolinha, forminha, descartável, fachada, aluguel do box, taxa da feira,
    semente, veneno para lavoura, feno, peça do trator, plantadeira,

    ingrediente, sacola plástica, hospedagem do portfólio,
  `,
  places: `
    fornecedor, fornecedora, contador, contadora, contabilidade, escritório de contabilidade,
    funcionário, funcionária, ajudante, colaborador, colaboradora, estagiário, estagiária,
    terceirizado, gestor de tráfego, gestora de tráfego, social media, gráfica, transportadora,
    coworking, tratorista, vaqueiro, agrônomo, agrônoma,

    balconista, peão, carregador de feira, representante,
  `,
  merchants: `
    Google Ads, Meta Ads, Facebook Ads, Facebk, Instagram Ads, TikTok Ads, Mercado Ads,
    Shopee Ads, Contabilizei, Agilize, Conta Azul, ContaAzul, Omie, Bling, Tiny ERP, Olist, Totvs,
    Nuvemshop, Shopify, Loja Integrada, Wix, Hostinger, HostGator, Locaweb, GoDaddy, Registro.br,
    AWS, RD Station, Mailchimp, Melhor Envio, SuperFrete, Jadlog, Braspress, Printi, Sebrae, INPI,
    Alibaba,
  `,
  hints: `
    revenda, revender, maquininha, galpão, CNPJ, impulsionei,
    impulsionar, domínio, lavoura, plantio, colheita, safra, gado, pasto,

    frete,

    barraca, banca, freguesa, freguês, ateliê, vender, produção, meu negócio, minha loja,
    minha lojinha, meu salão, minha oficina, minha lanchonete, meu restaurante, meu bar,
    meu comércio, minha confeitaria,

    terceirizei, job, comissão, cliente, post,



    chapa, carga, repus, repor,

    nota fiscal, sistema, atender,

    vendedora, atendente,
  `,
};
