import type { Remark } from '../request.ts';
import { phrases, type Phrases } from '../words.ts';

/** These count only when they are the whole message. */
export const WHOLE_REMARKS: [Remark, Phrases][] = [
  [
    'help',
    phrases(`
      ajuda, me ajuda, me ajude, me ajudar, de ajuda, help, menu, comandos, opções, exemplos,
      tutorial, começar, início, como funciona, como você funciona, como usa, como usar, como uso,
      como te uso, o que você faz, o que você sabe fazer, o que você pode fazer, o que posso fazer,
      o que eu posso fazer, o que posso mandar, quem é você, não entendi
    `),
  ],
  [
    'greeting',
    phrases(
      'oi, olá, oie, opa, alô, salve, e aí, eai, bom dia, boa tarde, boa noite, tudo bem, tudo bom',
    ),
  ],
  [
    'thanks',
    phrases(`
      obrigado, muito obrigado, valeu, ok, beleza, show, top, boa, legal, perfeito, ótimo, certo,
      isso, tá bom, joia, entendi, tchau, até mais, até amanhã, só isso, era só isso, por hoje é só,
      só isso hoje, só isso por hoje, é isso por hoje, tá certo, isso mesmo, valeu demais
    `),
  ],
];

export const ADVICE = phrases(`
  onde investir, como investir, devo investir, onde aplicar, em que investir, no que investir,
  melhor investimento, dica de investimento, dicas de investimento, quanto rende, rende mais,
  vale a pena, compensa, devo comprar, devo vender
`);

/** What only the app's other screens do. */
export const ELSEWHERE: [Remark, Phrases][] = [
  ['goals', phrases('meta, metas')],
  ['forecast', phrases('minha previsão, previsão de saldo, previsão de gastos, projeção')],
  ['reports', phrases('relatório, relatórios, planilha, exportar, exporta, pdf, excel')],
  ['plan', phrases('o premium, plano premium, teste grátis, plano grátis')],
];
