import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENTS,
  type AchievementCode,
} from '@foiquanto/domain/achievements';
import type { ReactNode } from 'react';
import { Grid, GridCard } from '../../ui/Grid.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { Tile } from '../../ui/Tile.tsx';

export function Achievements({ unlocked }: { unlocked: AchievementCode[] }): ReactNode {
  return (
    <Section title={`Medalhas · ${unlocked.length} de ${ACHIEVEMENT_CODES.length}`}>
      <Grid>
        {ACHIEVEMENT_CODES.map((code) => (
          <Medal key={code} code={code} won={unlocked.includes(code)} />
        ))}
      </Grid>
    </Section>
  );
}

function Medal({ code, won }: { code: AchievementCode; won: boolean }): ReactNode {
  const { title, hint, icon } = ACHIEVEMENTS[code];
  return (
    <GridCard accessible aria-label={`${title}, ${won ? 'conquistada' : 'bloqueada'}. ${hint}`}>
      {won ? <Tile icon={icon} look="brand" /> : <Tile icon="lock-closed" />}
      <Column>
        <Text variant="label" weight="600" color={won ? 'ink' : 'inkMuted'}>
          {title}
        </Text>
        <Text variant="note">{hint}</Text>
      </Column>
    </GridCard>
  );
}
