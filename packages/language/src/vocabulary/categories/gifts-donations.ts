import type { Topic } from '../topic.ts';

export const giftsDonations: Topic = {
  things: `
    presente, presentinho, presentão, presente de aniversário, presente de casamento,
    presente de Natal, lembrancinha, vale-presente, cartão presente, amigo secreto, amiga secreta,
    amigo oculto, amiga oculta, amigo chocolate, amigo da onça, lista de casamento,
    gravata do noivo, cota de lua de mel, chá de bebê, chá de fralda, chá de panela,
    chá de cozinha, chá de casa nova, chá revelação, chá bar, buquê, buquê de flores, ramalhete,
    arranjo de flores, cesta de café da manhã, cesta de Natal, cesta de chocolate, ovo de Páscoa,
    cartão de aniversário, papel de presente, caixinha de Natal, caixinha de fim de ano,

    doação, donativo, caridade, esmola, vaquinha, vaquinha online, rifa, ação entre amigos,
    ação social, arrecadação, apadrinhamento, sacolinha de Natal, campanha do agasalho,
    campanha solidária, Natal solidário, almoço beneficente, jantar beneficente,
    bingo beneficente, bazar beneficente, financiamento coletivo, dízimo, ofertório,
    oferta da igreja, oferta na igreja, oferta do culto, oferta no culto, oferta da missa,
    oferta missionária, primícia, oferenda, intenção de missa,

    óbolo, coleta da igreja, cesta de café, festa da padroeira,

    taxa do batizado, taxa de batismo, espórtula, oferta de missões, oferta de gratidão,
    reforma da igreja, carnê da igreja, almoço da igreja, ebó, vela votiva, tzedaká, zakat,
    cesta básica para doar, troco solidário, McDia Feliz, ajuda para mãe, ajuda pro pai,
    ajuda para minha mãe, ajuda pro meu pai, caixinha do porteiro, caixinha do lixeiro,
    caixinha do gari, chá de lingerie, cesta de Páscoa, embrulho, embalagem de presente,
    telemensagem, prenda da festa,
  `,
  places: `
    igreja, paróquia, capela, santuário, diocese, congregação, centro espírita, terreiro,
    sinagoga, pastoral, ONG, orfanato, instituição de caridade, projeto social, abrigo de animais,
    morador de rua, moradora de rua, pedinte, missionário, missionária, floricultura, florista,

    asilo, abrigo,

    templo, mesquita, catedral, basílica, arquidiocese, convento, mosteiro, casa espírita,
    casa de apoio, protetora de animais, artista de rua, malabarista, catador, Rotary, Lions Clube,
  `,
  merchants: `
    Vakinha, Benfeitoria, Kickante, Apoia.se, Criança Esperança, Teleton, AACD, APAE, GRAACC, LBV,
    Unicef, ACNUR, Médicos Sem Fronteiras, Cruz Vermelha, Cáritas, Greenpeace, WWF, ActionAid,
    Ação da Cidadania, Amigos do Bem, Gerando Falcões, CUFA, Exército de Salvação,
    Hospital de Amor, Canção Nova, Assembleia de Deus, Vicentinos, Giuliana Flores,

    Catarse, Fundação Abrinq, Aldeias Infantis, Visão Mundial, SOS Mata Atlântica,
    Fraternidade Sem Fronteiras, Obras Irmã Dulce, Rede Vida, iCasei, Casar.com, Lejour,
  `,
  hints: `
    doei, doamos, doar, presenteei, presentear, ofertei, dizimei, contribuí, contribuição, ajudei,
    oferta, culto, missa, pastor, padre, beneficente, solidário, solidária, lembrança, mimo,
    agrado, flores, orquídea, aniversário, niver, casamento, batizado, afilhado, afilhada,
    Dia das Mães, Dia dos Pais, Dia dos Namorados, Dia das Crianças, Dia dos Professores,

    🎁,

    novena, crisma, batismo, primeira comunhão, retiro, missões, evangelização, umbanda, candomblé,
    orixá, Iemanjá, padroeiro, aniversariante, noivos, desabrigado, enchente, carente, girassol,
  `,
};
