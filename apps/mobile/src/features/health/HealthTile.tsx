import {
  HEALTH_PARTS,
  HEALTH_WEIGHTS,
  type Health,
  type HealthPart,
} from '@foiquanto/domain/health';
import type { ReactNode } from 'react';
import { Group } from '../../ui/Group.tsx';
import { Row, type RowProps } from '../../ui/Row.tsx';
import { ScoreTile } from '../../ui/ScoreTile.tsx';
import { Section } from '../../ui/Section.tsx';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';

const PARTS: Record<HealthPart, Pick<RowProps, 'icon' | 'title' | 'note'>> = {
  saving: {
    icon: 'leaf',
    title: 'Sobra',
    note: 'Nota máxima se sobram 20% da renda dos últimos 30 dias.',
  },
  budgets: {
    icon: 'pie-chart',
    title: 'Orçamentos',
    note: 'Nota máxima com todos dentro do limite.',
  },
  reserve: {
    icon: 'shield-checkmark',
    title: 'Reserva',
    note: 'Nota máxima com saldo para 3 meses de gastos.',
  },
};

export function HealthTile({ health: { score, points } }: { health: Health }): ReactNode {
  const sheet = useSheet();
  return (
    <>
      <ScoreTile
        label="Saúde financeira"
        value={String(score ?? '—')}
        note="de 100"
        share={(score ?? 0) / 100}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title="Saúde financeira">
        <Section footnote="A nota vai de 0 a 100 e só usa as partes que têm dados. Contas da empresa não contam.">
          <Group>
            {HEALTH_PARTS.map((part) => (
              <Row
                key={part}
                {...PARTS[part]}
                look="brand"
                value={
                  points[part] === null ? 'Sem dados' : `${points[part]} de ${HEALTH_WEIGHTS[part]}`
                }
              />
            ))}
          </Group>
        </Section>
      </Sheet>
    </>
  );
}
