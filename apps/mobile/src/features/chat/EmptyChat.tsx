import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';

const EXAMPLES = ['paguei 150 de luz', 'tênis 360 em 3x no cartão', 'caiu o salário, 5200'];

export function EmptyChat({ onExample }: { onExample: (text: string) => void }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centred}>
      <Column gap="xs">
        <Text variant="tabTitle" role="heading" align="center">
          Foi quanto?
        </Text>
        <Text color="inkMuted" align="center">
          Conte do seu jeito, que eu anoto.
        </Text>
      </Column>
      <Column gap="s" style={styles.examples}>
        {EXAMPLES.map((example) => (
          <Inline key={example} style={styles.example}>
            <Chip tall label={example} onPress={() => onExample(example)} />
          </Inline>
        ))}
      </Column>
      <Button
        kind="link"
        icon="logo-whatsapp"
        label="Usar pelo WhatsApp"
        onPress={() => router.navigate('/whatsapp')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l },
  examples: { alignItems: 'center', maxWidth: '100%' },
  example: { maxWidth: '100%' },
});
