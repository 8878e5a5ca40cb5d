import { TRIAL_DAYS } from '@foiquanto/domain/plans';
import { useEffect, type ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { Button } from '../../ui/Button.tsx';
import { PlanComparison } from '../billing/PlanComparison.tsx';
import { useSession } from '../session/session.ts';
import { TrialButton } from '../session/TrialButton.tsx';
import { Step } from './Step.tsx';

export function TrialStep(): ReactNode {
  const { plan, trialEndsAt } = useUser();
  const { finishOnboarding } = useSession();
  const onOffer = plan === 'free' && trialEndsAt === null;

  useEffect(() => {
    if (!onOffer) finishOnboarding();
  }, [onOffer, finishOnboarding]);

  return (
    <Step
      number={4}
      question="Quer testar o Premium?"
      reason={`São ${TRIAL_DAYS} dias, sem cartão. Depois você volta ao plano grátis e nada é apagado.`}
      buttons={
        <>
          <TrialButton />
          <Button label="Agora não" kind="link" onPress={finishOnboarding} />
        </>
      }
    >
      <PlanComparison />
    </Step>
  );
}
