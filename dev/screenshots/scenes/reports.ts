import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import type { TestUser } from '../../../test/support/user.ts';
import type { Scene } from '../scene.ts';

async function addBusinessAndLargestExpense(user: TestUser): Promise<void> {
  await user.post('/accounts', { name: 'Conta PJ', type: 'checking', kind: 'business' });
  await user.record({ amountCents: MAX_AMOUNT_CENTS });
}

export const scenes: Scene[] = [
  { name: 'reports', path: '/reports' },
  { name: 'reports-empty', path: '/reports', user: 'free' },
  { name: 'reports-large', path: '/reports', user: 'free', prepare: addBusinessAndLargestExpense },
];
