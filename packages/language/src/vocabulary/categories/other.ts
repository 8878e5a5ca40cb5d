import type { Topic } from '../topic.ts';

export const other: Topic = {
  things: `
    pensão alimentícia, pensão do filho, pensão da filha, pensão do meu filho,
    pensão da minha filha, pensão das crianças, pensão dos meninos, mesada, semanada,
    honorários advocatícios, honorários do advogado, consulta com advogado, divórcio,
    processo judicial, tradução juramentada,

    Sedex, carta registrada, telegrama, selo postal, caixa postal, postagem, envio de encomenda,
    foto 3x4,

    cigarro, cigarrinho, maço de cigarro, carteira de cigarro, cigarro de palha,
    cigarro eletrônico, palheiro, paiero, tabaco, fumo de rolo, fumo de corda, charuto, cachimbo,
    rapé, vape, pod descartável, narguilé, essência de narguilé, carvão de narguilé, isqueiro,

    funeral, velório, enterro, sepultamento, cremação, caixão, jazigo, túmulo, lápide,
    coroa de flores, plano funerário, plano funeral, assistência funeral, seguro de vida,
    seguro de acidentes pessoais, seguro do celular, título de capitalização, tarô, tarot,
    mapa astral, jogo de búzios, gastos diversos, despesas diversas,

    exumação, ossuário, urna funerária, taxa do cemitério, translado do corpo, usucapião, perícia,
    seda de cigarro, piteira, dichavador, tabaco de enrolar, juice de vape, baralho cigano,
    numerologia, consulta espiritual, consulta de tarô, previdência privada, seguro prestamista,
    guarda-volumes,
  `,
  places: `
    advogado, advogada, adevogado, advocacia, escritório de advocacia, detetive, funerária,
    cemitério, crematório, tabacaria, cartomante, taróloga, vidente, astróloga, benzedeira,

    agência dos Correios, perito, numeróloga, pai de santo, mãe de santo, headshop, charutaria,
  `,
  merchants: `
    Correios, Marlboro, Lucky Strike, Dunhill, Rothmans, Chesterfield, Prudential, MetLife,
    Mongeral, DHL, FedEx,

    Camel, Gudang, Ignite, Elfbar, Zomo, Icatu, OuroCap, Grupo Zelo, Loggi, Lalamove,
  `,
  hints: `
    pensão, fumo, inventário, fiança, imprevisto, golpe, assalto,
  `,
};
