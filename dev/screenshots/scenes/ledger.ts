import type { Account } from '@foiquanto/contracts/accounts';
import type { Category } from '@foiquanto/contracts/categories';
import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import type { Context } from '@foiquanto/server/context';
import { updateUser } from '@foiquanto/server/features/users/users';
import type { TestUser } from '../../../test/support/user.ts';
import type { Scene, Stage } from '../scene.ts';

/** Long names, the largest amounts, both sides, and an account locked by the end of the trial. */
async function prepareExtremes(user: TestUser, ctx: Context): Promise<void> {
  const name = 'Cooperativa de Crédito dos Pequenos Empresários do Vale';
  const shop = await user.post<Account>('/accounts', { name, type: 'checking', kind: 'business' });
  await user.post('/accounts', { name: 'Cartão', type: 'card', openingBalanceCents: -123456 });
  await user.post('/accounts', { name: 'Carteira', type: 'cash' });
  await user.post('/accounts', { name: 'Reserva', type: 'savings', openingBalanceCents: 80000 });
  const own = await user.post<Category>('/categories', {
    name: 'Reforma e manutenção do sítio da família',
    look: 'housing',
  });

  await user.record({
    description: 'Entrada do terreno ao lado com escritura, registro e corretagem',
    amountCents: MAX_AMOUNT_CENTS,
    accountId: shop.id,
    categoryId: own.id,
  });
  await user.record({ type: 'income', amountCents: MAX_AMOUNT_CENTS });
  await user.record({ type: 'transfer', toAccountId: shop.id });
  updateUser(ctx, user.id, { trialEndsAt: ctx.clock.now() });
}

async function fillPurchase({ tap, fill }: Stage): Promise<void> {
  await fill('Foi quanto?', '36000');
  await fill('Descrição', 'Tênis');
  await tap('Categoria');
  await tap('Compras');
  await tap('3x');
}

async function saveOffline(stage: Stage): Promise<void> {
  await stage.goOffline();
  await stage.tap('Adicionar transação');
  await fillPurchase(stage);
  await stage.tap(/^Salvar/);
}

async function startCategory({ tap }: Stage): Promise<void> {
  await tap('Categoria');
  await tap('Nova categoria');
}

async function editCard({ tap }: Stage): Promise<void> {
  await tap('Nubank');
  await tap('Editar');
}

const EXTREMES = { user: 'trial', prepare: prepareExtremes } as const;

export const scenes: Scene[] = [
  { name: 'dashboard', path: '/' },
  { name: 'dashboard-end', path: '/', act: ({ scrollTo }) => scrollTo('Saúde financeira') },
  { name: 'dashboard-empty', path: '/', user: 'free' },
  { name: 'dashboard-long', path: '/', ...EXTREMES },
  { name: 'transactions', path: '/transactions' },
  { name: 'transactions-empty', path: '/transactions', user: 'free' },
  { name: 'transactions-long', path: '/transactions', ...EXTREMES },
  { name: 'transactions-offline', path: '/transactions', act: saveOffline },
  { name: 'transactions-period', path: '/transactions', act: ({ tap }) => tap(/^Período/) },
  { name: 'transactions-filtered', path: '/transactions?categoryId=debts' },
  { name: 'transaction-edit', path: '/transactions', act: ({ tap }) => tap(/^Café/) },
  { name: 'transaction-form', path: '/transaction/new', act: fillPurchase },
  { name: 'transaction-form-errors', path: '/transaction/new', act: ({ tap }) => tap(/^Salvar/) },
  { name: 'transaction-form-category', path: '/transaction/new', act: startCategory },
  {
    name: 'transaction-form-long',
    path: '/transactions',
    ...EXTREMES,
    act: ({ tap }) => tap(/^Entrada do terreno/),
  },
  { name: 'accounts', path: '/accounts' },
  { name: 'accounts-long', path: '/accounts', ...EXTREMES },
  { name: 'accounts-actions', path: '/accounts', ...EXTREMES, act: ({ tap }) => tap(/^Carteira/) },
  { name: 'accounts-edit', path: '/accounts', act: editCard },
  {
    name: 'accounts-paywall',
    path: '/accounts',
    ...EXTREMES,
    act: ({ tap }) => tap('Adicionar conta'),
  },
  { name: 'accounts-form', path: '/account/new', act: ({ fill }) => fill('Saldo hoje', '150000') },
];
