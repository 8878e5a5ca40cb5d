import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Inline } from './Layout.tsx';
import { TONES, type Tone } from './palette.ts';
import { Text } from './Text.tsx';
import { radius, space, useLargeText, useTint } from './theme.ts';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  link?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A tinted strip with one thing that the user should know. */
export function Notice({
  message,
  tone = 'brand',
  icon = 'information-circle',
  link,
}: NoticeProps): ReactNode {
  const flexBasis = useLargeText() ? '100%' : 0;
  return (
    <Inline style={[styles.notice, { backgroundColor: useTint(tone).fill }]}>
      <Icon name={icon} size={18} look={tone} />
      <Inline grow wrap style={styles.words}>
        <Text variant="note" color="ink" weight="500" style={[styles.message, { flexBasis }]}>
          {message}
        </Text>
        {link && <Button {...link} kind="link" />}
      </Inline>
    </Inline>
  );
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: useTint(tone).fill }]}>
      {icon && <Icon name={icon} size={12} look={tone} />}
      <Text variant="note" weight="600" color={TONES[tone].ink}>
        {label}
      </Text>
    </Inline>
  );
}

export function PremiumBadge(): ReactNode {
  return <Badge icon="lock-closed" label="Premium" />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.m, borderRadius: radius.tile },
  words: { rowGap: 0 },
  message: { flexGrow: 1, paddingVertical: 10 },
  badge: { paddingHorizontal: space.s, paddingVertical: 2, borderRadius: radius.capsule },
});
