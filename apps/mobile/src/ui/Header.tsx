import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../services/online.ts';
import { Button, IconButton, type ButtonProps } from './Button.tsx';
import { UnderDockContext } from './dock-geometry.ts';
import type { IconName } from './Icon.tsx';
import { Column, Inline } from './Layout.tsx';
import { goBack } from './navigation.ts';
import { Notice } from './Notice.tsx';
import { Text } from './Text.tsx';
import { size, space, useLargeText, useNarrowScreen } from './theme.ts';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Voltar' },
  close: { icon: 'close', label: 'Fechar' },
} as const;

type HeaderAction = Pick<ButtonProps, 'label' | 'onPress' | 'spokenLabel'> & { icon: IconName };

export interface HeaderProps {
  title: string;
  note?: ReactNode;
  action?: HeaderAction;
  exit?: keyof typeof EXITS;
}

/** A tab's large title, or the way back and the title of any other screen. */
export function Header({ title, note, action, exit = 'back' }: HeaderProps): ReactNode {
  const isTab = use(UnderDockContext);
  const paddingTop = useSafeAreaInsets().top + space.s;
  return (
    <Column gap="s" style={[styles.header, { paddingTop }]}>
      <Inline gap="m" style={styles.line}>
        {!isTab && <IconButton {...EXITS[exit]} onPress={goBack} />}
        <Column grow>
          <Text variant={isTab ? 'tabTitle' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {typeof note === 'string' ? <Text variant="note">{note}</Text> : note}
        </Column>
        {action && <HeaderButton {...action} besideNote={Boolean(note)} />}
      </Inline>
      <OfflineStrip />
    </Column>
  );
}

/** The header stays in sight, so its button gives up the label or the icon to keep it low. */
function HeaderButton({
  besideNote,
  ...action
}: HeaderAction & { besideNote: boolean }): ReactNode {
  const { icon, label, spokenLabel = label, onPress } = action;
  const crowded = useNarrowScreen() && besideNote;
  if (useLargeText()) return <IconButton icon={icon} label={spokenLabel} onPress={onPress} />;
  return <Button {...action} icon={crowded ? undefined : icon} kind="secondary" compact />;
}

export function OfflineStrip(): ReactNode {
  if (useOnline()) return null;
  return (
    <Notice
      tone="caution"
      icon="cloud-offline"
      message="Sem conexão. Mostrando os últimos dados."
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingBottom: space.s },
  line: { minHeight: size.target },
});
