import { TRIAL_DAYS } from '@foiquanto/domain/plans';
import type { ReactNode } from 'react';
import { useSignedIn } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { toast } from '../../ui/toast.tsx';

export function TrialButton({ onStarted }: { onStarted?: () => void }): ReactNode {
  const { billing, refresh } = useSignedIn();
  const start = useAction(async () => {
    await billing.startTrial();
    await refresh();
    toast(`Premium liberado por ${TRIAL_DAYS} dias.`);
    onStarted?.();
  });
  return (
    <Button label={`Testar ${TRIAL_DAYS} dias grátis`} busy={start.busy} onPress={start.run} />
  );
}
