import {
  passwordChangeSchema,
  passwordStatusSchema,
  type PasswordChange,
} from '@foiquanto/contracts/auth';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../services/queries.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Section } from '../../ui/Section.tsx';
import { toast } from '../../ui/toast.tsx';
import { useMailLink } from './use-mail-link.ts';

const AFTER_CLAIM =
  'Como o link foi aberto fora da sessão que criou a conta, a senha antiga, os números de WhatsApp e os bancos foram desligados.';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;

export function PasswordScreen(): ReactNode {
  const { api, user } = useSignedIn();
  const status = useApiQuery('/me/password', passwordStatusSchema);
  const asksForCurrent = status.data?.asksForCurrent ?? user.hasPassword;
  const mailLink = useAction(useMailLink());
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' });

  async function save(change: PasswordChange): Promise<void> {
    // The time in which a link stands in for the current password can run out with the form open.
    await api.post('/me/password', change).finally(() => void status.refetch());
    toast('Senha salva. Seus outros aparelhos saíram da conta.');
  }

  return (
    <FormScreen
      title={user.hasPassword ? 'Trocar senha' : 'Criar senha'}
      form={form}
      submitLabel="Salvar senha"
      onSubmit={save}
    >
      {!user.hasPassword && <Notice icon="shield-checkmark" message={AFTER_CLAIM} />}
      <Section>
        <Group>
          {asksForCurrent && (
            <TextField
              {...SECRET}
              control={form.control}
              name="currentPassword"
              icon="lock-closed"
              label="Senha atual"
              placeholder="A que você usa hoje"
              autoComplete="current-password"
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
          )}
          <TextField
            {...SECRET}
            control={form.control}
            name="password"
            icon="key"
            label="Nova senha"
            placeholder="8 caracteres ou mais"
            autoComplete="new-password"
          />
        </Group>
        {asksForCurrent && (
          <Button
            kind="link"
            label="Esqueci a senha atual"
            busy={mailLink.busy}
            onPress={mailLink.run}
          />
        )}
      </Section>
    </FormScreen>
  );
}
