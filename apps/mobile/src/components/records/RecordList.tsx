// A list of cards that says why it is empty: still loading, filtered out, or nothing added yet.
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { useIsLoading } from '@/hooks/useRecords';
import { syncNow } from '@/hooks/useSync';

interface Props<Item> {
  items: readonly Item[];
  card: (item: Item) => ReactElement;
  /** Changes with the filters and the order, which starts the list from its top. */
  viewKey: string;
  empty: ComponentProps<typeof EmptyState>;
  /** Given while filters are in force. */
  onClearFilters?: () => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

export function RecordList<Item extends { id: string }>({
  items,
  card,
  viewKey,
  empty,
  onClearFilters,
  header,
  footer,
}: Props<Item>): ReactElement {
  const nothing = onClearFilters ? (
    <EmptyState
      icon="search"
      tone="grey"
      title="Nothing matches"
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState {...empty} />
  );
  return (
    <List
      viewKey={viewKey}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => card(item)}
      onRefresh={syncNow}
      header={header}
      ListFooterComponent={footer}
      empty={useIsLoading() ? <LoadingBlocks /> : nothing}
    />
  );
}
