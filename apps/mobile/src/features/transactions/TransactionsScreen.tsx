import { transactionSchema } from '@foiquanto/contracts/transactions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, SectionList, StyleSheet } from 'react-native';
import { useApiPages } from '../../services/queries.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { useBottomClearance } from '../../ui/dock-geometry.ts';
import { Group } from '../../ui/Group.tsx';
import { Column } from '../../ui/Layout.tsx';
import { usePullToRefresh } from '../../ui/pull-to-refresh.ts';
import { QueryView } from '../../ui/QueryView.tsx';
import { ListScreen } from '../../ui/Screen.tsx';
import { space, useColors } from '../../ui/theme.ts';
import { useQueuedEntries } from '../offline/QueueProvider.tsx';
import { DayHeading } from './DayHeading.tsx';
import { EmptyList } from './EmptyList.tsx';
import { Filters } from './Filters.tsx';
import { useListFilter } from './list-filter.ts';
import { groupByDay, withQueued } from './listing.ts';
import { SwipeableRow } from './SwipeableRow.tsx';
import { TotalsCard } from './TotalsCard.tsx';

const OPEN_CHAT = {
  label: 'Conversa',
  icon: 'chatbubble-ellipses-outline',
  onPress: (): void => router.navigate('/chat'),
} as const;

export function TransactionsScreen(): ReactNode {
  const filter = useListFilter();
  const pages = useApiPages('/transactions', transactionSchema, { ...filter });
  const entries = useQueuedEntries();
  const pull = usePullToRefresh(useSignedIn().refresh);
  const paddingBottom = useBottomClearance();
  const { inkMuted } = useColors();

  const saved = pages.data ?? [];
  const unfinishedDay = pages.hasNextPage ? saved.at(-1)?.date : undefined;
  const sections = groupByDay(withQueued(saved, entries), unfinishedDay);

  async function fetchMore(): Promise<void> {
    // A new page would cancel a refetch that is under way, and with it the news that it brings.
    if (pages.isRefetching) await pages.refetch({ cancelRefetch: false });
    await pages.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ListScreen title="Extrato" action={OPEN_CHAT}>
      <SectionList
        aria-label="Transações"
        sections={sections}
        keyExtractor={(transaction) => transaction.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        refreshControl={<RefreshControl {...pull} />}
        onEndReached={pages.hasNextPage ? () => void fetchMore() : undefined}
        ListHeaderComponent={
          <Column gap="m">
            <Filters filter={filter} />
            {sections.length > 0 && <TotalsCard filter={filter} />}
            <QueryView query={pages}>
              {() => sections.length === 0 && <EmptyList side={filter.side} />}
            </QueryView>
          </Column>
        }
        renderSectionHeader={({ section }) => <DayHeading section={section} />}
        renderItem={({ item, index, section }) => (
          <Group first={index === 0} last={index === section.data.length - 1}>
            <SwipeableRow transaction={item} />
          </Group>
        )}
        ListFooterComponent={
          pages.isFetchingNextPage ? (
            <ActivityIndicator color={inkMuted} style={styles.more} />
          ) : null
        }
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.l, paddingTop: space.xs },
  more: { marginTop: space.l },
});
