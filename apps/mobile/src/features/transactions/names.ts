import type { Category } from '@foiquanto/contracts/categories';
import type { Transaction } from '@foiquanto/contracts/transactions';
import { DELETED_ACCOUNT_NAME } from '@foiquanto/domain/accounts';
import { categoryEmblem, type Emblem } from '../../ui/Tile.tsx';
import { useAccounts } from '../accounts/queries.ts';
import { useCategories } from '../categories/queries.ts';

export interface Names {
  /** A transfer has none. */
  category: Category | undefined;
  /** "Corrente", or "Corrente → Poupança" for a transfer. */
  account: string;
  emblem: Emblem;
}

type Named = Pick<Transaction, 'type' | 'accountId' | 'toAccountId' | 'categoryId'>;

export function useNames({ type, accountId, toAccountId, categoryId }: Named): Names {
  const { data: accounts = [] } = useAccounts();
  const category = useCategories().data?.find(({ id }) => id === categoryId);

  function nameOf(id: string | null): string {
    if (id === null) return DELETED_ACCOUNT_NAME;
    return accounts.find((account) => account.id === id)?.name ?? '';
  }

  if (type === 'transfer') {
    const account = `${nameOf(accountId)} → ${nameOf(toAccountId)}`;
    return { category, account, emblem: { icon: 'swap-horizontal' } };
  }
  return {
    category,
    account: nameOf(accountId),
    emblem: categoryEmblem(category?.look ?? 'other'),
  };
}
