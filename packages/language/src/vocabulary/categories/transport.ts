import type { Topic } from '../topic.ts';

export const transport: Topic = {
  things: `
    gasolina, gasosa, gazolina, gasolina comum, gasolina aditivada, aditivada, etanol, diesel,
    disel, óleo diesel, diesel S10, GNV, gás veicular, gás do carro, kit gás, combustível,
    abastecimento, álcool no carro, álcool do carro, álcool no posto, tanque cheio, meio tanque,
    Arla, recarga do carro, eletroposto,

    ônibus, busão, buzão, buzu, busu, micro-ônibus, passagem de ônibus, passe de ônibus,
    tarifa de ônibus, cartão do ônibus, recarga do ônibus, metrô, passagem de metrô,
    bilhete de metrô, recarga do metrô, passagem de trem, bilhete de trem, BRT, VLT, monotrilho,
    trólebus, lotação, topique, topic, condução, transporte, transporte público,
    cartão de transporte, Bilhete Único, recarga do Bilhete Único, recarga do bilhete,
    passe escolar, passe estudantil, meia passagem, balsa, ferry, ferry boat, catraia,

    táxi, mototáxi, moto táxi, radiotáxi, bandeirada, corrida de táxi, corrida de aplicativo,
    corrida de app, carro de aplicativo, moto de aplicativo, bike compartilhada,
    aluguel de patinete,

    estacionamento, estacionamento rotativo, estacionamento do shopping, Zona Azul, área azul,
    parquímetro, valet, pedágio, tag de pedágio, free flow, vaga de estacionamento,
    vaga de garagem, aluguel da vaga, aluguel da garagem, mensalidade da garagem,

    troca de óleo, óleo de motor, óleo do carro, óleo da moto, óleo de câmbio, óleo de freio,
    filtro de óleo, filtro de ar, filtro de combustível, filtro de cabine, fluido de freio,
    aditivo de radiador, revisão do carro, revisão da moto, revisão do caminhão,
    conserto do carro, conserto da moto, conserto do caminhão, concerto do carro,
    concerto da moto, manutenção do carro, manutenção da moto, manutenção do caminhão,
    alinhamento, balanceamento, cambagem, funilaria, lanternagem, martelinho de ouro,
    pintura do carro, polimento do carro, polimento automotivo, vitrificação, insulfilm,
    insulfilme, lavagem do carro, lavagem da moto, lavação do carro, lavar o carro, lavar a moto,
    ducha no carro, limpeza de bico, ar do carro, ar-condicionado do carro, guincho, reboque,
    socorro mecânico,

    pneu, estepe, câmara de ar, remendo do pneu, recapagem, recauchutagem, calibragem, calota,
    roda do carro, roda de liga leve, freio, pastilha de freio, disco de freio, lona de freio,
    embreagem, kit de embreagem, cabo de embreagem, cabo do acelerador, amortecedor,
    suspensão do carro, bieleta, coxim, homocinética, rolamento, terminal de direção,
    caixa de direção, direção hidráulica, caixa de câmbio, caixa de marcha, câmbio do carro,
    correia dentada, vela de ignição, vela do carro, vela da moto, cabo de vela,
    bobina de ignição, bico injetor, injeção eletrônica, carburador, sonda lambda, catalisador,
    escapamento, radiador, ventoinha, válvula termostática, bomba de combustível, cabeçote,
    junta do cabeçote, virabrequim, cárter, alternador, motor de arranque, motor de partida,
    motor do carro, motor da moto, bateria do carro, bateria da moto, bateria automotiva,
    bateria Moura,

    para-brisa, parabrisa, limpador de para-brisa, palheta do limpador, para-choque, parachoque,
    paralama, retrovisor, capô, lataria, farol do carro, farol de milha, lâmpada do farol,
    lanterna traseira, vidro do carro, vidro elétrico, trava elétrica, buzina, chave do carro,
    alarme do carro, som do carro, som automotivo, central multimídia, tapete do carro,
    câmera de ré, sensor de ré, engate, peça do carro, peça da moto, kit relação, relação da moto,
    corrente da moto, baú da moto, carenagem, manete, guidão, capacete, viseira do capacete,
    conserto da bicicleta, conserto da bike, revisão da bike,

    seguro do carro, seguro da moto, seguro do caminhão, seguro do veículo, seguro auto,
    seguro veicular, proteção veicular, franquia do seguro, rastreador, aluguel da moto,
    carro por assinatura, entrada do carro, entrada da moto,

    gasolina Podium, V-Power, encher o tanque, enchi o tanque, completei o tanque, ônibus fretado,
    fretado, frescão, passagem da van, passagem da barca, van do trabalho, recarga do passe,
    táxi-lotação, Faixa Azul, ticket de estacionamento, diária do estacionamento,

    pivô da suspensão, bandeja da suspensão, bucha da bandeja, batente do amortecedor,
    mola do carro, feixe de molas, barra estabilizadora, barra axial, semieixo, trizeta, cardã,
    cubo de roda, tambor de freio, pinça de freio, sapata de freio, freio de mão, cilindro mestre,
    servo-freio, hidrovácuo, platô, trambulador, óleo de direção, óleo 5W30, óleo 20W50,
    óleo 10W40, óleo dois tempos, água desmineralizada, líquido de arrefecimento, arrefecimento,
    mangueira do radiador, bomba de óleo, bomba de gasolina, bomba injetora,
    bomba d'água do carro, correia do alternador, tensor da correia, corrente de comando,
    comando de válvulas, tucho, pistão, biela, bronzina, retentor, corpo de borboleta,
    módulo de injeção, sensor de rotação, silencioso do carro, scanner automotivo,
    carga na bateria, chupeta na bateria, desempeno de roda, rodízio de pneus, pneu remold,
    bico do pneu, conserto do pneu, vulcanização,

    airbag, cinto de segurança, capa de banco, capa de volante, capa do carro, capa da moto,
    banco do carro, banco da moto, porta do carro, maçaneta do carro, fechadura do carro,
    porta-malas, capota marítima, rack de teto, bagageiro, protetor de cárter, macaco hidráulico,
    chave de roda, cabo de chupeta, chave codificada, chave canivete, lâmpada do carro,
    lâmpada da moto, luz de freio, luz de ré, seta da moto, farol da moto, velocímetro, tacógrafo,
    película do carro, película automotiva, envelopamento, cera automotiva, shampoo automotivo,
    cheirinho do carro, higienização do carro, limpeza do carro, lavagem do motor, lavei o carro,
    lavei a moto, pintura da moto, polimento de farol, arrumar o carro, arrumar a moto,
    consertar o carro, consertar a moto, bauleto, pedaleira da moto, mata-cachorro,
    antena corta-pipa, coroa e pinhão, kit transmissão, luva de moto, selim,
    corrente da bicicleta, pneu da bicicleta,

    S10, correia, palheta, viseira, martelinho, alternativo, lancha, voadeira,
    rabeta, barco, catamarã, locomoção, Jaé, passe, lavagem,

    câmbio, conserto do câmbio,

    quinta roda, bolsa de ar, turbina, intercooler, cruzeta, carroceria, rodoar, engraxamento,
    lubrificação, ressolagem, bateria do caminhão, filtro Racor, para-barro, quebra-sol,
    calha de chuva, teto solar, máquina do vidro, boia do tanque, reservatório de água,
    cebolinha do óleo, coifa da homocinética, manga de eixo, ponta de eixo, fusível, polia,
    descarbonização, remap, repintura, cristalização, espelhamento, câmera veicular, kit multimídia,
    cadeirinha da bike,

    bengala da moto, óleo de bengala, pisca da moto, manopla, estator, retificador, trava de disco,
    intercomunicador, pedivela, movimento central, gancheira, catraca da bike, pedal da bike,
    corrente da bike, peça da bike, peça da bicicleta, manutenção da bike, manutenção da bicicleta,
    revisão da bicicleta, aluguel de bike, aluguel de bicicleta, cadeado da bike, bomba de ar,
    remendo, tubeless, pau de arara, cartão TOP, cartão Ótimo, cartão TRI,
  `,
  places: `
    posto, posto de gasolina, posto de combustível, auto posto, autoposto, oficina,
    oficina mecânica, mecânico, mecânica, auto center, autocenter, centro automotivo,
    autoelétrica, auto elétrica, autoelétrico, auto elétrico, eletricista automotivo,
    eletricista do carro, autopeças, auto peças, motopeças, moto peças, borracharia, borracheiro,
    funileiro, lanterneiro, retífica, desmanche, concessionária, bicicletaria, bicicletário,
    lava-jato, lavajato, lava a jato, lava-rápido, lava car, lavacar, estética automotiva,
    flanelinha, guardador de carro, manobrista, taxista, mototaxista, motorista de aplicativo,
    perueiro,

    posto de GNV, garagista, guincheiro, chapeador, chapeação, capotaria, tapeçaria automotiva,
    chaveiro automotivo, lava-auto, lava-carro, ferro-velho, loja de pneus, motorista do Uber,
    topiqueiro, balseiro,

    frentista, barqueiro,

    auto vidros, auto som, molejeiro, torneiro, tornearia, recapadora, car wash, parking,
    derivados de petróleo, bike shop,
  `,
  merchants: `
    Uber, UberX, Uber Moto, Uber Black, Uber Comfort, Uber Trip, Ubertrip, uberzinho, 99Pop,
    99 Pop, 99Moto, 99Táxi, 99app, app 99, inDrive, inDriver, Cabify, BlaBlaCar, Lady Driver,
    Garupa App, Ubiz Car, Urbano Norte, Tembici, Bike Itaú, Whoosh, Mottu, Kovi,

    Ipiranga, Posto Ipiranga, Shell, Posto Shell, Shell Box, Posto BR, Posto Petrobras, Posto Ale,
    Texaco, Premmia, Lubrax, Jet Oil, ConectCar, Veloe, Taggy, Move Mais, tag Sem Parar, Estapar,
    Zul Digital, Multipark, Indigo Park, AutoBAn, CCR, Ecovias, EcoRodovias, Ecopistas, Ecosul,
    Arteris, ViaOeste, NovaDutra, Entrevias, Eixo SP,

    SPTrans, CPTM, EMTU, ViaQuatro, ViaMobilidade, Autopass, Riocard, cartão Jaé, SuperVia,
    MetrôRio, Trensurb, Metrofor, CBTU, BHBus, Urbs, SalvadorCard, Sitpass, DPaschoal, PneuStore,
    Pirelli, Michelin, Goodyear, Firestone, Bridgestone, Heliar, Autoglass, Carglass, AutoZone,
    MercadoCar,

    Rodoil, Dislub, Petrobahia, Posto Carrefour, Castrol, Havoline, Motul, Yamalube, Dunlop,
    Cofap, Della Via, Campneus, Jocar, Connect Parts, Ituran, Suhai, Azul Seguros, Youse, ViaSul,
    ViaLagos, Ecoponte, Intervias, Rodoanel, Lamsa, Rota das Bandeiras, Pare Bem, Uber Flash,
    Uber Pending, 99 Tecnologia, Rota 77, Maxim,

    Bardahl, Petronas, Mobil, Abastece Aí, Nakata, Monroe, Fras-le, NGK, Tecfil, Vonixx, Levorin,
    Metzeler, Hankook, Pro Tork, Norisk, LS2, Sascar, Autotrac, Tokio Marine, HDI, Loovi, Zarp,
    Turbi, EPR, Via Paulista, Rota do Oeste, Bike Sampa, Bike Rio,
  `,
  hints: `
    carro, moto, motoca, caminhão, caminhonete, van, kombi, perua, veículo, trem, barca, coletivo,
    passagem, corrida, motorista, cobrador, tanque, revisão, motor, suspensão, farol,
    polimento, geometria, abasteci, abastecer, abasteceu, abastecemos, abastecida, estacionei,
    estacionar, Sem Parar, SemParar, Petrobras, Honda, Yamaha, Fiat, Chevrolet, Volkswagen,
    Toyota, Hyundai, Renault, HB20, Onix, Corolla, Kwid, Saveiro, Hilux, Fusca, Biz,

    carona, travessia,

    ⛽, 🚗, 🚕, 🚌, 🚇, 🏍, 🛵, 🅿,

    Palio, Celta, Corsa, Prisma, Siena, Argo, Cronos, Mobi, Strada, Toro, Fiorino, Doblò, Punto,
    Uno, Voyage, Virtus, Jetta, Nivus, T-Cross, Amarok, Parati, Fox, CrossFox, Fiesta, EcoSport, Ka,
    Ranger, Escort, Cobalt, Cruze, Spin, Tracker, Astra, Vectra, Meriva, Zafira, Monza, Chevette,
    Opala, Kadett, Civic, HR-V, Etios, Yaris, SW4, Creta, Tucson, Sandero, Logan, Duster, Clio,
    Kicks, Frontier, Renegade, Compass, Pajero, L200, Tiggo, Ford, Jeep, Nissan, Peugeot, Citroën,
    Mitsubishi, Kia, Chery, BYD, BMW, Audi, VW,

    Titan, CG, Bros, XRE, Twister, PCX, NMax, YBR, Factor, Crosser, Lander, Hornet, Shineray, Dafra,
    Suzuki, Kawasaki, Harley, scooter, lambreta, motinha, motocicleta, Scania, Volvo, Iveco, DAF,
    Sprinter, Ducato, carreta, bitrem, picape, automóvel, carango, possante, auto, automotivo,
    automotiva, veicular, rodovia, mobilidade, roda, aro, volante, marcha, ignição, lubrificante,
    aditivo, graxa, calibrar, alinhar, guinchar,

    Gol,

    caranga,

    álcool, taxímetro,

    viação,
  `,
};
