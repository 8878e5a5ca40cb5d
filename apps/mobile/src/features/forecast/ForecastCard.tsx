import type { Projection } from '@foiquanto/contracts/forecast';
import { horizonLabel } from '@foiquanto/domain/forecast';
import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Amount } from '../../ui/Amount.tsx';
import { Card } from '../../ui/Card.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { spokenMoney } from '../../ui/spoken.ts';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { LineChart } from './LineChart.tsx';
import { lastPoint } from './points.ts';

interface ForecastCardProps {
  projection: Projection;
  withScenarios?: boolean;
}

export function ForecastCard({ projection, withScenarios }: ForecastCardProps): ReactNode {
  const { brandText, ink } = useColors();
  const { points, months } = projection;
  const last = lastPoint(projection);
  const baseline = {
    label: `Saldo em ${horizonLabel(months)}`,
    endCents: last.baselineCents,
    amounts: points.map((point) => point.baselineCents),
    pen: { stroke: brandText, strokeWidth: 3 },
  };
  const scenario = {
    label: 'Com cenários',
    endCents: last.scenarioCents,
    amounts: points.map((point) => point.scenarioCents),
    pen: { stroke: ink, strokeWidth: 2, strokeDasharray: '4 5' },
  };
  const lines = withScenarios ? [baseline, scenario] : [baseline];
  const spoken = lines.map(({ label, endCents }) => `${label}: ${spokenMoney(endCents)}`);

  return (
    <Card accessible role="img" aria-label={spoken.join('. ')}>
      {lines.map(({ label, endCents, pen }) => (
        <Inline key={label} spread wrap>
          <Inline>
            <Svg width={22} height={4}>
              <Line {...pen} x1={0} x2={22} y1={2} y2={2} />
            </Svg>
            <Text variant="label" color="inkMuted">
              {label}
            </Text>
          </Inline>
          <Amount cents={endCents} />
        </Inline>
      ))}
      <LineChart days={points.map((point) => point.day)} series={lines} />
    </Card>
  );
}
