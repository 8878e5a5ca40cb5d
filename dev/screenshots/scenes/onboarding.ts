import type { Scene, Stage } from '../scene.ts';

async function skipToAccount({ tap, fill }: Stage): Promise<void> {
  await tap('Continuar');
  await tap('Pular');
  await fill('Nome', 'Nubank');
  await fill('Saldo hoje', '9999999999');
}

const start = { path: '/onboarding', user: 'newcomer' } as const;

export const scenes: Scene[] = [
  { ...start, name: 'onboarding-1-currency' },
  {
    ...start,
    name: 'onboarding-2-income',
    act: async ({ tap, fill }) => {
      await tap('Continuar');
      await fill('Renda mensal', '520000');
    },
  },
  { ...start, name: 'onboarding-3-account', act: skipToAccount },
  {
    ...start,
    name: 'onboarding-4-trial',
    act: async (stage) => {
      await skipToAccount(stage);
      await stage.tap('Salvar conta');
    },
  },
];
