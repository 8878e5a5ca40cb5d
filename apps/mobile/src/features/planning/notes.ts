import type { Budget } from '@foiquanto/contracts/budgets';
import type { Appointment } from '@foiquanto/contracts/calendar';
import type { Forecast } from '@foiquanto/contracts/forecast';
import type { Goal } from '@foiquanto/contracts/goals';
import { whenLabel } from '@foiquanto/domain/appointments';
import { budgetLevel, isOverLimit } from '@foiquanto/domain/budgets';
import { horizonLabel } from '@foiquanto/domain/forecast';
import { missingCents } from '@foiquanto/domain/goals';
import { formatMoney } from '@foiquanto/domain/money';
import { dayAt } from '@foiquanto/domain/time';
import { lastPoint } from '../forecast/points.ts';

export function budgetsNote(budgets: Budget[]): string {
  if (budgets.length === 0) return 'Um limite por categoria';
  const over = budgets.filter(isOverLimit).length;
  if (over > 0) return `${over} acima do limite`;
  const near = budgets.filter((budget) => budgetLevel(budget) !== 'calm').length;
  return near > 0 ? `${near} perto do limite` : 'Tudo dentro do limite';
}

export function forecastNote(forecast: Forecast): string {
  if (forecast.status !== 'ready') return 'Histórico insuficiente';
  return `${formatMoney(lastPoint(forecast).baselineCents)} em ${horizonLabel(forecast.months)}`;
}

export function goalsNote(goals: Goal[]): string {
  if (goals.length === 0) return 'Junte para o que importa';
  const open = goals.filter((goal) => missingCents(goal) > 0).length;
  return open > 0 ? `${open} em andamento` : 'Todas alcançadas';
}

export function calendarNote(appointments: Appointment[], timeZone: string, now: Date): string {
  const next = appointments.find(({ startsAt }) => new Date(startsAt) >= now);
  if (!next) return 'Gastos e compromissos';
  return `${next.title}, ${whenLabel(next.startsAt, timeZone, dayAt(now, timeZone))}`;
}
