import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryView, type ViewedQuery } from './QueryView.tsx';
import { Screen } from './Screen.tsx';
import { EmptyState } from './States.tsx';

interface RecordScreenProps<Item> {
  title: string;
  list: ViewedQuery<Item[]>;
  children: (item: Item) => ReactNode;
}

/** Finds the item that the route's id names, and hands it to the screen that shows or edits it. */
export function RecordScreen<Item extends { id: string }>({
  title,
  list,
  children,
}: RecordScreenProps<Item>): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const current = list.data?.find((item) => item.id === id);
  // A deleted item leaves the list while its screen is still closing.
  const [firstSeen, setFirstSeen] = useState(current);
  if (current && !firstSeen) setFirstSeen(current);

  const item = current ?? firstSeen;
  if (item) return children(item);
  return (
    <Screen title={title}>
      <QueryView query={list}>
        {() => (
          <EmptyState
            icon="search"
            look="neutral"
            title="Não encontrado"
            message="Esse item pode ter sido excluído."
          />
        )}
      </QueryView>
    </Screen>
  );
}
