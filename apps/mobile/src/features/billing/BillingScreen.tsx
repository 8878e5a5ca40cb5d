import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSignedIn } from '../../services/signed-in.ts';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { CurrentPlan } from './CurrentPlan.tsx';
import { PlanActions } from './PlanActions.tsx';
import { PlanComparison } from './PlanComparison.tsx';
import { Upgrade } from './Upgrade.tsx';

export function BillingScreen(): ReactNode {
  const { billing } = useSignedIn();
  const query = useQuery({ queryKey: ['plan'], queryFn: billing.getPlan });
  const footer = query.data && query.data.plan !== 'premium' && <Upgrade overview={query.data} />;

  return (
    <Screen title="Seu plano" footer={footer} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(status) => (
          <>
            <CurrentPlan status={status} />
            <PlanComparison />
            <PlanActions status={status} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
