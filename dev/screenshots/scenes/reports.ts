import { MAX_AMOUNT_CENTS } from '@foiquanto/domain/money';
import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  { name: 'reports', path: '/reports' },
  { name: 'reports-empty', path: '/reports', user: 'free' },
  {
    name: 'reports-large',
    path: '/reports',
    user: 'free',
    prepare: async (user) => {
      await user.post('/accounts', { name: 'Conta PJ', type: 'checking', kind: 'business' });
      await user.record({ amountCents: MAX_AMOUNT_CENTS });
    },
  },
];
