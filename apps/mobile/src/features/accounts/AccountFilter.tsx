import type { ReactNode } from 'react';
import { FilterChip, type FilterProps } from '../transactions/FilterChip.tsx';
import { accountOption } from './labels.ts';
import { useAccounts } from './queries.ts';

export function AccountFilter(props: FilterProps<string>): ReactNode {
  const { data: accounts = [] } = useAccounts();
  return <FilterChip {...props} title="Conta" options={accounts.map(accountOption)} />;
}
