import type { Topic } from '../topic.ts';

export const personalCare: Topic = {
  things: `
    corte de cabelo, corte masculino, corte feminino, corte infantil, corte e barba,
    cabelo e barba, barba, barboterapia, degradê, progressiva, escova progressiva,
    escova definitiva, alisamento, selagem, botox capilar, hidratação, cronograma capilar,
    cauterização capilar, mecha, luzes no cabelo, morena iluminada, balayage, coloração,
    descoloração, retoque de raiz, penteado, trança, box braids, dread, mega hair, megahair,
    peruca,

    unha, unha de gel, unha em gel, alongamento de unha, pé e mão, mão e pé, esmaltação,
    banho de gel, spa dos pés, sobrancelha, sombrancelha, design de sobrancelha, henna,
    micropigmentação, microblading, cílio, extensão de cílios, lash lifting, depilação,
    depilação a laser, buço, limpeza de pele, peeling, microagulhamento, botox,
    preenchimento labial, harmonização facial, drenagem linfática, massagem, massoterapia,
    criolipólise, radiofrequência, bronzeamento, procedimento estético, tatuagem, tattoo,
    piercing,

    shampoo, xampu, shampo, condicionador, creme de cabelo, creme de pentear, máscara capilar,
    óleo de cabelo, óleo capilar, leave-in, finalizador, reparador de pontas, gel de cabelo,
    pomada de cabelo, pomada modeladora, laquê, tinta de cabelo, tintura, tonalizante,
    descolorante, matizador, escova de cabelo, produto de cabelo, touca de cetim,

    cosmético, produto de beleza, maquiagem, maquilagem, batom, gloss, lip tint, rímel,
    máscara de cílios, delineador, lápis de olho, paleta de sombra, blush, pó compacto,
    base líquida, base de maquiagem, corretivo facial, iluminador, pincel de maquiagem,
    esponja de maquiagem, demaquilante, água micelar, esmalte, acetona, lixa de unha,
    alicate de unha, alicate de cutícula, perfume, água de colônia, body splash, hidratante,
    creme de rosto, creme de mão, creme corporal, óleo corporal, loção, sérum, esfoliante,
    tônico facial, ácido hialurônico, retinol, skincare, skin care, protetor solar, filtro solar,
    protetor labial, bronzeador, repelente,

    higiene pessoal, produto de higiene, cuidados pessoais, sabonete, desodorante,
    antitranspirante, talco, escova de dente, escova dental, pasta de dente, creme dental,
    fio dental, enxaguante bucal, cotonete, absorvente, coletor menstrual, protetor diário,
    gilete, barbeador, aparelho de barbear, lâmina de barbear, espuma de barbear,
    creme de barbear, pós-barba, cera depilatória, fralda, lenço umedecido, lenço de papel,
    pomada de assadura,

    chapinha, navalhado, preenchimento, corretivo, algodão, enxaguante, beleza,

    cabelo na régua,

    nanoplastia, plástica dos fios, relaxamento capilar, permanente afro, reconstrução capilar,
    nutrição capilar, matização, platinado, tonalização, queratina, entrelace, nagô,
    prótese capilar, tônico capilar, ativador de cachos, gelatina capilar, mousse de cabelo,
    cera de cabelo, óleo de argan, óleo de rícino, balm, cutilagem, acrigel, francesinha,
    plástica dos pés, escalda-pés, lixa de pé, pedra-pomes, brow lamination, volume russo,
    volume brasileiro, dermaplaning, bioestimulador, skinbooster, fios de PDO, carboxiterapia,
    lipo enzimática, Ultraformer, Lavieen, luz pulsada, banho de lua, marquinha de fita, shiatsu,
    reflexologia, furo na orelha,

    primer, pó translúcido, pó solto, lápis de boca, lip balm, manteiga de cacau, máscara facial,
    máscara de argila, gel de limpeza, água termal, niacinamida, ácido glicólico, ácido salicílico,
    anti-idade, antirrugas, óleo de amêndoas, rosa mosqueta, leite de rosas, leite de colônia,
    pós-sol, autobronzeador, sais de banho, bucha de banho, touca de banho, decant,
    lubrificante íntimo, óleo de bebê, toalha umedecida,
  `,
  places: `
    salão, salão de beleza, barbearia, barbeiro, barbeira, barber, barbershop, cabeleireiro,
    cabeleireira, cabelereiro, cabelereira, cabeleleiro, cabeleleira, trancista, manicure,
    manicura, pedicure, esmalteria, nail designer, lash designer, podólogo, podóloga, podologia,
    depiladora, esteticista, estética, clínica de estética, estúdio de beleza, maquiador,
    maquiadora, massagista, massoterapeuta, spa, tatuador, tatuadora, perfumaria,
    loja de cosmético,

    coiffeur, visagista, colorista, escovaria, espaço de beleza, instituto de beleza,
    micropigmentadora, body piercer, calista, nails,
  `,
  merchants: `
    Boticário, oBoticário, Natura, Avon, Eudora, Jequiti, Mary Kay, Hinode, Sephora,
    Quem Disse Berenice, L'Occitane, Granado, Phebo, Mahogany, Beleza na Web, Época Cosméticos,
    Ikesaki, Soneda, Sumirê, WePink, Sallve, Principia, Creamy, Ruby Rose, Vult, Maybelline,
    Océane, L'Oréal, Loreal, Nivea, Neutrogena, La Roche, Vichy, CeraVe, Cetaphil, Pantene,
    Elseve, Wella, Kérastase, Salon Line, Skala, Koleston, Risqué, Colorama, Dove, Rexona,
    Monange, Colgate, Oral-B, Sensodyne, Listerine, Gillette, Prestobarba, Intimus, Pampers,
    Huggies, Hipoglós, Bepantol, Espaçolaser, Espaço Laser, Jacques Janine, Beleza Natural,

    TRESemmé, Palmolive, Protex, Head & Shoulders, Garnier, Novex, Embelleze, Lola Cosmetics,
    Haskell, Truss, Cadiveu, Inoar, Amend, Bio Extratus, Widi Care, Redken, Eucerin, Bioderma,
    Avène, Isdin, Darrow, Actine, Episol, Sundown, Cenoura & Bronze, Mustela, Desitin, MamyPoko,
    Babysec, Pom Pom, Sempre Livre, Carefree, Closeup, Impala, Dailus, Boca Rosa, Bruna Tavares,
    Mari Maria, Kiko Milano, Lancôme, Kaiak, Egeo, Carmed, Paco Rabanne, Carolina Herrera,
    Laser Fast, Botoclinic, Onodera,
  `,
  hints: `
    cabelo, corte, escova, pezinho, bigode, make, creme, colônia, protetor, pente, pinça,
    drenagem, bronze, higiene, pele, autocuidado, hair, beauty,

    💅, 💇, 💈,

    cachos, franja, cutícula, virilha, axila, rosto, facial, capilar, acne, espinha, celulite,
    estria, laser, depilar, depilei, navalha, lâmina, lash,
  `,
};
