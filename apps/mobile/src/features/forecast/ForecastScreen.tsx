import type { Forecast, Projection } from '@foiquanto/contracts/forecast';
import { dateLabel } from '@foiquanto/domain/day-labels';
import { HORIZON_LIMIT, horizonLabel } from '@foiquanto/domain/forecast';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import { useState, type ReactNode } from 'react';
import { useToday, useUser } from '../../services/signed-in.ts';
import { NetAmount } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { showPaywall } from '../../ui/paywall.ts';
import { QueryView } from '../../ui/QueryView.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Segments } from '../../ui/Segments.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { ForecastCard } from './ForecastCard.tsx';
import { hasScenarioLine } from './points.ts';
import { useForecast } from './queries.ts';
import { ScenarioList } from './ScenarioList.tsx';
import { describeMethod, describeWait } from './wording.ts';

const HORIZONS = [1, 3, 6];
const LOCK = { icon: 'lock-closed', note: 'Premium' } as const;

export function ForecastScreen(): ReactNode {
  const longest = ALLOWANCES[useUser().plan].forecastMonths;
  const [chosen, setChosen] = useState(longest);
  const months = Math.min(chosen, longest);
  const forecast = useForecast(months);
  const options = HORIZONS.map((value) => ({
    value,
    label: horizonLabel(value),
    ...(value > longest && LOCK),
  }));

  function choose(horizon: number): void {
    if (horizon > longest) showPaywall(HORIZON_LIMIT);
    else setChosen(horizon);
  }

  return (
    <Screen title="Previsão">
      <Section footnote={longest === 1 ? 'Com o Premium, a previsão vai até 6 meses.' : undefined}>
        <Segments label="Alcance da previsão" options={options} value={months} onChange={choose} />
      </Section>
      <QueryView query={forecast}>{(data) => <ForecastBody forecast={data} />}</QueryView>
    </Screen>
  );
}

function ForecastBody({ forecast }: { forecast: Forecast }): ReactNode {
  if (forecast.status !== 'ready') {
    return (
      <>
        <EmptyState
          icon="hourglass"
          title="Histórico insuficiente"
          message={describeWait(forecast.daysToGo)}
        />
        <ScenarioList />
      </>
    );
  }
  const withScenarios = hasScenarioLine(forecast);
  return (
    <>
      <Section footnote={describeMethod(forecast)}>
        <ForecastCard projection={forecast} withScenarios={withScenarios} />
      </Section>
      <ScenarioList />
      {withScenarios && <ScenarioEffect projection={forecast} />}
    </>
  );
}

function ScenarioEffect({ projection }: { projection: Projection }): ReactNode {
  const today = useToday();
  return (
    <Section title="Efeito no saldo">
      <Card>
        {projection.points.slice(1).map(({ day, baselineCents, scenarioCents }) => (
          <Inline key={day} accessible spread wrap>
            <Text color="inkMuted">Até {dateLabel(day, today)}</Text>
            <NetAmount cents={scenarioCents - baselineCents} />
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
