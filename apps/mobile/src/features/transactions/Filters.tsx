import { TRANSACTION_SOURCES } from '@foiquanto/domain/transactions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AccountFilter } from '../accounts/AccountFilter.tsx';
import { SideSegment } from '../accounts/SideSegment.tsx';
import { categoryOption } from '../categories/labels.ts';
import { useCategories } from '../categories/queries.ts';
import { ChipRow } from './ChipRow.tsx';
import { FilterChip } from './FilterChip.tsx';
import { SOURCE_LABELS } from './labels.ts';
import type { ListFilter } from './list-filter.ts';
import { PeriodFilter } from './PeriodFilter.tsx';

const SOURCES = TRANSACTION_SOURCES.map((value) => {
  const { label, icon } = SOURCE_LABELS[value];
  return { value, label, icon };
});

export function Filters({ filter }: { filter: ListFilter }): ReactNode {
  const { data: categories = [] } = useCategories();
  return (
    <>
      {filter.accountId === undefined && <SideSegment />}
      <ChipRow>
        <PeriodFilter
          offersAllTime
          value={filter}
          onChange={({ from, to }) => router.setParams({ from, to })}
        />
        <AccountFilter
          value={filter.accountId}
          onChange={(accountId) => router.setParams({ accountId })}
        />
        <FilterChip
          title="Categoria"
          options={categories.map(categoryOption)}
          value={filter.categoryId}
          onChange={(categoryId) => router.setParams({ categoryId })}
        />
        <FilterChip
          title="Origem"
          options={SOURCES}
          value={filter.source}
          onChange={(source) => router.setParams({ source })}
        />
      </ChipRow>
    </>
  );
}
