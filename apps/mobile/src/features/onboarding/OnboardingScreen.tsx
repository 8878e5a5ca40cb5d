import { useState, type ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { AccountStep } from './AccountStep.tsx';
import { CurrencyStep } from './CurrencyStep.tsx';
import { IncomeStep } from './IncomeStep.tsx';
import { TrialStep } from './TrialStep.tsx';

export function OnboardingScreen(): ReactNode {
  const { hasAccount } = useUser();
  const [step, setStep] = useState<'currency' | 'income' | 'account'>('currency');

  // The server's word ends the account step, so a lost reply cannot lead to a second account.
  if (hasAccount) return <TrialStep />;
  if (step === 'account') return <AccountStep onBack={() => setStep('income')} />;
  if (step === 'income') {
    return <IncomeStep onBack={() => setStep('currency')} onNext={() => setStep('account')} />;
  }
  return <CurrencyStep onNext={() => setStep('income')} />;
}
