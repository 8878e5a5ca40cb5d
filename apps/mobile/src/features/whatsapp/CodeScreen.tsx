import {
  CODE_DIGITS,
  CODE_MINUTES,
  verificationSchema,
  type Verification,
  type WhatsAppNumber,
} from '@foiquanto/contracts/whatsapp';
import { formatPhone } from '@foiquanto/domain/phone';
import type { ReactNode } from 'react';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { RecordScreen } from '../../ui/RecordScreen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { toast } from '../../ui/toast.tsx';
import { useLinking } from './linking.ts';
import { useWhatsAppNumbers } from './queries.ts';

const TITLE = 'Confirmar número';
const CODE_MASK = Array.from({ length: CODE_DIGITS }, () => /\d/);

export function CodeScreen(): ReactNode {
  return (
    <RecordScreen title={TITLE} list={useWhatsAppNumbers()}>
      {(number) => <CodeForm number={number} />}
    </RecordScreen>
  );
}

function CodeForm({ number }: { number: WhatsAppNumber }): ReactNode {
  const { askForCode, verify } = useLinking();
  const form = useSchemaForm(verificationSchema, { code: '' });

  const resend = useAction(async () => {
    await askForCode({ e164: number.e164 });
    form.reset();
    toast('Enviamos outro código.');
  });

  async function submit({ code }: Verification): Promise<void> {
    await verify(number, code);
    toast('Número conectado.');
  }

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Confirmar" onSubmit={submit}>
      <Column accessible>
        <Text variant="label" color="inkMuted">
          Digite o código enviado para
        </Text>
        <Text variant="title">{formatPhone(number.e164)}</Text>
      </Column>
      {number.unreachable && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message="O código não foi entregue. Confira se esse número tem WhatsApp."
        />
      )}
      <Section
        footnote={`Ele chega pelo WhatsApp e vale por ${CODE_MINUTES} minutos, só neste celular.`}
      >
        <Group>
          <TextField
            control={form.control}
            name="code"
            label="Código"
            icon="keypad"
            mask={CODE_MASK}
            placeholder="000000"
            keyboardType="number-pad"
            autoComplete="one-time-code"
            autoFocus
          />
        </Group>
      </Section>
      <Button kind="link" label="Enviar outro código" busy={resend.busy} onPress={resend.run} />
    </FormScreen>
  );
}
