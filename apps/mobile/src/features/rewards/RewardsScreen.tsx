import { rewardsSchema, type Progress, type XpGain } from '@foiquanto/contracts/rewards';
import { dayLabel } from '@foiquanto/domain/day-labels';
import { levelShare, xpForLevel, type XpReason } from '@foiquanto/domain/rewards';
import { capitalize, countOf } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useToday } from '../../services/signed-in.ts';
import { Card } from '../../ui/Card.tsx';
import { Group } from '../../ui/Group.tsx';
import type { IconName } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Badge } from '../../ui/Notice.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { Achievements } from './Achievements.tsx';
import { Challenges } from './Challenges.tsx';
import { formatXp } from './format-xp.ts';

const ICON_BY_REASON: Record<XpReason, IconName> = {
  transactions: 'receipt',
  budget: 'pie-chart',
  goal: 'flag',
  achievement: 'medal',
};

export function RewardsScreen(): ReactNode {
  const query = useApiQuery('/rewards', rewardsSchema);
  return (
    <Screen title="Conquistas">
      <QueryView query={query}>
        {(rewards) => (
          <>
            <LevelCard progress={rewards} />
            <Challenges challenges={rewards.challenges} />
            <Achievements unlocked={rewards.achievements.map(({ code }) => code)} />
            {rewards.history.length > 0 && <XpHistory gains={rewards.history} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function LevelCard({ progress: { xp, level, streakDays } }: { progress: Progress }): ReactNode {
  return (
    <Card>
      <Inline spread wrap>
        <Text variant="cardFigure">Nível {level}</Text>
        <Badge
          icon="flame"
          tone="brand"
          label={countOf(streakDays, 'dia seguido', 'dias seguidos')}
        />
      </Inline>
      <ProgressBar share={levelShare(xp)} label="Até o próximo nível" />
      <Text variant="note">
        {formatXp(xp)} · faltam {formatXp(xpForLevel(level + 1) - xp)} para o nível {level + 1}
      </Text>
    </Card>
  );
}

function XpHistory({ gains }: { gains: XpGain[] }): ReactNode {
  const today = useToday();
  return (
    <Section title="Histórico de XP">
      <Group>
        {gains.map(({ reason, description, day, xp }, index) => (
          <Row
            key={index}
            accessible
            icon={ICON_BY_REASON[reason]}
            title={description}
            note={capitalize(dayLabel(day, today))}
            value={`+${formatXp(xp)}`}
          />
        ))}
      </Group>
    </Section>
  );
}
