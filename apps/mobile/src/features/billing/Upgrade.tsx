import { PREMIUM_PRODUCT_ID } from '@foiquanto/contracts/billing';
import type { ReactNode } from 'react';
import { useSignedIn } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { toast } from '../../ui/toast.tsx';
import { TrialButton } from '../session/TrialButton.tsx';
import type { PlanOverview } from './billing-service.ts';

export function Upgrade({ overview }: { overview: PlanOverview }): ReactNode {
  const { billing, user } = useSignedIn();
  const mayTry = overview.trialEndsAt === null;
  const price = overview.monthlyPrice?.replace(' ', '\u00a0');
  const isOnSale = user.available.stores && price !== undefined;

  const subscribe = useAction(async () => {
    const outcome = await billing.purchase(PREMIUM_PRODUCT_ID);
    if (outcome === 'subscribed') toast('Pronto, você agora é Premium.');
    if (outcome === 'pending') toast('O Premium começa quando a loja confirmar o pagamento.');
  });

  return (
    <>
      {mayTry && <TrialButton />}
      {isOnSale && (
        <Button
          kind={mayTry ? 'link' : 'main'}
          label={`Assinar por ${price} ao mês`}
          busy={subscribe.busy}
          onPress={subscribe.run}
        />
      )}
      <Text variant="note" align="center">
        {isOnSale
          ? 'A assinatura renova todo mês, até você cancelar.'
          : 'Assinatura indisponível no momento.'}
      </Text>
    </>
  );
}
