import { formatMoney, moneyParts } from '@foiquanto/domain/money';
import type { TransactionType } from '@foiquanto/domain/transactions';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from './palette.ts';
import { spokenMoney } from './spoken.ts';
import { Text, type TextProps } from './Text.tsx';
import { typography } from './theme.ts';

const TYPE_COLORS = { expense: 'ink', income: 'gain', transfer: 'inkMuted' } as const;

interface AmountProps extends Pick<TextProps, 'variant' | 'color' | 'weight'> {
  cents: number;
  /** Income is green with a plus, a transfer is muted, and an expense or a balance is ink. */
  type?: TransactionType;
}

export function Amount({ cents, type = 'expense', color, ...text }: AmountProps): ReactNode {
  const plus = type === 'income' && cents > 0 ? '+' : '';
  return (
    <Text
      weight="600"
      {...text}
      color={color ?? TYPE_COLORS[type]}
      aria-label={spokenMoney(cents)}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.digits}
    >
      {plus + formatMoney(cents)}
    </Text>
  );
}

/** A difference, which always shows its sign. */
export function NetAmount(props: Omit<AmountProps, 'type'>): ReactNode {
  return <Amount {...props} type={props.cents > 0 ? 'income' : 'expense'} />;
}

interface FigureProps {
  cents: number;
  variant?: 'figure' | 'cardFigure';
  color?: ColorName;
}

/** A screen's or card's one large amount, with a smaller "R$" and centavos. */
export function Figure({ cents, variant = 'figure', color = 'ink' }: FigureProps): ReactNode {
  const { sign, reais, centavos } = moneyParts(cents);
  const minor: TextProps = {
    variant,
    weight: '600',
    color: color === 'onBrand' ? 'onBrandMuted' : 'inkMuted',
    style: { fontSize: typography[variant].fontSize * 0.6, letterSpacing: 0 },
  };
  return (
    <Text
      variant={variant}
      color={color}
      aria-label={spokenMoney(cents)}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.4}
      style={styles.digits}
    >
      <Text {...minor}>{sign}R$&nbsp;</Text>
      {reais}
      <Text {...minor}>,{centavos}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
