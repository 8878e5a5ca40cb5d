import { partsOf, type Day, type Month } from '@foiquanto/domain/calendar';
import { dayLabel, WEEKDAY_NAMES } from '@foiquanto/domain/day-labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../services/signed-in.ts';
import { Card } from '../../ui/Card.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Tap } from '../../ui/Tap.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, size, space, useColors, useLargeText } from '../../ui/theme.ts';
import { weeksOf } from './agenda.ts';

interface MonthGridProps {
  month: Month;
  expenseDays: Day[];
  appointmentDays: Day[];
  onPick: (day: Day) => void;
}

export function MonthGrid({ month, ...marks }: MonthGridProps): ReactNode {
  const letters = useLargeText() ? 1 : 3;
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} variant="note" align="center" style={styles.column}>
            {name.slice(0, letters)}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map((day, weekday) => (
            <View key={weekday} style={styles.column}>
              {day && <DayCell day={day} {...marks} />}
            </View>
          ))}
        </View>
      ))}
      <Inline aria-hidden wrap gap="l" style={styles.legend}>
        <Inline>
          <ExpenseDot />
          <Text variant="note">Gasto</Text>
        </Inline>
        <Inline>
          <AppointmentDot />
          <Text variant="note">Compromisso</Text>
        </Inline>
      </Inline>
    </Card>
  );
}

function DayCell({
  day,
  expenseDays,
  appointmentDays,
  onPick,
}: Omit<MonthGridProps, 'month'> & { day: Day }): ReactNode {
  const today = useToday();
  const { brandTint } = useColors();
  const isToday = day === today;
  const spent = expenseDays.includes(day);
  const booked = appointmentDays.includes(day);
  const spoken = [dayLabel(day, today), spent && 'com gasto', booked && 'com compromisso'];
  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPick(day)}
      style={[styles.day, isToday && { backgroundColor: brandTint }]}
    >
      <Text weight={isToday ? '700' : '500'} color={isToday ? 'brandText' : 'ink'}>
        {partsOf(day).dayOfMonth}
      </Text>
      <Inline gap="xs" style={styles.dots}>
        {spent && <ExpenseDot />}
        {booked && <AppointmentDot />}
      </Inline>
    </Tap>
  );
}

function ExpenseDot(): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useColors().outline }]} />;
}

/** A ring, so that the two kinds differ in more than colour. */
function AppointmentDot(): ReactNode {
  return <View style={[styles.ring, { borderColor: useColors().brandText }]} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.s },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  day: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  dots: { height: 9 },
  dot: { width: 6, height: 6, borderRadius: radius.capsule },
  ring: { width: 9, height: 9, borderRadius: radius.capsule, borderWidth: 2.5 },
  legend: { justifyContent: 'center' },
});
