import type { Remark, Request } from '@foiquanto/language';
import type { Context } from '../../../context.ts';
import type { Outcome, Turn } from '../turn.ts';
import { bullets } from '../wording.ts';
import { answerAgenda, scheduleAppointment } from './appointments.ts';
import { answerBudgetLeft, setLimit } from './budgets.ts';
import { answerBalance, answerLatest } from './lists.ts';
import { answerOverview, answerTotal } from './totals.ts';

const REMARKS: Record<Remark, string> = {
  help: bullets('Escreva do seu jeito. Por exemplo:', [
    'Anotar: "paguei 150 de luz", "recebi 800 do freela", "tênis 360 em 3x"',
    'Corrigir: "era 45", "foi ontem", "muda pra lazer", "desfazer"',
    'Consultar: "quanto gastei essa semana?", "saldo", "últimos gastos"',
    'Orçamento: "limite de 500 pra mercado", "quanto ainda posso gastar?"',
    'Agenda: "dentista sexta às 15h", "o que tenho amanhã?"',
  ]),
  greeting: 'Oi! Me conte um gasto, como "almoço 32", ou mande "ajuda" para ver o que eu faço.',
  thanks: 'Combinado! Quando tiver outro gasto, é só mandar.',
  advice:
    'Não dou conselhos de investimento ou de compra. Posso mostrar seus números: "resumo do mês".',
  goals: 'Metas ficam no app, em Planejar › Metas. Por aqui não anotei nada.',
  forecast: 'A previsão fica no app, em Planejar › Previsão.',
  reports: 'Os relatórios em PDF e Excel ficam no app, em Mais › Relatórios.',
  plan: 'O teste grátis e a assinatura ficam no app, em Mais › Seu plano.',
};

export function serveRequest(ctx: Context, turn: Turn, request: Request): Outcome {
  switch (request.kind) {
    case 'total':
      return answerTotal(ctx, turn, request.type, request.scope);
    case 'overview':
      return answerOverview(ctx, turn, request.scope);
    case 'latest':
      return answerLatest(ctx, turn, request);
    case 'balance':
      return answerBalance(ctx, turn, request.scope);
    case 'budgetLeft':
      return answerBudgetLeft(ctx, turn, request.categoryId);
    case 'setBudget':
      return setLimit(ctx, turn, request.categoryId, request.limitCents);
    case 'agenda':
      return answerAgenda(ctx, turn, request.period);
    case 'appointment':
      return scheduleAppointment(ctx, turn, request);
    case 'remark':
      return { text: REMARKS[request.about] };
  }
}
