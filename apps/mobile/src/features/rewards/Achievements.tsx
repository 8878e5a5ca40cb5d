import {
  ACHIEVEMENT_CODES,
  ACHIEVEMENTS,
  type AchievementCode,
} from '@foiquanto/domain/achievements';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useLargeText } from '../../ui/theme.ts';
import { Tile } from '../../ui/Tile.tsx';

export function Achievements({ unlocked }: { unlocked: AchievementCode[] }): ReactNode {
  return (
    <Section title={`Medalhas · ${unlocked.length} de ${ACHIEVEMENT_CODES.length}`}>
      <Inline wrap style={styles.grid}>
        {ACHIEVEMENT_CODES.map((code) => (
          <Medal key={code} code={code} won={unlocked.includes(code)} />
        ))}
      </Inline>
    </Section>
  );
}

function Medal({ code, won }: { code: AchievementCode; won: boolean }): ReactNode {
  const { title, hint, icon } = ACHIEVEMENTS[code];
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <Card
      accessible
      aria-label={`${title}, ${won ? 'conquistada' : 'bloqueada'}. ${hint}`}
      style={[styles.medal, { flexBasis }]}
    >
      {won ? <Tile icon={icon} look="brand" /> : <Tile icon="lock-closed" />}
      <Column>
        <Text variant="label" weight="600" color={won ? 'ink' : 'inkMuted'}>
          {title}
        </Text>
        <Text variant="note">{hint}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  medal: { flexGrow: 1 },
});
