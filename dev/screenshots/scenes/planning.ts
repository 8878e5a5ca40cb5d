import { addDays, addMonths, monthOf } from '@foiquanto/domain/calendar';
import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import type { Context } from '@foiquanto/server/context';
import { renewChallenge } from '@foiquanto/server/features/rewards/challenges';
import { todayOf, updateUser } from '@foiquanto/server/features/users/users';
import { subDays } from 'date-fns/subDays';
import type { TestUser } from '../../../test/support/user.ts';
import type { Scene } from '../scene.ts';

const LONG_NAME = 'Reforma completa da cozinha e da área de serviço da vovó';

/** The longest names and largest amounts that these screens can meet. */
async function planToExtremes(user: TestUser, ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const row = updateUser(ctx, user.id, {
    createdAt: subDays(now, 200),
    monthlyIncomeCents: 500000,
  });
  const today = todayOf(ctx, row);
  const category = await user.post<{ id: string }>('/categories', { name: LONG_NAME });
  const expense = { categoryId: category.id, amountCents: MAX_AMOUNT_CENTS };

  await user.post('/budgets', { categoryId: category.id, limitCents: MAX_AMOUNT_CENTS / 3 });
  await user.post('/budgets', { categoryId: 'food', limitCents: 6000 });
  await user.record();
  await user.record(expense);
  await user.record({ date: addDays(today, -7) });
  await user.post('/goals', {
    name: 'Celular',
    targetCents: 150000,
    savedCents: 150000,
    deadline: today,
  });
  await user.post('/goals', {
    name: LONG_NAME,
    targetCents: MAX_AMOUNT_CENTS,
    deadline: addMonths(today, 12),
  });
  await user.post('/scenarios', {
    name: LONG_NAME,
    monthlyDeltaCents: MAX_AMOUNT_CENTS,
    startMonth: monthOf(today),
    months: 3,
  });
  await user.post('/appointments', {
    title: LONG_NAME,
    startsAt: now.toISOString(),
    note: LONG_NAME,
  });
  renewChallenge(ctx, row);
}

const SCREENS = ['planning', 'budgets', 'forecast', 'goals', 'calendar', 'rewards', 'alerts'];
const FORMS = [
  { name: 'budgets', list: '/budgets', item: 'Delivery' },
  { name: 'scenarios', list: '/forecast', item: 'Curso de inglês' },
  { name: 'goals', list: '/goals', item: 'Viagem a Salvador' },
  { name: 'appointments', list: '/calendar', item: 'Dentista' },
];

export const scenes: Scene[] = [
  ...SCREENS.flatMap((name): Scene[] => [
    { name, path: `/${name}` },
    { name: `${name}-empty`, path: `/${name}`, user: 'free' },
    { name: `${name}-long`, path: `/${name}`, user: 'trial', prepare: planToExtremes },
  ]),
  ...FORMS.flatMap(({ name, list, item }): Scene[] => [
    { name: `${name}-form`, path: `/${name}/new` },
    { name: `${name}-edit`, path: list, act: ({ tap }) => tap(item) },
  ]),
  { name: 'rewards-end', path: '/rewards', act: ({ scrollTo }) => scrollTo('Histórico de XP') },
  { name: 'forecast-end', path: '/forecast', act: ({ scrollTo }) => scrollTo(/^Até/) },
  { name: 'goals-contribution', path: '/goals', act: ({ tap }) => tap(/^Guardar/) },
  {
    name: 'calendar-day',
    path: '/calendar',
    user: 'trial',
    prepare: planToExtremes,
    act: ({ tap }) => tap(/^hoje/),
  },
  { name: 'health', path: '/', act: ({ tap }) => tap(/^Saúde financeira/) },
];
