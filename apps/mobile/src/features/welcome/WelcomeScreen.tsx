import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BrandScreen } from '../../ui/BrandScreen.tsx';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { SampleChat } from './SampleChat.tsx';

export function WelcomeScreen(): ReactNode {
  const header = (
    <>
      <Text variant="title" color="onBrand" role="heading">
        Foi Quanto
      </Text>
      <SampleChat />
    </>
  );
  const footer = (
    <>
      <Button label="Criar conta" onPress={() => router.navigate('/sign-up')} />
      <Button label="Já tenho conta" kind="secondary" onPress={() => router.navigate('/sign-in')} />
    </>
  );
  return (
    <BrandScreen tall header={header} footer={footer}>
      <Column gap="s" style={{ paddingTop: space.l, paddingHorizontal: space.xs }}>
        <Text variant="tabTitle">Você conta,{'\n'}a gente anota.</Text>
        <Text color="inkMuted">
          Mande texto, áudio ou foto, aqui ou no WhatsApp, e veja para onde vai o seu dinheiro.
        </Text>
      </Column>
    </BrandScreen>
  );
}
