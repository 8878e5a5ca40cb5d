import type { Forecast } from '@foiquanto/contracts/forecast';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { ForecastCard } from './ForecastCard.tsx';
import { describeWait } from './wording.ts';

export function ForecastSection({ forecast }: { forecast: Forecast }): ReactNode {
  const link = { label: 'Ver previsão', onPress: () => router.navigate('/forecast') };
  return (
    <Section title="Previsão" link={link}>
      {forecast.status === 'ready' ? (
        <ForecastCard projection={forecast} />
      ) : (
        <Group>
          <Row
            icon="hourglass"
            title="Histórico insuficiente"
            note={describeWait(forecast.daysToGo)}
          />
        </Group>
      )}
    </Section>
  );
}
