import { newTicketSchema, type NewTicket } from '@foiquanto/contracts/support';
import { ALLOWANCES } from '@foiquanto/domain/plans';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSignedIn } from '../../services/signed-in.ts';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Section } from '../../ui/Section.tsx';
import { toast } from '../../ui/toast.tsx';

export function SupportScreen(): ReactNode {
  const { api, user } = useSignedIn();
  const form = useSchemaForm(newTicketSchema, { body: '' });

  async function send(ticket: NewTicket): Promise<void> {
    await api.post('/support-tickets', ticket);
    toast('Recebemos sua mensagem.');
  }

  return (
    <FormScreen title="Falar com o suporte" form={form} submitLabel="Enviar" onSubmit={send}>
      {ALLOWANCES[user.plan].prioritySupport && (
        <Notice icon="star" message="No Premium, sua mensagem passa na frente." />
      )}
      <Section footnote={`A resposta chega em ${user.email}. Nunca envie senhas.`}>
        <Group>
          <TextField
            control={form.control}
            name="body"
            label="Sua mensagem"
            placeholder="Conte o que aconteceu ou o que você precisa"
            autoFocus
            multiline
            style={styles.message}
          />
        </Group>
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 160, textAlignVertical: 'top' },
});
