import { sessionSchema, signInSchema, signUpSchema } from '@foiquanto/contracts/auth';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/Button.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSchemaForm, useSubmit } from '../../ui/forms/form.ts';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useSession, useSessionApi } from '../session/session.ts';
import { EMAIL_FIELD } from './email-field.ts';

const PURPOSES = {
  signIn: {
    title: 'Entrar',
    path: '/auth/signin',
    schema: signInSchema,
    autofill: 'current-password',
  },
  signUp: {
    title: 'Criar conta',
    path: '/auth/signup',
    schema: signUpSchema,
    autofill: 'new-password',
  },
} as const;

interface CredentialsScreenProps {
  purpose: keyof typeof PURPOSES;
  passwordHint: string;
  /** What follows the fields. */
  children: ReactNode;
}

export function CredentialsScreen({
  purpose,
  passwordHint,
  children,
}: CredentialsScreenProps): ReactNode {
  const { title, path, schema, autofill } = PURPOSES[purpose];
  const api = useSessionApi();
  const { begin } = useSession();
  const form = useSchemaForm(schema, { email: '', password: '' });
  const submit = useSubmit(form, async (values) =>
    begin(await api.post(path, values, sessionSchema)),
  );
  const [revealed, setRevealed] = useState(false);

  const revealButton = (
    <IconButton
      kind="link"
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={revealed ? 'Ocultar senha' : 'Mostrar senha'}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Screen title={title} footer={<Button label={title} busy={submit.busy} onPress={submit.run} />}>
      <Column gap="m">
        <Group>
          <TextField
            {...EMAIL_FIELD}
            control={form.control}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <TextField
            control={form.control}
            name="password"
            label="Senha"
            icon="key"
            placeholder={passwordHint}
            secureTextEntry={!revealed}
            autoComplete={autofill}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => submit.run()}
            accessory={revealButton}
          />
        </Group>
        <FormError control={form.control} />
        {children}
      </Column>
    </Screen>
  );
}
