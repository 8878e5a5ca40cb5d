import { accountDetailSchema, type Account } from '@foiquanto/contracts/accounts';
import { describeLock, isCard } from '@foiquanto/domain/accounts';
import { countOf } from '@foiquanto/domain/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Api } from '../../services/api.ts';
import { useApi } from '../../services/signed-in.ts';
import { useAction } from '../../ui/action.ts';
import { Group } from '../../ui/Group.tsx';
import { PremiumBadge } from '../../ui/Notice.tsx';
import { showPaywall } from '../../ui/paywall.ts';
import { Row } from '../../ui/Row.tsx';
import { confirmDeletion } from '../../ui/sheets/confirm.tsx';
import { Sheet, type SheetProps } from '../../ui/sheets/Sheet.tsx';
import { ALL_TIME, listHref } from '../transactions/list-filter.ts';

function describeLoss(count: number): string {
  if (count === 0) return 'Nenhuma transação será excluída.';
  const lost = countOf(count, 'transação será excluída', 'transações serão excluídas');
  return `${lost} junto.`;
}

async function askToDelete(api: Api, { id, name }: Account): Promise<void> {
  const { transactionCount } = await api.get(`/accounts/${id}`, accountDetailSchema);
  const message = `${describeLoss(transactionCount)} Transferências continuam na outra conta.`;
  await confirmDeletion({ title: `Excluir ${name}?`, message }, () =>
    api.delete(`/accounts/${id}`),
  );
}

function edit(account: Account): void {
  if (account.locked) showPaywall(describeLock(account));
  else router.navigate(`/account/${account.id}`);
}

interface AccountActionsSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  account: Account;
}

export function AccountActionsSheet({ account, ...sheet }: AccountActionsSheetProps): ReactNode {
  const api = useApi();
  const makeDefault = useAction(() => api.patch(`/accounts/${account.id}`, { isDefault: true }));
  const remove = useAction(() => askToDelete(api, account));

  function closing(action: () => void): () => void {
    return () => {
      sheet.onClose();
      action();
    };
  }

  return (
    <Sheet {...sheet} title={account.name}>
      <Group>
        <Row
          icon="receipt"
          title="Ver extrato"
          onPress={closing(() =>
            router.dismissTo(listHref({ ...ALL_TIME, accountId: account.id })),
          )}
        />
        <Row
          icon="create"
          title="Editar"
          value={account.locked && <PremiumBadge />}
          onPress={closing(() => edit(account))}
        />
        {!account.isDefault && !account.locked && (
          <Row
            icon="star"
            title="Usar como padrão"
            note={`Vale quando você não diz ${isCard(account) ? 'o cartão' : 'a conta'}`}
            accessory={null}
            onPress={closing(makeDefault.run)}
          />
        )}
        <Row
          icon="trash"
          look="danger"
          title="Excluir"
          accessory={null}
          onPress={closing(remove.run)}
        />
      </Group>
    </Sheet>
  );
}
