import type { Projection } from '@foiquanto/contracts/forecast';
import { horizonLabel } from '@foiquanto/domain/forecast';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Amount, Figure } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { spokenMoney } from '../../ui/spoken.ts';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { LineChart, type Series } from './LineChart.tsx';
import { lastPoint } from './points.ts';

interface ForecastCardProps {
  projection: Projection;
  withScenarios?: boolean;
}

export function ForecastCard({ projection, withScenarios }: ForecastCardProps): ReactNode {
  const { brandText, brandTint, ink } = useColors();
  const { points, months } = projection;
  const last = lastPoint(projection);
  const baseline = {
    label: `Saldo em ${horizonLabel(months)}`,
    endCents: last.baselineCents,
    amounts: points.map((point) => point.baselineCents),
    pen: { stroke: brandText, strokeWidth: 3 },
    shade: brandTint,
  };
  const scenario = {
    label: 'Com cenários',
    endCents: last.scenarioCents,
    amounts: points.map((point) => point.scenarioCents),
    pen: { stroke: ink, strokeWidth: 2, strokeDasharray: '4 5' },
    shade: 'none',
  };
  const lines = withScenarios ? [baseline, scenario] : [baseline];
  const spoken = lines.map(({ label, endCents }) => `${label}: ${spokenMoney(endCents)}`);

  return (
    <Card accessible role="img" aria-label={spoken.join('. ')}>
      <Column>
        <Legend {...baseline} />
        <Figure variant="cardFigure" cents={baseline.endCents} />
      </Column>
      {withScenarios && (
        <Inline spread wrap>
          <Legend {...scenario} />
          <Amount cents={scenario.endCents} />
        </Inline>
      )}
      <LineChart days={points.map((point) => point.day)} series={lines} />
    </Card>
  );
}

function Legend({ label, pen }: { label: string; pen: Series['pen'] }): ReactNode {
  return (
    <Inline>
      <Svg width={22} height={4}>
        <Line {...pen} x1={0} x2={22} y1={2} y2={2} />
      </Svg>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
    </Inline>
  );
}
