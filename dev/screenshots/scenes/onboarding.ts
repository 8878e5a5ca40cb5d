import type { Scene, Stage } from '../scene.ts';

async function giveIncome({ tap, fill }: Stage): Promise<void> {
  await tap('Continuar');
  await fill('Renda mensal', '520000');
}

async function describeAccount({ tap, fill }: Stage): Promise<void> {
  await tap('Continuar');
  await tap('Pular');
  await fill('Nome', 'Nubank');
  await fill('Saldo hoje', '9999999999');
}

async function saveAccount(stage: Stage): Promise<void> {
  await describeAccount(stage);
  await stage.tap('Salvar conta');
}

const start = { path: '/onboarding', user: 'newcomer' } as const;

export const scenes: Scene[] = [
  { ...start, name: 'onboarding-1-currency' },
  { ...start, name: 'onboarding-2-income', act: giveIncome },
  { ...start, name: 'onboarding-3-account', act: describeAccount },
  { ...start, name: 'onboarding-4-trial', act: saveAccount },
];
