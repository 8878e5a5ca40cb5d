import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { CredentialsScreen } from './CredentialsScreen.tsx';

export function SignInScreen(): ReactNode {
  return (
    <CredentialsScreen purpose="signIn" passwordHint="Digite sua senha">
      <Group>
        <Row
          icon="link"
          look="brand"
          title="Receber link por e-mail"
          note="Se você esqueceu a senha"
          onPress={() => router.navigate('/magic-link')}
        />
      </Group>
    </CredentialsScreen>
  );
}
