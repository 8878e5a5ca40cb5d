import type { WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import { formatPhone } from '@foiquanto/domain/phone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { IconButton } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row, type RowProps } from '../../ui/Row.tsx';
import { confirm } from '../../ui/sheets/confirm.tsx';
import { ToggleRow } from '../../ui/ToggleRow.tsx';

function statusOf(number: WhatsAppNumber): Pick<RowProps, 'icon' | 'look' | 'note'> {
  if (number.locked) return { icon: 'lock-closed', note: 'Pausado no plano grátis' };
  if (number.unreachable) {
    return { icon: 'alert-circle', look: 'danger', note: 'Não recebe nossas mensagens' };
  }
  if (!number.verified) return { icon: 'time', look: 'caution', note: 'Falta confirmar' };
  return { icon: 'logo-whatsapp', look: 'gain', note: 'Conectado' };
}

export function NumberGroup({ number }: { number: WhatsAppNumber }): ReactNode {
  const api = useApi();
  const path = `/whatsapp-numbers/${number.id}`;
  const phone = formatPhone(number.e164);

  const setNotices = useAction((acceptsNotices: boolean) => api.patch(path, { acceptsNotices }));
  const remove = useAction(async () => {
    const agreed = await confirm({
      title: 'Remover número?',
      message: `As mensagens de ${phone} deixam de ser anotadas. O que já está no extrato continua lá.`,
      label: 'Remover',
    });
    if (agreed) await api.delete(path);
  });

  return (
    <Group>
      <Row
        {...statusOf(number)}
        title={phone}
        accessory={
          <IconButton icon="trash-outline" label={`Remover ${phone}`} onPress={remove.run} />
        }
      />
      {number.verified && !number.locked && (
        <ToggleRow
          icon="notifications"
          title="Resumo diário e alertas"
          note="Receber neste número"
          value={number.acceptsNotices}
          onChange={setNotices.run}
        />
      )}
      {!number.verified && (
        <Row
          icon="keypad"
          title="Digitar código"
          onPress={() => router.navigate(`/whatsapp/${number.id}`)}
        />
      )}
    </Group>
  );
}
