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

    reposição, forminha, descartável, fachada, aluguel do box, taxa da feira,
    semente, veneno para lavoura, feno, peça do trator, plantadeira,

    ingrediente, sacola plástica, hospedagem do portfólio,

    pasta americana, bico de confeitar, saco de confeitar, manga de confeitar, cake board,
    caixa de bolo, caixa de doce, caixa de brigadeiro, chocolate fracionado, cobertura fracionada,
    chocolate nobre, glucose, emulsificante, desmoldante, papel de arroz, forma de acetato, blister,
    tapetinho de doce, liga neutra, saquinho de geladinho, melhorador de farinha, masseira,
    forno industrial, fogão industrial, liquidificador industrial, material de confeitaria,

    gel construtor, monômero, pó acrílico, cabine UV, cabine de LED, lixa elétrica, broca de unha,
    molde de unha, material de unha, material de manicure, material de cílios, cola de cílios,
    autoclave, esterilizador, grau cirúrgico, lençol descartável, luva nitrílica,
    toalha descartável, microbrush, dermógrafo, gola higiênica, capa de corte, cadeira de barbeiro,
    navalhete, máquina de acabamento, material da barbearia, produto da barbearia,
    agulha de tatuagem, tinta de tatuagem, máquina de tatuagem, batoque, material odontológico,

    marmita de isopor, marmita de alumínio, hamburgueira, papel acoplado, saco de papel,
    saco de pão, sachê de ketchup, sachê de maionese, copo de açaí, palito de picolé,
    estufa de salgado, chapa de lanche, balcão refrigerado, câmara fria, seladora, gás P45,
    carrinho de lanche, carrinho de pipoca, moenda, cardápio digital, bloco de comanda,
    bloco de pedido, talão de recibo, carimbo, crachá, etiquetadora, gôndola,

    fita de empacotar, filme stretch, caixa de envio, saco de envio, papel de seda, papel kraft,
    celofane, adesivo personalizado, tag de roupa, taxa do Mercado Livre, tarifa do Mercado Livre,
    taxa da Shopee, comissão da Shopee, comissão do iFood, comissão do marketplace,
    taxa da plataforma, dropshipping, fulfillment, logística, armazenagem, palete, pallet,
    pedido da Natura, pedido da Avon, boleto da Natura, boleto da Avon, compra no atacado,
    amostra de produto,

    sublimação, papel sublimático, tinta sublimática, prensa térmica, caneca para sublimação, DTF,
    serigrafia, silk screen, vinil adesivo, plotter, papel fotográfico, papel transfer, overloque,
    galoneira, cone de linha, base glicerinada, softbox, fundo infinito, aluguel do estúdio,
    aluguel de lente, aluguel de câmera, aluguel de equipamento, banco de imagens, edição de vídeo,
    diagramação, criação de site, manutenção do site, landing page, VPS, e-mail profissional,
    endereço fiscal, escritório virtual, sublocação,

    bag de entrega, mochila de entrega, bag do iFood, taxa da Uber, lona do caminhão,
    cinta de amarração, agenciamento, descarregamento, aluguel da barbearia, aluguel do quiosque,
    aluguel do trailer, aluguel da oficina, aluguel da lanchonete, reforma da loja,
    material do serviço,

    ureia, cloreto de potássio, superfosfato, gesso agrícola, inoculante, adjuvante, dessecante,
    calagem, adubação, pulverização, pulverizador, bomba costal, cama de frango, análise de solo,
    muda de café, muda de eucalipto, braquiária, sorgo, milheto, caroço de algodão,
    torta de algodão, farelo de trigo, casquinha de soja, polpa cítrica, proteinado,
    ração de engorda, ração de postura, ração do boi, milho das galinhas, saca de milho, aftosa,
    vacina de aftosa, brucelose, vacina de brucelose, remédio do gado, remédio da vaca,
    vermífugo do gado, mata-bicheira, IATF, dose de sêmen, garrote, vaca leiteira, poedeira,
    chocadeira, curral, porteira, arame liso, eletrificador, silo, sacaria, sombrite, gotejamento,
    aspersor, gradagem, aração, arado, ensiladeira, forrageira, implemento, motocultivador,
    tratorito, hora-máquina, pneu do trator, tanque de leite, seguro rural, seguro agrícola,
    colmeia, diária do peão,

    motoboy da loja, motoboy da lanchonete, motoboy das entregas, entregas da loja,
    diária do motoboy,

    pedido do cliente, pedido da cliente, frete do pedido,
  `,
  places: `
    fornecedor, fornecedora, contador, contadora, contabilidade, escritório de contabilidade,
    funcionário, funcionária, ajudante, colaborador, colaboradora, estagiário, estagiária,
    terceirizado, gestor de tráfego, gestora de tráfego, social media, gráfica, transportadora,
    coworking, tratorista, vaqueiro, agrônomo, agrônoma,

    balconista, peão, carregador de feira, representante,

    boiadeiro, retireiro, ordenhador, safrista, apanhador de café, capataz, cerqueiro, inseminador,
    zootecnista, chapeiro, pizzaiolo, auxiliar de cozinha, recepcionista, folguista, panfleteiro,
    segundo fotógrafo, editor de vídeo, designer gráfico, web designer, copywriter, redator,
    ilustrador, assistente virtual, estamparia, comunicação visual, agenciador,
  `,
  merchants: `
    Google Ads, Meta Ads, Facebook Ads, Facebk, Instagram Ads, TikTok Ads, Mercado Ads,
    Shopee Ads, Contabilizei, Agilize, Conta Azul, ContaAzul, Omie, Bling, Tiny ERP, Olist, Totvs,
    Nuvemshop, Shopify, Loja Integrada, Wix, Hostinger, HostGator, Locaweb, GoDaddy, Registro.br,
    AWS, RD Station, Mailchimp, Melhor Envio, SuperFrete, Jadlog, Braspress, Printi, Sebrae, INPI,
    Alibaba,

    Saipos, Cardápio Web, Kyte, MarketUP, GestãoClick, eGestor, vhsys, eNotas, UpSeller, Yampi,
    Cartpanda, Frenet, Kangu, Fretebras, ManyChat, mLabs, HubSpot, Pipedrive, Semrush, Elementor,
    WordPress, Vercel, DigitalOcean, Heroku, Cloudflare, KingHost, Google Cloud, Azure, Envato,
    Freepik, Shutterstock, Pixieset, Alboom, AutoCAD, Autodesk, SketchUp, Revit, Promob, CorelDRAW,
    Jusbrasil, iClinic, Dental Cremer, Dental Speed, Sicao, Harald, Callebaut, Galvanotek, Syngenta,
    Coamo, Cooxupé, Coopercitrus, John Deere, Massey Ferguson, Valtra, FuturaIM,
  `,
  hints: `
    revenda, revender, maquininha, galpão, CNPJ, impulsionei,
    impulsionar, domínio, lavoura, plantio, colheita, safra, gado, pasto,

    frete,

    barraca, banca, freguesa, freguês, ateliê, vender, produção, meu negócio,



    terceirizei, job, comissão, cliente, post,



    chapa, carga, repus, repor,

    nota fiscal, sistema, atender,

    vendedora, atendente,

    vaca, boi, rebanho, bovino, suíno, roça, cafezal, ordenha, pastagem, capim, farelo, aviário,
    galinheiro, chiqueiro, apiário, agrícola, clientela, portfólio, estande, consignação, designer,
    programador, freelancer, plugin, preset, catálogo, brinde, escritório,


    salário, secretária, recepcionista, garçom extra,

    minhas obras,

    que eu vendo, que vendo,
  `,
};
