import {
  CODE_DIGITS,
  newWhatsAppNumberSchema,
  type NewWhatsAppNumber,
} from '@foiquanto/contracts/whatsapp';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { MaskArray } from 'react-native-mask-input';
import { z } from 'zod';
import { ToggleField } from '../../ui/forms/ChoiceField.tsx';
import { useSchemaForm } from '../../ui/forms/form.ts';
import { FormScreen } from '../../ui/forms/FormScreen.tsx';
import { TextField } from '../../ui/forms/TextField.tsx';
import { Group } from '../../ui/Group.tsx';
import { Section } from '../../ui/Section.tsx';
import { useLinking } from './linking.ts';

const BRAZIL = '55';

/** The field holds only digits, as its mask draws the "+". */
const formSchema = newWhatsAppNumberSchema.extend({
  e164: z
    .string()
    .transform((digits) => `+${digits}`)
    .pipe(newWhatsAppNumberSchema.shape.e164),
});

function phoneMask(text = ''): MaskArray {
  const isBrazilian = text.replace('+', '').startsWith(BRAZIL);
  const shape = isBrazilian ? '+## ## #####-####' : '+###############';
  return [...shape].map((character) => (character === '#' ? /\d/ : character));
}

export function NewNumberScreen(): ReactNode {
  const { askForCode } = useLinking();
  const form = useSchemaForm(formSchema, { e164: BRAZIL, acceptsNotices: false });
  const addedId = useRef('');

  async function add(number: NewWhatsAppNumber): Promise<void> {
    addedId.current = (await askForCode(number)).id;
  }

  return (
    <FormScreen
      title="Conectar número"
      form={form}
      submitLabel="Enviar código"
      onSubmit={add}
      onDone={() => router.replace(`/whatsapp/${addedId.current}`)}
    >
      <Section footnote={`Você vai receber um código de ${CODE_DIGITS} números nesse WhatsApp.`}>
        <Group>
          <TextField
            control={form.control}
            name="e164"
            label="Número com país e DDD"
            icon="logo-whatsapp"
            look="gain"
            mask={phoneMask}
            placeholder="+55 11 91234-5678"
            keyboardType="phone-pad"
            autoComplete="tel"
            autoFocus
          />
        </Group>
      </Section>
      <Section footnote="Ao marcar, você aceita que o Foi Quanto mande essas mensagens para o número. Para cancelar, responda “parar”.">
        <Group>
          <ToggleField
            control={form.control}
            name="acceptsNotices"
            label="Resumo diário e alertas"
            icon="notifications"
          />
        </Group>
      </Section>
    </FormScreen>
  );
}
