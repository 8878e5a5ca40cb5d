import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../ui/Icon.tsx';
import { Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';

/** The quiet line that is left where a card used to be. */
export function Aside({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Inline aria-live="polite">
      <Icon name={icon} size={16} color="inkMuted" />
      <Text variant="label" weight="400" color="inkMuted">
        {text}
      </Text>
    </Inline>
  );
}
