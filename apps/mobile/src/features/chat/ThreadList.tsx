import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { fetchMore } from '../../services/queries.ts';
import { useUser } from '../../services/signed-in.ts';
import { Column } from '../../ui/Layout.tsx';
import { QueryView } from '../../ui/QueryView.tsx';
import { size, space, useColors } from '../../ui/theme.ts';
import { EmptyChat } from './EmptyChat.tsx';
import { Message } from './Message.tsx';
import type { Outbox } from './outbox.ts';
import { useHistory, useLiveReplies } from './queries.ts';
import { QuickReplies } from './QuickReplies.tsx';
import { buildThread, type ThreadItem } from './thread.ts';

// The list is upside down, so its top is the newest message: it follows unless scrolled away.
// The margin covers a reply that comes while the list is still gliding to a tall bubble.
const FOLLOW_NEWEST = { minIndexForVisible: 0, autoscrollToTopThreshold: 4 * size.row };

interface ThreadListProps {
  outbox: Outbox;
  quickReplies: string[];
  onExample: (text: string) => void;
}

export function ThreadList({ outbox, quickReplies, onExample }: ThreadListProps): ReactNode {
  const { unanswered, sendingIds, discard } = outbox;
  const { timezone } = useUser();
  const borderColor = useColors().hairline;
  const pages = useHistory();
  const live = useLiveReplies();
  const list = useRef<FlatList<ThreadItem>>(null);

  const { data: history } = pages;
  const thread = useMemo(
    () => buildThread({ history: history ?? [], live, unanswered, sendingIds }, timezone),
    [history, live, unanswered, sendingIds, timezone],
  );

  // A message whose reply was lost turns up in the history.
  useEffect(() => {
    const arrived = unanswered.find(({ id }) => history?.some((exchange) => exchange.id === id));
    if (arrived) discard(arrived.id);
  }, [history, unanswered, discard]);

  const sendingId = sendingIds.at(-1);
  useEffect(() => {
    if (sendingId) list.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  if (thread.length === 0) {
    return (
      <Column grow style={styles.margins}>
        <QueryView query={pages}>{() => <EmptyChat onExample={onExample} />}</QueryView>
      </Column>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={thread}
      renderItem={({ item }) => <Message item={item} outbox={outbox} />}
      ListHeaderComponent={
        sendingId ? null : <QuickReplies choices={quickReplies} onPick={outbox.send} />
      }
      ListFooterComponent={pages.isFetchingNextPage ? <ActivityIndicator /> : null}
      onEndReached={() => void fetchMore(pages)}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      // Android finds the row to hold in place by its index, which clipping would shift.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={[styles.list, { borderColor }]}
      contentContainerStyle={styles.margins}
    />
  );
}

const styles = StyleSheet.create({
  // Upside down, so this is the line under the header.
  list: { borderBottomWidth: 1 },
  margins: { paddingHorizontal: space.l },
});
