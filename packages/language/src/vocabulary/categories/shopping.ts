import type { Topic } from '../topic.ts';

export const shopping: Topic = {
  things: `
    roupa, roupinha, vestuário, roupa de academia, roupa de bebê, roupa de praia, roupa de festa,
    roupa íntima, camisa, camiseta, camisa de time, camisa polo, camisa social, blusa, blusinha,
    brusinha, blusão, regata, cropped, body, baby look, moletom, moleton, casaco, jaqueta, japona,
    corta-vento, suéter, cardigã, colete, blazer, paletó, terno, gravata, agasalho, calça,
    calça jeans, jeans, legging, pantalona, bermuda, short, shortinho, calção, vestido,
    vestidinho, vestido de festa, minissaia, saia jeans, saia longa, saia midi, macacão, pijama,
    camisola, baby doll, roupão, cueca, calcinha, sutiã, lingerie, meia-calça, par de meias,
    biquíni, maiô de praia, sunga, canga, saída de praia, jaleco, quimono, capa de chuva, enxoval,
    conserto de roupa, ajuste de roupa, barra da calça, bainha, tecido, zíper, aviamento, novelo,

    calçado, sapato, sapatinho, sapatênis, sapatilha, tênis, tênis de corrida, chuteira, sandália,
    rasteirinha, chinelo, chinela, tamanco, scarpin, salto alto, mocassim, alpargata, papete,
    pantufa, botina, coturno, galocha, par de botas, bota de couro, mochila, pochete, nécessaire,
    bolsa de couro, carteira de couro, mala de viagem, mala de rodinha, cinto, boné, chapéu,
    gorro, cachecol, echarpe, óculos de sol, óculos escuros, guarda-chuva, sombrinha, relógio,
    joia de ouro, semijoia, bijuteria, biju, brinco, pulseira, anel, anéis, aliança, pingente,
    gargantilha, correntinha, tiara,

    celular novo, smartphone, iPhone, iPad, MacBook, AirPods, Apple Watch, Galaxy, Redmi, Moto G,
    tablet, notebook, laptop, Chromebook, computador, PC gamer, monitor, teclado, mouse, mousepad,
    webcam, impressora, cartucho, tinta de impressora, toner, pen drive, pendrive, HD externo,
    SSD, memória RAM, placa de vídeo, placa-mãe, cartão de memória, roteador, nobreak,
    estabilizador, filtro de linha, fone, fone de ouvido, fone bluetooth, headset, headphone,
    caixa de som, caixinha de som, soundbar, microfone, carregador, power bank, cabo USB,
    cabo HDMI, cabo do celular, adaptador, capinha, capa de celular, película, suporte de celular,
    tela do celular, bateria do celular, conserto do celular, conserto do notebook,
    conserto do computador, formatação, smartwatch, smartband, Kindle, Echo Dot, Chromecast,
    Fire Stick, TV Box, televisão, televisor, smart TV, controle remoto, projetor,
    câmera fotográfica, GoPro, drone, tripé, ring light,

    eletrodoméstico, geladeira, refrigerador, freezer, frigobar, fogão, cooktop, forno elétrico,
    micro-ondas, microondas, coifa, depurador, máquina de lavar, máquina de lavar roupa, lavadora,
    lava e seca, tanquinho, secadora, lava-louças, air fryer, airfryer, fritadeira,
    liquidificador, batedeira, mixer, multiprocessador, sanduicheira, torradeira, cafeteira,
    máquina de café, chaleira, espremedor, pipoqueira, purificador, purificador de água,
    filtro de barro, filtro de água, bebedouro, ventilador, ar-condicionado, climatizador,
    umidificador, aquecedor, aspirador, aspirador de pó, robô aspirador, ferro de passar,
    tábua de passar, máquina de costura,

    móveis, mobília, sofá, sofá-cama, poltrona, pufe, rack, painel de TV, estante, prateleira,
    aparador, mesa de jantar, mesa de centro, mesa de cabeceira, mesinha, cadeira gamer,
    cadeira de escritório, cadeira de praia, banqueta, escrivaninha, cama box, beliche, cabeceira,
    colchão, guarda-roupa, roupeiro, armário, cômoda, sapateira, criado-mudo, berço,
    carrinho de bebê, bebê conforto, cadeirinha, babá eletrônica,

    roupa de cama, jogo de cama, lençol, fronha, edredom, edredon, cobertor, colcha, travesseiro,
    almofada, toalha, toalha de banho, toalha de mesa, cortina, persiana, tapete, capacho,
    espelho, abajur, luminária, lustre, porta-retrato, decoração, enfeite, árvore de Natal,
    pisca-pisca, vaso de planta, rede de dormir, cabide, varal, lixeira, cesto de roupa,
    caixa organizadora, panela, panela de pressão, panela elétrica, panela de arroz,
    jogo de panelas, frigideira, cuscuzeira, assadeira, forma de bolo, talher, faqueiro,
    jogo de pratos, jogo de copos, aparelho de jantar, xícara, caneca, garrafa térmica,
    copo térmico, copo Stanley, caixa térmica, escorredor, utensílio, churrasqueira, guarda-sol,

    ferramenta, furadeira, parafusadeira, esmerilhadeira, lixadeira, martelo, alicate,
    chave de fenda, trena, serrote, lavadora de alta pressão, brinquedo, brinquedinho, boneca,
    boneco, pelúcia, ursinho, Lego, Barbie, Hot Wheels, Funko, quebra-cabeça, velotrol, patins,
    patinete, skate, bicicleta, bola de futebol, compra online, compra na internet,
    compra pela internet,

    camisa do Flamengo, camisa da seleção, top de academia, calça de moletom, conjuntinho,
    sobretudo de lã, pulôver, poncho, bombacha, pilcha, xale, bandana, suspensório,
    cinta modeladora, samba-canção, meião, cadarço, pulseira de relógio, bateria de relógio,
    colar de prata, corrente de prata, corrente de ouro, cordão de ouro, cordão de prata,
    bracelete, broche,

    adega climatizada, cervejeira, máquina de pão, panificadora elétrica, moedor de café,
    balança de cozinha, tábua de carne, jogo de facas, pote de vidro, pote hermético, marinex,
    pirex, leiteira, bule, fruteira de mesa, jogo americano, sousplat, cristaleira, penteadeira,
    colchonete, colchão inflável, capa de sofá, cobre-leito, mosquiteiro, cercadinho,
    andador de bebê, banheira de bebê, carrinho de controle remoto, carrinho de mão,
    cortador de grama, roçadeira, motosserra, serra elétrica, enxada,

    pisante,

    scrub, pijama cirúrgico, pala, maiô, processador, pilha, extensão, antena, copo, taça, cuia,
    bomba de chimarrão, balde, bacia, mamadeira, chupeta, isopor, cooler, bugiganga, quinquilharia,

    amplificador, pedal de guitarra, pedaleira, instrumento, instrumento musical, mesa de som,
    esteira, esteira ergométrica, bicicleta ergométrica, anilha, halter,

    PS5, PS4,

    violão, guitarra, contrabaixo, cavaquinho, ukulele, viola caipira, violino, violoncelo, sanfona,
    acordeon, flauta, saxofone, trompete, clarinete, pandeiro, cajón, berimbau, atabaque, zabumba,
    piano digital, bateria eletrônica, afinador, metrônomo, interface de áudio, controladora,
    toca-discos, vitrola, cabo P10,

    raquete, raqueteira, raquete de beach tennis, bola de vôlei, bola de basquete, bola de futsal,
    caneleira, luva de boxe, protetor bucal, saco de pancada, corda de pular, kettlebell,
    faixa elástica, coqueteleira, squeeze, óculos de natação, touca de natação, pé de pato,
    prancha de surf, collant, bretelle, barraca de camping, saco de dormir, fogareiro, lampião,
    cantil, canivete, binóculo, telescópio, hoverboard, longboard, arreio, cabresto, espora,
    berrante,

    trocador de bebê, canguru de bebê, sling, cueiro, babador, mordedor, chocalho, naninha, tip top,
    saída de maternidade, cadeira de alimentação, cadeirão, bomba de leite, bombinha de leite,
    penico, troninho, fralda de pano, triciclo, slime, massinha, Nerf, Playmobil, Baby Alive,
    bebê reborn, Labubu, Beyblade, ioiô, bambolê, escorregador, fantasia infantil,

    salopete, corset, corselet, espartilho, parka, anorak, fleece, segunda pele, ceroula, tanga,
    sainha, chemise, kaftan, smoking, aluguel de terno, aluguel de vestido, aluguel de roupa,
    aluguel de fantasia, véu, grinalda, abotoadura, avental, dólmã, boina, turbante, touca,
    balaclava, mule, babuche, sandalinha, clutch, ecobag, shoulder bag, frasqueira, maleta,
    tornozeleira, choker, berloque, escapulário, crucifixo, imagem de santo, presilha,
    piranha de cabelo, xuxinha, laço de cabelo,

    PlayStation, Xbox, Nintendo Switch, videogame, joystick, DualSense, controle do Xbox, óculos VR,
    placa de captura, bateria do notebook, hub USB, repetidor, cabo de rede, cabo tipo C,
    conector de carga, impressora 3D, filamento, gimbal, lente da câmera, Instax, Polaroid, AirTag,
    Mi Band, Amazfit, iMac, Mac Mini, Apple Pencil, IdeaPad, ThinkPad, Inspiron, Vivobook, Zenfone,
    Roku, conversor digital, parabólica, radinho, walkie-talkie, pau de selfie, popsocket,
    conserto da TV, troca de tela,

    secador, secador de cabelo, prancha de cabelo, babyliss, modelador de cachos, vaporizador,
    centrífuga, omeleteira, iogurteira, prensa francesa, coador, peneira, ralador, espátula, concha,
    escumadeira, fouet, abridor, saca-rolha, amolador, garfo, tigela, jarra, saladeira, açucareiro,
    saleiro, galheteiro, porta-tempero, caçarola, caldeirão, wok, refratário, pilão, pano de prato,
    mop, espanador, cesto, cabideiro, gaveteiro, treliche, bicama, estrado, espreguiçadeira,
    ombrelone, gazebo, namoradeira, puff, blackout, moldura, cachepô, castiçal, vela aromática,
    difusor, incenso, guirlanda, presépio, bibelô, despertador, lanterna, tesoura, raquete elétrica,

    martelete, serra mármore, serra circular, tico-tico, tupia, plaina, compressor,
    máquina de solda, ferro de solda, multímetro, nível a laser, chave inglesa, chave Allen,
    chave Philips, jogo de chaves, marreta, talhadeira, formão, facão, foice, picareta, rastelo,
    cavadeira, regador, tesoura de poda, soprador, estilete, cola quente, Super Bonder, viés,
    velcro, entretela, tricoline, viscose, linha de costura,

    peita,

    bombeta,
  `,
  places: `
    shopping, loja de roupa, loja de calçados, loja de departamento, loja de móveis,
    loja de eletrônicos, loja de brinquedos, loja de utilidades, loja de variedades, boutique,
    butique, brechó, bazar, outlet, camelô, camelódromo, sapataria, sapateiro, costureira,
    costureiro, alfaiate, armarinho, joalheria, relojoaria, relojoeiro, assistência técnica,
    sex shop, marketplace,

    25 de Março,

    importados, Brás, Saara, Santa Ifigênia, Feira dos Importados, Paraguai,

    eletromóveis, eletroeletrônicos, multimarcas, malharia, camisaria, chapelaria, colchoaria,
    surf shop, artigos esportivos, artigos religiosos, utilidades domésticas, lojão, antiquário,
    ourives, bordadeira, sacoleira, engraxate, feira da madrugada, Sulanca,
  `,
  merchants: `
    Mercado Livre, MercadoLivre, Shopee, Shoppe, Shope, Shein, Amazon, Amazon Marketplace,
    AmazonMktplc, AMZN, AliExpress, Ali Express, Temu, TikTok Shop, eBay, OLX, Elo7, Magalu,
    Magazine Luiza, Americanas, Lojas Americanas, Casas Bahia, Ponto Frio, Pontofrio, Fast Shop,
    KaBuM, Pichau, Terabyte, Havan, Lojas Cem, Lojas Colombo, Gazin, Bemol, Armazém Paraíba,
    Eletrozema, Benoit, Lebes, Koerich, Zenir, Polishop, Daiso, Miniso, Le Biscuit, Casa & Vídeo,
    Casa e Vídeo,

    Renner, Riachuelo, C&A, CeA, Zara, H&M, Lojas Marisa, Pernambucanas, Torra Torra, Lojas Torra,
    Caedu, Besni, Lojas Pompéia, Hering, Malwee, Youcom, Colcci, Farm Rio, Osklen, Aramis,
    Lacoste, Levi's, Calvin Klein, Lupo, Loungerie, Puket, Dafiti, Zattini, Privalia, Netshoes,
    Centauro, Decathlon, Track&Field, Nike, Adidas, Puma, Mizuno, Asics, Olympikus, New Balance,
    All Star, Havaianas, Crocs, Arezzo, Schutz, Anacapri, Usaflex, Vizzano, Moleca, Di Santinni,
    Vivara, Rommanel, Chilli Beans, Ray-Ban,

    Samsung, Xiaomi, Motorola, Apple Store, iPlace, Dell, Lenovo, Acer, Asus, LG, JBL, Philco,
    Brastemp, Electrolux, Britânia, Mondial, Tramontina, Tupperware, Tok&Stok, Tok Stok, Mobly,
    MadeiraMadeira, Madeira Madeira, Westwing, Camicado, Marabraz, Ortobom, MMartan, Ri Happy,
    PBKids,

    Richards, Ellus, Dudalina, Brooksfield, Animale, Le Lis, Shoulder, Cantão, Lança Perfume,
    Morena Rosa, Sawary, Damyller, John John, Tommy Hilfiger, Ralph Lauren, Hugo Boss, Polo Wear,
    TNG, Insider, Oakley, Quiksilver, Billabong, Hurley, Rip Curl, Mormaii, Reebok, Under Armour,
    Umbro, Topper, Kappa, Skechers, Hoka, Timberland, Columbia, The North Face, Kenner, Rider,
    Grendene, Azaleia, Dakota, Ramarim, Via Marte, Piccadilly, Bottero, Modare, Ferracini, Mr. Cat,
    Santa Lolla, Carmen Steffens, Sonho dos Pés, Paquetá, World Tennis, Artwalk, Authentic Feet,
    Valisere, DeMillus, Duloren, Trifil, Intimissimi, Zorba, Mash, Carter's, Lilica Ripilica,
    Brandili, Kyly, Pampili, Klin, Gucci, Louis Vuitton, Prada, Kipling, Samsonite, Bagaggio,
    Le Postiche, Sestini, Swarovski, Morana, Monte Carlo Joias, Technos, Casio, Orient, Studio Z,
    Leader,

    Consul, Walita, Philips, Oster, Cadence, Midea, Elgin, Gree, Panasonic, Sony, TCL, AOC, Semp,
    Multilaser, Intelbras, Logitech, Redragon, Razer, HyperX, Kingston, SanDisk, Epson, Canon,
    Nikon, DJI, Garmin, Huawei, Realme, Infinix, Baseus, Anker, Esmaltec, Colormaq, WAP, Kärcher,
    Makita, DeWalt, Vonder, Black+Decker, Stihl, Loja do Mecânico, Brinox, Buddemeyer, Karsten,
    Artex, Etna, Eletrosom, Taqi, Fujioka, Multicoisas, Imaginarium, Shoptime, Submarino, Caloi,
    Oggi, Giannini, Tagima, Galzerano, Burigotto, Fisher-Price, Mattel, Hasbro, Alô Bebê,
  `,
  hints: `
    loja, lojinha, comprinha, magazine, celular, cel, TV, PC, câmera, eletrônico, bolsa,
    saia, bota, colar, mala, luva, acessório, mesa, forno, quadro, manta, escada, bike, bola,
    look,

    cama, Alexa, Pandora, macaquinho, cadeira,

    eletro, modas, confecções, variedades, store, shop,

    meias,

    fashion, wear, kids, têxtil, malha, utilidades, informática, decor, fantasia, laço, elástico,
    botão, agulha, pano, vaso, pote, vasilha, louça, bandeja, garrafa, balança, cabo, console,
    gabinete, rádio, split, prancha, piano, gaita, viola, pipa, gadget, tranqueira, muamba,
    achadinho, Black Friday, liquidação, Stanley, Melissa,

    manto,

    rede,
  `,
};
