import type { ReactNode } from 'react';
import { Figure } from './Amount.tsx';
import { Column } from './Layout.tsx';
import type { ColorName } from './palette.ts';
import { Text } from './Text.tsx';

interface HeadlineProps {
  label: string;
  cents: number;
  color?: ColorName;
  note?: string;
}

/** The large figure that opens a screen. */
export function Headline({ label, note, ...figure }: HeadlineProps): ReactNode {
  return (
    <Column accessible>
      <Text variant="label" color="inkMuted">
        {label}
      </Text>
      <Figure {...figure} />
      {note !== undefined && <Text variant="note">{note}</Text>}
    </Column>
  );
}
