import { linkRequestSchema } from '@foiquanto/contracts/auth';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { FormError } from '../../ui/forms/Errors.tsx';
import { useSchemaForm, useSubmit } from '../../ui/forms/form.ts';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { useSessionApi } from '../session/session.ts';
import { EMAIL_FIELD } from './email-field.ts';

const TITLE = 'Entrar por link';

export function MagicLinkScreen(): ReactNode {
  const api = useSessionApi();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(linkRequestSchema, { email: '' });
  const send = useSubmit(form, async (request) => {
    await api.post('/auth/magic-link', request);
    setSentTo(request.email);
  });

  if (sentTo !== null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="mail-unread"
          title="Confira seu e-mail"
          message={`Se ${sentTo} tiver conta, o link chega em instantes. Abra neste celular em até 15 minutos.`}
          link={{ label: 'Pedir outro link', onPress: () => setSentTo(null) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Enviar link" busy={send.busy} onPress={send.run} />}
    >
      <Section footnote="Depois de entrar, você pode criar uma senha nova em Ajustes.">
        <Group>
          <TextField
            {...EMAIL_FIELD}
            control={form.control}
            returnKeyType="send"
            onSubmitEditing={() => send.run()}
          />
        </Group>
        <FormError control={form.control} />
      </Section>
    </Screen>
  );
}
