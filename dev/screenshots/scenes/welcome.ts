import type { Scene, Stage } from '../scene.ts';

async function tryShortPassword({ fill, tap }: Stage): Promise<void> {
  await fill('E-mail', 'voce@example.com');
  await fill('Senha', 'curta');
  await tap('Criar conta');
}

async function askForLink({ fill, tap }: Stage): Promise<void> {
  await fill('E-mail', 'voce@example.com');
  await tap('Enviar link');
}

export const scenes: Scene[] = [
  { name: 'welcome', path: '/welcome', user: 'visitor' },
  { name: 'welcome-sign-in', path: '/sign-in', user: 'visitor' },
  { name: 'welcome-sign-up', path: '/sign-up', user: 'visitor', act: tryShortPassword },
  { name: 'welcome-link-sent', path: '/magic-link', user: 'visitor', act: askForLink },
  { name: 'welcome-link-spent', path: '/verify?token=spent', user: 'visitor' },
];
