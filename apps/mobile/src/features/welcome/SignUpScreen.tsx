import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { CredentialsScreen } from './CredentialsScreen.tsx';

export function SignUpScreen(): ReactNode {
  return (
    <CredentialsScreen purpose="signUp" passwordHint="8 caracteres ou mais">
      <Column style={{ alignItems: 'flex-start' }}>
        <Text variant="note">Ao criar a conta, você concorda com o Aviso de privacidade.</Text>
        <Button
          kind="link"
          label="Ler o Aviso de privacidade"
          onPress={() => router.navigate('/privacy')}
        />
      </Column>
    </CredentialsScreen>
  );
}
