import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  { name: 'welcome', path: '/welcome', user: 'visitor' },
  { name: 'welcome-sign-in', path: '/sign-in', user: 'visitor' },
  {
    name: 'welcome-sign-up',
    path: '/sign-up',
    user: 'visitor',
    act: async ({ fill, tap }) => {
      await fill('E-mail', 'voce@example.com');
      await fill('Senha', 'curta');
      await tap('Criar conta');
    },
  },
  { name: 'more', path: '/more' },
];
