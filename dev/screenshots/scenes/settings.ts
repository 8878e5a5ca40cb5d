import type { Scene } from '../scene.ts';

export const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-end',
    path: '/settings',
    act: ({ scrollTo }) => scrollTo('Excluir minha conta'),
  },
  {
    name: 'settings-deletion',
    path: '/settings',
    user: 'free',
    act: ({ tap }) => tap('Excluir minha conta'),
  },
  { name: 'settings-password', path: '/settings/password', act: ({ tap }) => tap('Salvar senha') },
  { name: 'settings-support', path: '/settings/support' },
  { name: 'settings-privacy', path: '/privacy' },
];
