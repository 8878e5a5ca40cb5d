import { transactionSchema } from '@foiquanto/contracts/transactions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, SectionList, StyleSheet } from 'react-native';
import { fetchMore, useApiPages } from '../../services/queries.ts';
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
  const isEmpty = sections.length === 0;

  return (
    <ListScreen title="Extrato" action={OPEN_CHAT}>
      <SectionList
        aria-label="Transações"
        sections={sections}
        keyExtractor={(transaction) => transaction.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        refreshControl={<RefreshControl {...pull} />}
        onEndReached={() => void fetchMore(pages)}
        ListHeaderComponentStyle={isEmpty && styles.fill}
        ListHeaderComponent={
          <Column gap="m" style={styles.fill}>
            <Filters filter={filter} />
            {!isEmpty && <TotalsCard filter={filter} />}
            <QueryView query={pages}>{() => isEmpty && <EmptyList side={filter.side} />}</QueryView>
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
  fill: { flexGrow: 1 },
  list: { flexGrow: 1, paddingHorizontal: space.l, paddingTop: space.xs },
  more: { marginTop: space.l },
});
