import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/Button.tsx';
import { useInputTheme } from '../../ui/forms/FieldRow.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { size, space, typography, useColors } from '../../ui/theme.ts';
import { DictationSheet } from '../dictation/DictationSheet.tsx';
import { ScanSheet } from '../receipts/ScanSheet.tsx';
import { formHref } from '../transaction-form/prefill.ts';

const MAX_LINES = 5;
const { lineHeight } = typography.body;
const PADDING = (size.target - lineHeight) / 2;

interface ComposerProps {
  draft: string;
  onChange: (draft: string) => void;
  onSend: () => void;
}

export function Composer({ draft, onChange, onSend }: ComposerProps): ReactNode {
  const colors = useColors();
  const inputTheme = useInputTheme();
  const maxHeight = MAX_LINES * lineHeight * useWindowDimensions().fontScale + 2 * PADDING;
  const scan = useSheet();
  const dictation = useSheet();

  return (
    <View style={[styles.composer, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <TextInput
        {...inputTheme}
        aria-label="Mensagem"
        placeholder="Ex.: almoço 32 no Pix"
        value={draft}
        onChangeText={onChange}
        onSubmitEditing={onSend}
        autoFocus
        multiline
        returnKeyType="send"
        submitBehavior="submit"
        style={[styles.input, { color: colors.ink, maxHeight }]}
      />
      {draft.trim() === '' ? (
        <>
          <IconButton icon="camera-outline" label="Ler comprovante" onPress={scan.open} />
          <IconButton icon="mic-outline" label="Ditar" onPress={dictation.open} />
        </>
      ) : (
        <IconButton kind="main" icon="arrow-up" label="Enviar" onPress={onSend} />
      )}
      <ScanSheet {...scan.props} onRead={(capture) => router.navigate(formHref(capture))} />
      <DictationSheet {...dictation.props} onHeard={({ transcript }) => onChange(transcript)} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: size.target / 2 + space.xs,
  },
  input: { ...typography.body, flex: 1, paddingHorizontal: space.m, paddingVertical: PADDING },
});
