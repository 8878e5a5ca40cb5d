import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../services/signed-in.ts';
import { ActionRow } from '../../ui/ActionRow.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { confirm } from '../../ui/sheets/confirm.tsx';
import { useSignOut } from '../session/session.ts';
import { useMailLink } from './use-mail-link.ts';

const SIGN_OUT = {
  title: 'Sair da conta?',
  message: 'Seus dados continuam guardados. O que estiver pendente é enviado quando você voltar.',
  label: 'Sair',
};

export function SignInSettings(): ReactNode {
  const user = useUser();
  const signOut = useSignOut();
  const mailLink = useMailLink();

  async function leave(): Promise<void> {
    if (await confirm(SIGN_OUT)) await signOut();
  }

  return (
    <Section title="Acesso">
      <Group>
        {user.emailConfirmed ? (
          <Row icon="mail" title="E-mail" note={user.email} />
        ) : (
          <ActionRow
            icon="mail-unread"
            look="caution"
            title="Confirmar e-mail"
            note={user.email}
            work={mailLink}
          />
        )}
        <Row
          icon="key"
          title={user.hasPassword ? 'Trocar senha' : 'Criar senha'}
          onPress={() => router.navigate('/settings/password')}
        />
        <ActionRow icon="log-out" title="Sair da conta" work={leave} />
      </Group>
    </Section>
  );
}
