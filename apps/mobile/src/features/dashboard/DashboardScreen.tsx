import { dashboardSchema, type Dashboard } from '@foiquanto/contracts/dashboard';
import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { Amount } from '../../ui/Amount.tsx';
import { BrandScreen } from '../../ui/BrandScreen.tsx';
import { Grid } from '../../ui/Grid.tsx';
import { Group } from '../../ui/Group.tsx';
import { OfflineStrip } from '../../ui/Header.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { useNarrowScreen } from '../../ui/theme.ts';
import { useSide } from '../accounts/side.ts';
import { SideSegment } from '../accounts/SideSegment.tsx';
import { AlertRow } from '../alerts/AlertRow.tsx';
import { ForecastSection } from '../forecast/ForecastSection.tsx';
import { HealthTile } from '../health/HealthTile.tsx';
import { QueueRow } from '../offline/QueueRow.tsx';
import { LevelTile } from '../rewards/LevelTile.tsx';
import { NoTransactionsYet } from '../transactions/EmptyList.tsx';
import { MonthHeader } from './MonthHeader.tsx';
import { TopCategories } from './TopCategories.tsx';

export function DashboardScreen(): ReactNode {
  const { refresh } = useSignedIn();
  const side = useSide();
  const query = useApiQuery('/dashboard', dashboardSchema, { query: { side } });
  return (
    <BrandScreen header={<MonthHeader dashboard={query.data} side={side} />} onRefresh={refresh}>
      <OfflineStrip />
      <SideSegment />
      <QueryView query={query}>{(dashboard) => <Sections dashboard={dashboard} />}</QueryView>
    </BrandScreen>
  );
}

function Sections({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const narrow = useNarrowScreen();
  return (
    <>
      <Group>
        <Row
          icon="wallet"
          look="brand"
          title="Saldo total"
          note={countOf(dashboard.accountCount, 'conta', 'contas')}
          value={<Amount cents={dashboard.balanceCents} />}
          accessory={narrow ? null : undefined}
          onPress={() => router.navigate('/accounts')}
        />
        <QueueRow />
        {dashboard.alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </Group>
      {dashboard.hasTransactions ? <Insights dashboard={dashboard} /> : <NoTransactionsYet />}
    </>
  );
}

function Insights({ dashboard }: { dashboard: Dashboard }): ReactNode {
  return (
    <>
      <TopCategories totals={dashboard.topCategories} />
      <ForecastSection forecast={dashboard.forecast} />
      <Grid>
        <HealthTile health={dashboard.health} />
        <LevelTile progress={dashboard.progress} />
      </Grid>
    </>
  );
}
