import type { Challenge } from '@foiquanto/contracts/rewards';
import { describeUsage, isOverLimit } from '@foiquanto/domain/budgets';
import { dateLabel } from '@foiquanto/domain/day-labels';
import { formatMoney } from '@foiquanto/domain/money';
import type { ReactNode } from 'react';
import { useToday } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';

const ENDINGS = {
  done: { icon: 'checkmark', look: 'gain', verdict: 'Cumprido' },
  failed: { icon: 'close', look: 'danger', verdict: 'Não cumprido' },
} as const;

export function Challenges({ challenges }: { challenges: Challenge[] }): ReactNode {
  return (
    <Section title="Desafio da semana">
      <Group>
        {!challenges.some(({ status }) => status === 'active') && (
          <Row
            icon="hourglass"
            title="O próximo chega na segunda"
            note="Ele vem da categoria em que você mais gastar nesta semana."
          />
        )}
        {challenges.map((challenge) => (
          <ChallengeRow key={challenge.id} challenge={challenge} />
        ))}
      </Group>
    </Section>
  );
}

function ChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { description, weekStart, progress, targetValue, status } = challenge;
  const today = useToday();
  if (status !== 'active') {
    const { verdict, ...emblem } = ENDINGS[status];
    return (
      <Row
        {...emblem}
        title={description}
        note={`${verdict} · semana de ${dateLabel(weekStart, today)}`}
      />
    );
  }

  const usage = { spentCents: progress, limitCents: targetValue };
  return (
    <Row
      icon="trophy"
      look="brand"
      title={description}
      note={`No máximo ${formatMoney(targetValue)} até domingo`}
    >
      <ProgressBar
        share={progress / targetValue}
        label="Gasto na semana"
        look={isOverLimit(usage) ? 'danger' : 'brand'}
      />
      <Text variant="note">{describeUsage(usage)}</Text>
    </Row>
  );
}
