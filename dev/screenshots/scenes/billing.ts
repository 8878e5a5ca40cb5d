import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  { name: 'billing-trial', path: '/billing' },
  { name: 'billing-free', path: '/billing', user: 'free' },
  {
    name: 'billing-premium',
    path: '/billing',
    user: 'free',
    prepare: async (user) => user.post('/billing/purchases', await user.post('/dev/store-sales')),
  },
];
