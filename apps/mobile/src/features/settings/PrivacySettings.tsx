import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services/services.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { ActionRow } from '../../ui/ActionRow.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { confirm } from '../../ui/sheets/confirm.tsx';
import { toast } from '../../ui/toast.tsx';
import { useOutbox } from '../chat/outbox.ts';
import { useQueue } from '../offline/QueueProvider.tsx';
import { useSignOut } from '../session/session.ts';

const WHAT_IS_ERASED =
  'Suas transações, contas, conversas e comprovantes são apagados agora, e não dá para desfazer. Se quiser guardá-los, exporte antes.';
const STORE_KEEPS_CHARGING = 'Cancele também a assinatura na loja, ou a cobrança continua.';

export function PrivacySettings(): ReactNode {
  const { shareFile } = useServices();
  const { api, user } = useSignedIn();
  const queue = useQueue();
  const outbox = useOutbox();
  const signOut = useSignOut();

  async function exportData(): Promise<void> {
    const bytes = await api.download('/me/export');
    await shareFile({ name: 'foi-quanto-meus-dados.json', mimeType: 'application/json', bytes });
  }

  async function deleteAccount(): Promise<void> {
    const message =
      user.plan === 'premium' ? `${WHAT_IS_ERASED}\n\n${STORE_KEEPS_CHARGING}` : WHAT_IS_ERASED;
    const agreed = await confirm({
      title: 'Excluir sua conta?',
      message,
      label: 'Excluir para sempre',
    });
    if (!agreed) return;
    await api.delete('/me');
    await Promise.all([queue.clear(), outbox.erase()]);
    await signOut();
    toast('Sua conta foi excluída.');
  }

  return (
    <Section title="Seus dados">
      <Group>
        <Row
          icon="shield-checkmark"
          title="Aviso de privacidade"
          onPress={() => router.navigate('/privacy')}
        />
        <ActionRow
          icon="download"
          title="Exportar meus dados"
          note="Tudo em um arquivo, com os comprovantes"
          work={exportData}
        />
        <ActionRow icon="trash" look="danger" title="Excluir minha conta" work={deleteAccount} />
      </Group>
    </Section>
  );
}
