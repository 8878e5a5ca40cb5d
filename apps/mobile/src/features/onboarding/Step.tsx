import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { useAndroidBack } from '../../ui/navigation.ts';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { ScreenBody } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { size, space } from '../../ui/theme.ts';

const STEP_COUNT = 4;

interface StepProps {
  number: number;
  question: string;
  reason: string;
  onBack?: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

export function Step({
  number,
  question,
  reason,
  onBack,
  buttons,
  children,
}: StepProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const position = `${number} de ${STEP_COUNT}`;
  useAndroidBack(onBack);
  return (
    <Column grow style={{ paddingTop: top }}>
      <Inline gap="l" style={styles.progress}>
        {onBack && <IconButton icon="chevron-back" label="Voltar" onPress={onBack} />}
        <Column grow>
          <ProgressBar share={number / STEP_COUNT} label={`Passo ${position}`} />
        </Column>
        <Text variant="note" aria-hidden>
          {position}
        </Text>
      </Inline>
      <ScreenBody footer={buttons}>
        <Column gap="s">
          <Text variant="tabTitle" role="heading">
            {question}
          </Text>
          <Text color="inkMuted">{reason}</Text>
        </Column>
        {children}
      </ScreenBody>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: size.target, marginHorizontal: space.l, marginVertical: space.s },
});
