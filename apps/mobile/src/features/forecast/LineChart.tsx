import type { Day } from '@foiquanto/domain/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { useToday } from '../../services/signed-in.ts';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Text, type TextProps } from '../../ui/Text.tsx';
import { space, typography, useColors } from '../../ui/theme.ts';
import { dayTick, moneyAxis, moneyTick } from './axes.ts';

const HEIGHT = 160;
/** Half a label's height, so that the first and last grid lines meet the middle of their labels. */
const INSET = typography.note.lineHeight / 2;
const DAY_LABEL_WIDTH = 48;

export interface Series {
  /** One for each of the chart's days. */
  amounts: number[];
  pen: { stroke: string; strokeWidth: number; strokeDasharray?: string };
  /** The fill under the line. */
  shade: string;
}

export function LineChart({ days, series }: { days: Day[]; series: Series[] }): ReactNode {
  const { hairline } = useColors();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const { top, bottom, step, ticks } = moneyAxis(series.flatMap((line) => line.amounts));
  const labelWidth = Math.min(DAY_LABEL_WIDTH, width / days.length);

  const x = (index: number): number =>
    labelWidth / 2 + (index * (width - labelWidth)) / (days.length - 1);
  const y = (cents: number): number =>
    INSET + ((top - cents) / (top - bottom)) * (HEIGHT - 2 * INSET);
  const path = (amounts: number[]): string =>
    amounts.map((cents, index) => `${x(index)},${y(cents)}`).join(' ');
  const floor = `${x(days.length - 1)},${y(bottom)} ${x(0)},${y(bottom)}`;

  return (
    <Inline aria-hidden style={styles.chart}>
      <View style={styles.moneyAxis}>
        {ticks.map((cents) => (
          <Tick key={cents} align="right">
            {moneyTick(cents, step)}
          </Tick>
        ))}
      </View>
      <Column grow onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {series.map(({ amounts, shade }) => (
            <Polygon key={shade} points={`${path(amounts)} ${floor}`} fill={shade} />
          ))}
          {ticks.map((cents) => (
            <Line key={cents} x1={0} x2={width} y1={y(cents)} y2={y(cents)} stroke={hairline} />
          ))}
          {series.map(({ amounts, pen }) => (
            <Polyline
              key={pen.stroke}
              {...pen}
              points={path(amounts)}
              fill="none"
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <View style={styles.dayAxis}>
          {days.map((day) => (
            <Tick key={day} align="center" style={{ width: labelWidth }}>
              {dayTick(day, today, labelWidth < DAY_LABEL_WIDTH)}
            </Tick>
          ))}
        </View>
      </Column>
    </Inline>
  );
}

/** Larger labels would leave the lines no room. The legend's figures do grow. */
function Tick(props: TextProps): ReactNode {
  return (
    <Text
      variant="note"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.2}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', marginTop: space.s },
  moneyAxis: { height: HEIGHT, justifyContent: 'space-between' },
  dayAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
