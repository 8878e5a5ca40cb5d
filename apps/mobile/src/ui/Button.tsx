import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useControlColors } from './Card.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Inline } from './Layout.tsx';
import type { ColorName } from './palette.ts';
import { Tap } from './Tap.tsx';
import { Text } from './Text.tsx';
import { radius, size, space, useColors } from './theme.ts';

type ButtonKind = 'main' | 'secondary' | 'destructive' | 'link';

function useButtonColors(kind: ButtonKind): { backgroundColor?: string; ink: ColorName } {
  const colors = useColors();
  const secondary = useControlColors();
  const byKind = {
    main: { backgroundColor: colors.brand, ink: 'onBrand' },
    secondary: { backgroundColor: colors[secondary.fill], ink: secondary.ink },
    destructive: { backgroundColor: colors.dangerTint, ink: 'danger' },
    link: { ink: 'brandText' },
  } as const;
  return byKind[kind];
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** The height for headers and cards. Links always have it. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  compact = kind === 'link',
  busy = false,
  disabled = false,
  spokenLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, ink } = useButtonColors(kind);
  return (
    <Tap
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        kind === 'link' && styles.link,
        disabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      <Inline style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant={compact ? 'label' : 'body'} weight="600" color={ink} align="center">
          {label}
        </Text>
      </Inline>
      {busy && <ActivityIndicator color={colors[ink]} style={StyleSheet.absoluteFill} />}
    </Tap>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'kind' | 'disabled'> {
  icon: IconName;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'secondary',
  disabled = false,
}: IconButtonProps): ReactNode {
  const { backgroundColor, ink } = useButtonColors(kind);
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, disabled && styles.disabled, { backgroundColor }]}
    >
      <Icon name={icon} size={22} color={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.xxl,
    paddingVertical: space.s,
    borderRadius: radius.capsule,
    justifyContent: 'center',
  },
  compact: { minHeight: size.target, paddingHorizontal: space.l },
  link: { paddingHorizontal: 0 },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  disabled: { opacity: 0.45 },
  round: {
    width: size.target,
    height: size.target,
    borderRadius: radius.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
