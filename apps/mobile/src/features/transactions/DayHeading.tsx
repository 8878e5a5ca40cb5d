import { dayLabel } from '@foiquanto/domain/day-labels';
import { capitalize } from '@foiquanto/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../services/signed-in.ts';
import { NetAmount } from '../../ui/Amount.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import type { DaySection } from './listing.ts';

export function DayHeading({ section }: { section: DaySection }): ReactNode {
  const { key: day, netCents } = section;
  const today = useToday();
  return (
    <Inline spread wrap style={styles.heading}>
      <Text variant="label" weight="600" role="heading">
        {capitalize(dayLabel(day, today))}
      </Text>
      {day > today ? <Text variant="note">Ainda não conta</Text> : <Net cents={netCents} />}
    </Inline>
  );
}

function Net({ cents }: { cents: number | null }): ReactNode {
  if (!cents) return null;
  return <NetAmount cents={cents} variant="note" weight="400" color="inkMuted" />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xl, paddingBottom: space.s, paddingHorizontal: space.xs },
});
