import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../services/online.ts';
import { Button, IconButton, type ButtonProps } from './Button.tsx';
import { UnderDockContext } from './dock-geometry.ts';
import { Column, Inline } from './Layout.tsx';
import { goBack } from './navigation.ts';
import { Notice } from './Notice.tsx';
import { Text } from './Text.tsx';
import { size, space, useLargeText } from './theme.ts';

const EXITS = {
  back: { icon: 'chevron-back', label: 'Voltar' },
  close: { icon: 'close', label: 'Fechar' },
} as const;

export interface HeaderProps {
  title: string;
  note?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'busy' | 'spokenLabel'>;
  exit?: keyof typeof EXITS;
}

/** A tab's large title, or the way back and the title of any other screen. */
export function Header({ title, note, action, exit = 'back' }: HeaderProps): ReactNode {
  const isTab = use(UnderDockContext);
  const paddingTop = useSafeAreaInsets().top + space.s;
  return (
    <Column gap="s" style={[styles.header, { paddingTop }]}>
      <Inline gap="m" wrap={useLargeText()} style={styles.line}>
        {!isTab && <IconButton {...EXITS[exit]} onPress={goBack} />}
        <Column style={styles.titles}>
          <Text variant={isTab ? 'tabTitle' : 'heading'} role="heading">
            {title}
          </Text>
          {typeof note === 'string' ? <Text variant="note">{note}</Text> : note}
        </Column>
        {action && <Button {...action} kind="secondary" compact />}
      </Inline>
      <OfflineStrip />
    </Column>
  );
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
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
