import type { Topic } from '../topic.ts';

export const salary: Topic = {
  things: `
    salário, salário líquido, ordenado, holerite, contracheque, soldo, remuneração, pró-labore,
    prolabore, adiantamento, adiantamento salarial, adiantamento quinzenal, décimo terceiro, 13º,
    13º salário, 13 salário, hora extra, horas extras, adicional noturno, PLR,
    participação nos lucros, bônus, bonificação, gratificação, comissão, terço de férias, rescisão,
    aposentadoria, bolsa do estágio, bolsa-auxílio, dissídio, retroativo,

    proventos de aposentadoria,

    faz-me rir,

    primeira parcela do décimo, segunda parcela do décimo, abono pecuniário, abono de férias,
    venda de férias, férias proporcionais, saldo de salário, verbas rescisórias, aviso prévio,
    acerto trabalhista, acerto da firma, periculosidade, adicional de insalubridade, quinquênio,
    triênio, anuênio, sexta-parte, sobreaviso, quebra de caixa, PPR, participação nos resultados,
    prêmio de assiduidade, prêmio de produtividade, prêmio por meta, jeton, rateio do Fundeb,
    bolsa da residência, salarinho,
  `,
  hints: `
    pagamento, vale, quinzena, férias, décimo, empresa, firma, patrão, patroa, trabalho, emprego,
    estágio, plantão, INSS, prefeitura, folha, vale-alimentação, vale-refeição, vale-transporte,
    insalubridade,

    folga, complemento,

    jovem aprendiz, aprendiz, residência, monitoria,

    piso da enfermagem, piso salarial,

    empregador, chefe, RH, CLT, contratação, banco de horas, ajuda de custo, vencimentos, subsídio,
    DSR, VR, VT, governo do estado, quartel, aposentado, aposentada, estagiário, estagiária,
  `,
};
