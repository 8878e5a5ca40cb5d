import type { PlanStatus } from '@foiquanto/contracts/billing';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSignedIn } from '../../services/signed-in.ts';
import { Group } from '../../ui/Group.tsx';
import { confirm } from '../../ui/sheets/confirm.tsx';
import { toast } from '../../ui/toast.tsx';
import { ActionRow } from '../../ui/ActionRow.tsx';

const CANCEL_TRIAL = {
  title: 'Cancelar o teste?',
  message:
    'Você volta agora ao plano grátis, e o teste não pode ser repetido. O que passar dos limites fica somente para leitura.',
  label: 'Voltar ao plano grátis',
};

export function PlanActions({ status }: { status: PlanStatus }): ReactNode {
  const { api, billing, user } = useSignedIn();

  async function restore(): Promise<void> {
    const found = await billing.restore();
    toast(found ? 'Assinatura restaurada.' : 'Não há assinatura ativa nesta conta da loja.');
  }

  async function cancelTrial(): Promise<void> {
    if (await confirm(CANCEL_TRIAL)) await api.delete('/billing/trial');
  }

  async function explainCancelling(): Promise<void> {
    const info = await billing.cancelInfo();
    if (!info) return;
    const agreed = await confirm({
      title: 'Como cancelar',
      message: `A assinatura é cancelada na ${info.storeName}. O Premium continua até o fim do período já pago.`,
      label: `Abrir a ${info.storeName}`,
      kind: 'main',
    });
    if (agreed) await Linking.openURL(info.url);
  }

  if (!user.available.stores && status.plan === 'free') return null;
  return (
    <Group>
      {user.available.stores && (
        <ActionRow
          icon="refresh"
          title="Restaurar compra"
          note="Se você já assinou pela loja"
          work={restore}
        />
      )}
      {status.plan === 'trial' && (
        <ActionRow icon="close-circle" title="Cancelar o teste" work={cancelTrial} />
      )}
      {status.subscription && (
        <ActionRow
          icon="close-circle"
          title="Como cancelar a assinatura"
          work={explainCancelling}
        />
      )}
    </Group>
  );
}
