import { transactionFilterSchema, type TransactionFilter } from '@foiquanto/contracts/transactions';
import { monthOf, monthPeriod, type Period } from '@foiquanto/domain/calendar';
import { useLocalSearchParams, type Href } from 'expo-router';
import { useToday } from '../../services/signed-in.ts';
import { useAccounts } from '../accounts/queries.ts';
import { useSide } from '../accounts/side.ts';

export const ALL_TIME: Period = { from: '1900-01-01', to: '9999-12-31' };

/** A route keeps the parameters that are not given, so clearing them takes naming each. */
export const NO_FILTER = {
  from: undefined,
  to: undefined,
  accountId: undefined,
  categoryId: undefined,
  source: undefined,
} satisfies TransactionFilter;

export type ListFilter = TransactionFilter & Period;

export function listHref(filter: TransactionFilter): Href {
  return { pathname: '/transactions', params: { ...NO_FILTER, ...filter } };
}

/** The filter lives in the route, so that other screens can open the list on one. */
export function useListFilter(): ListFilter {
  const chosen = transactionFilterSchema.catch({}).parse(useLocalSearchParams());
  const month = monthPeriod(monthOf(useToday()));
  const side = useSide();
  // The account may have been deleted since it was chosen.
  const account = useAccounts().data?.find(({ id }) => id === chosen.accountId);
  return {
    ...chosen,
    accountId: account?.id,
    from: chosen.from ?? month.from,
    to: chosen.to ?? month.to,
    // An account is on one side already.
    side: account ? 'all' : side,
  };
}
