import type { Topic } from '../topic.ts';

export const housing: Topic = {
  things: `
    aluguel, aluguéis, aluguer, alugel, aluguel da casa, aluguel do apartamento, aluguel do apê,
    aluguel do quarto, moradia, condomínio, condo, taxa de condomínio, taxa condominial,
    cota condominial, fundo de reserva, taxa de mudança, caução, seguro-fiança,
    seguro residencial, seguro da casa, seguro incêndio, associação de moradores, mudança de casa,
    frete da mudança, caminhão de mudança, carreto, guarda-móveis, self storage,

    reforma, reforminha, reforma da casa, obra da casa, empreitada, material de construção,
    material da obra, material elétrico, material hidráulico, pintura da casa,
    pintura do apartamento, pintura do quarto, pintura da parede, impermeabilização, infiltração,
    vazamento, goteira, desentupimento, encanamento, fiação, instalação elétrica, terraplanagem,
    caçamba, entulho, poço artesiano, limpa-fossa, fossa, dedetização, detetização,
    descupinização, desratização, jardinagem, capina, roçagem, poda de árvore, corte de grama,
    cortar a grama, limpeza do terreno, limpeza do quintal, limpeza da piscina, cloro da piscina,
    manutenção da piscina, manutenção da casa,

    conserto da geladeira, conserto do fogão, conserto da máquina, conserto da máquina de lavar,
    conserto do micro-ondas, conserto do chuveiro, conserto do portão, conserto do freezer,
    conserto do ventilador, conserto do ar-condicionado, instalação do ar,
    instalação do ar-condicionado, limpeza do ar, limpeza do ar-condicionado,
    manutenção do ar-condicionado, gás do ar-condicionado, gás da geladeira, montagem de móveis,
    montagem do guarda-roupa, limpeza do sofá, higienização do sofá, lavagem de tapete,
    cópia de chave,

    cimento, argamassa, rejunte, reboco, chapisco, contrapiso, concreto usinado, saco de cal,
    areia lavada, areia grossa, areia fina, areia média, metro de areia, caminhão de areia, brita,
    pedrisco, tijolo, bloco de concreto, bloco cerâmico, lajota, vergalhão, treliça, viga, caibro,
    ripa, sarrafo, madeirite, MDF, arame, telha, telhado, cumeeira, calha, rufo, manta asfáltica,
    impermeabilizante, gesso acartonado, forro de gesso, forro de PVC, drywall, sanca, piso,
    piso laminado, piso vinílico, porcelanato, azulejo, revestimento, rodapé, soleira, granito,
    mármore, andaime, betoneira,

    tinta de parede, lata de tinta, galão de tinta, tinta acrílica, tinta látex,
    esmalte sintético, massa corrida, massa acrílica, grafiato, selador, verniz, thinner,
    aguarrás, rolo de pintura, lixa de parede, trincha, cano, cano de PVC, tubo de PVC,
    cola de cano, veda-rosca, torneira, sifão, vaso sanitário, assento sanitário, caixa acoplada,
    válvula de descarga, caixa d'água, caixa de água, caixa dágua, caixa de gordura, bomba d'água,
    chuveiro, resistência do chuveiro, ducha higiênica, box do banheiro, Blindex, boiler,
    aquecedor a gás, disjuntor, interruptor, fio elétrico, fita isolante, conduíte, quadro de luz,
    plafon, placa solar, painel solar, parafuso, dobradiça, fechadura, maçaneta, cadeado, portão,
    motor do portão, controle do portão, interfone, campainha, cerca elétrica, concertina,
    câmera de segurança, alarme da casa, rede de proteção, tela mosquiteira, toldo, esquadria,
    corrimão, móveis planejados, armário planejado, cozinha planejada,

    faxina, faxinão, diária da faxina, limpeza da casa, limpeza pós-obra, salário da empregada,
    salário da doméstica, eSocial doméstico, lavagem de roupa, lavar roupa, passar roupa,
    lavagem de edredom, lavagem a seco,

    aluguel da kitnet, aluguel do barraco, aluguel da república, taxa extra do condomínio,
    rateio do condomínio, vistoria do imóvel, puxadinho, edícula, alicerce, baldrame, alvenaria,
    demolição, muro de arrimo, calçamento, pergolado, deck de madeira, projeto da casa,
    planta da casa, retelhamento, conserto do telhado, conserto da porta, conserto da janela,
    conserto da pia, conserto da descarga, conserto do tanquinho, conserto do aquecedor,
    conserto do forno, reforma do sofá, troca de fechadura, instalação do chuveiro,
    instalação do ventilador, conversão do fogão, limpeza de calha, limpeza de estofado,
    limpeza do colchão, controle de pragas, sinteco, raspagem de taco, caça-vazamento,
    aterramento,

    cal hidratada, cimento queimado, cimento cola, cimentcola, graute, saibro, pó de pedra,
    pedra brita, seixo, saco de areia, carrada de areia, milheiro de tijolo, tijolo baiano,
    bloco estrutural, cobogó, canaleta, bloquete, paver, piso intertravado, barra de ferro,
    coluna de ferro, malha pop, arame recozido, metalon, pontalete, tábua de pinus,
    chapa de compensado, assoalho, lambril, placa cimentícia, placa de gesso, moldura de gesso,
    telha sanduíche, telha de barro, fibrocimento, policarbonato, manta líquida, lona preta,
    alambrado, gradil, grade da janela, guarda-corpo, peitoril, pingadeira, ardósia, ladrilho,
    pastilha de vidro, piso de cerâmica, espaçador de piso, nivelador de piso, cantoneira,
    mão francesa, papel de parede, painel ripado, carpete,

    porta de madeira, porta de alumínio, porta de correr, porta sanfonada, porta do banheiro,
    porta do quarto, batente da porta, alizar de porta, janela de alumínio, vitrô, basculante,
    veneziana, vidro temperado, vidro da janela, trinco, ferrolho, olho mágico, videoporteiro,
    porteiro eletrônico, sensor de presença, tinta epóxi, tinta emborrachada, tinta spray,
    tinta de piso, fundo preparador, zarcão, textura de parede, fita crepe, pincel de parede,
    desempenadeira, colher de pedreiro, disco de corte, broca, eletrodo de solda, rebite, arruela,
    chumbador, bucha e parafuso, abraçadeira, espuma expansiva, silicone de vedação, selante PU,
    cola de madeira, Durepoxi,

    joelho de PVC, luva de PVC, cano de esgoto, registro do chuveiro, registro de gaveta,
    reparo da descarga, caixa de descarga, boia da caixa, engate flexível, caixa sifonada,
    pia da cozinha, pia do banheiro, cuba da pia, gabinete do banheiro, lavatório,
    bancada da cozinha, tanque de lavar roupa, tampa do vaso, monocomando, pressurizador,
    cisterna, bomba do poço, bomba da piscina, aquecedor solar, mangueira do gás, registro do gás,
    cabo flexível, rolo de fio, eletroduto, caixinha de luz, quadro de distribuição,
    padrão de energia, padrão de luz, ponto de luz, bocal de lâmpada, soquete de lâmpada,
    refletor, fita de LED, painel de LED, fotocélula, energia solar, grama esmeralda,
    grama sintética, placa de grama, terra adubada, terra vegetal, mangueira de jardim,
    paisagismo,

    areia de obra, gesso, cerâmica, lixa, pincel, silicone, conexão de PVC, registro de água,
    bancada, lâmpada, grade, cerca, alarme, entupimento, bucha, roçada, poda, grama,
    adubo de jardim, muda de planta, cloro, lenha,

    conserto da lavadora, conserto da secadora, conserto da lava e seca, conserto da lava-louças,
    conserto do cooktop, conserto da coifa, conserto do purificador, conserto do bebedouro,
    conserto do liquidificador, conserto da air fryer, conserto do aspirador, conserto da cafeteira,
    conserto da batedeira, conserto do frigobar, conserto do microondas, conserto do sofá,
    conserto do armário, conserto do guarda-roupa, conserto da persiana, concerto da geladeira,
    concerto do fogão, concerto da máquina de lavar, arrumar a geladeira, arrumar o fogão,
    arrumar a máquina de lavar, consertar a geladeira, consertar o fogão,
    consertar a máquina de lavar, consertar o ar-condicionado, consertar o micro-ondas,
    manutenção da geladeira, manutenção do fogão, manutenção da máquina de lavar,
    manutenção do aquecedor, motor da geladeira, borracha da geladeira, peça da geladeira,
    peça do fogão, peça da máquina de lavar, placa da máquina, técnico da máquina de lavar,
    termostato, capacitor, higienização do ar-condicionado, instalação da cortina,
    instalação do varal, montagem do armário, montagem da cama, lavagem do sofá, lavagem de cortina,
    lavagem do colchão,

    manilha, sumidouro, biodigestor, aterro, retroescavadeira, caminhão de terra, concretagem,
    pré-moldado, estribo, tapume, compensado, tábua, divisória, corrediça, puxador, fórmica,
    fita de borda, cola de contato, veda-porta, massa plástica, cupinicida, formicida, raticida,
    veneno de rato, ratoeira, algicida, barrilha, clarificante, filtro da piscina, capa da piscina,
    motor da piscina, areia do filtro, niple, flange, cola PVC, ducha, bidê, exaustor, arandela,
    dimmer, reator, eletrocalha, claraboia, mezanino, chaminé, lareira, tela de proteção,
    chave da casa, multa do condomínio, chamada extra, entrada da casa, entrada do terreno,
    limpeza do lote, húmus, substrato, argila expandida, esterco,

    muda de rosa, muda de flor, muda de árvore,

    lavar o sofá,
  `,
  places: `
    imobiliária, senhorio, locador, dono da casa, dono do apartamento, síndico, síndica, zelador,
    zeladora, vigia da rua, guarda da rua, guarda noturno, diarista, faxineira, faxineiro,
    empregada, empregada doméstica, doméstica, moça da limpeza, passadeira, lavadeira, lavanderia,
    tinturaria, jardineiro, piscineiro,

    pedreiro, servente, ajudante de pedreiro, mestre de obras, empreiteiro, empreiteira,
    encanador, encanadora, bombeiro hidráulico, eletricista, eletrecista, pintor, pintora,
    gesseiro, azulejista, telhadista, calheiro, marceneiro, marceneira, marcenaria, carpinteiro,
    serralheiro, serralheria, vidraceiro, vidraçaria, marmoraria, chaveiro, montador,
    montador de móveis, marido de aluguel, tapeceiro, estofador, arquiteto, arquiteta,
    designer de interiores, paisagista, dedetizadora, desentupidora, técnico da geladeira,
    técnico do ar, madeireira, ferragem, ferragista, loja de tintas, loja de construção,
    depósito de construção, home center,

    administradora do condomínio, senhoria, dona da casa, dona do apartamento,
    corretor de imóveis, arrumadeira, moça da faxina, secretária do lar, personal organizer,
    capinador, roçador, podador, poceiro, calceteiro, ladrilheiro, marmorista, soldador,
    dedetizador, refrigerista, antenista, engenheiro civil, topógrafo, casa de construção,
    casa de ferragens, casa de tintas, loja de ferragens, olaria, serraria, concreteira,
    estofaria,

    babá,

    caseiro, cozinheira, engenheiro,

    técnico,

    mat constr, construtora, incorporadora, refrigeração, climatização, hidráulica, decorador,
    decoradora, garden center, viveiro de plantas, pensionato, coliving, governanta, baby sitter,
    babysitter,
  `,
  merchants: `
    QuintoAndar, Quinto Andar, CredPago, Leroy Merlin, Leroy, Telhanorte, Telha Norte, Sodimac,
    Dicico, Obramax, Ferreira Costa, Cassol, Balaroti, Tumelero, Lojas Quero-Quero, Chatuba,
    Amoedo, Carajás Home Center, Redemac, Tintas MC, Suvinil, Tintas Coral, Sherwin-Williams,
    Quartzolit, Vedacit, Brasilit, Eternit, Amanco, Lorenzetti, Docol, Portobello, 5àsec,
    Lavô Lavanderia, OMO Lavanderia, Maria Brasileira, Mary Help, GetNinjas, Verisure,

    Lello Condomínios, Superlógica, Auxiliadora Predial, Housi, Todimo, Cacique Home Center,
    BR Home Centers, Tend Tudo, TendTudo, Casa do Construtor, Politintas, Votoran, Lukscolor,
    Eucatex, Iquine, Hydronorth, Fortlev, Celite, Incepa, Sasazaki, Todeschini, Italínea,
    Dell Anno, Lavanderia 60 Minutos, Parafuzo, Triider, Porto Serviço,

    MRV, Cyrela, Krona, Hydra, Pado, Papaiz, Sika, Viapol, C&C, Castelatto, Lavup, DryClean,
  `,
  hints: `
    apartamento, apê, apto, kitnet, quitinete, república, imóvel, proprietário, proprietária,
    porteiro, vigia, obra, mudança, pintura, tinta, parede, muro, janela, quintal, banheiro,
    calçada, madeira, prego, tomada, descarga, resistência, cond,

    pia, ralo, laje, cascalho,

    🏠,

    construção,

    conserto, reparo, instalação,

    concerto,

    porta, varanda, sacada, lavabo, área de serviço, cozinha, quarto, jardim, horta, planta,
    suculenta, samambaia, cacto, cupim, mofo, rachadura, elétrica, mangueira, vidro, terreno,
    prédio, edifício, residencial, barraco, roçar, podar, rebocar, desentupir, dedetizar,
    engenharia,

    garagem,

    podou, árvore,
  `,
};
