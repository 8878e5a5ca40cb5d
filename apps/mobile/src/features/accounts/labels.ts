import type { Account } from '@foiquanto/contracts/accounts';
import type { AccountKind, AccountType } from '@foiquanto/domain/accounts';
import type { IconName } from '../../ui/Icon.tsx';
import type { Option } from '../../ui/options.ts';

export const TYPE_LABELS: Record<AccountType, { label: string; icon: IconName }> = {
  checking: { label: 'Conta corrente', icon: 'wallet' },
  savings: { label: 'Poupança', icon: 'leaf' },
  card: { label: 'Cartão', icon: 'card' },
  investment: { label: 'Investimentos', icon: 'trending-up' },
  cash: { label: 'Dinheiro', icon: 'cash' },
};

export const KIND_LABELS: Record<AccountKind, { label: string; icon: IconName }> = {
  personal: { label: 'Pessoal', icon: 'person' },
  business: { label: 'Empresa', icon: 'briefcase' },
  brokerage: { label: 'Corretora', icon: 'stats-chart' },
};

/** "Conta corrente · Empresa". */
function describeAccount({ type, kind }: Account): string {
  const { label } = TYPE_LABELS[type];
  return kind === 'personal' ? label : `${label} · ${KIND_LABELS[kind].label}`;
}

export function accountOption(account: Account): Option<string> {
  return {
    value: account.id,
    label: account.name,
    note: account.locked ? 'Somente leitura' : describeAccount(account),
    icon: account.locked ? 'lock-closed' : TYPE_LABELS[account.type].icon,
  };
}
