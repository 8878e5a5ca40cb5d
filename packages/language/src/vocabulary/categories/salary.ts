import type { Topic } from '../topic.ts';

export const salary: Topic = {
  things: `
    salário, salário líquido, ordenado, holerite, contracheque, soldo, remuneração, pró-labore, prolabore,
    adiantamento, adiantamento salarial, adiantamento quinzenal, décimo terceiro, 13º, 13º salário, 13 salário,
    hora extra, horas extras, adicional noturno, PLR, participação nos lucros, bônus, bonificação, gratificação, comissão,
    terço de férias, rescisão, aposentadoria, bolsa do estágio, bolsa-auxílio, dissídio, retroativo,

    proventos de aposentadoria,

    faz-me rir,
  `,
  hints: `
    pagamento, vale, quinzena, férias, décimo, empresa, firma, patrão, patroa, trabalho, emprego, estágio, plantão,
    INSS, prefeitura, folha, vale-alimentação, vale-refeição, vale-transporte, insalubridade,

    folga, complemento,

    jovem aprendiz, aprendiz, residência, monitoria,

    piso da enfermagem, piso salarial,
  `,
};
