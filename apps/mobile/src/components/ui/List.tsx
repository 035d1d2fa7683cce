// A long list with the screen's gutters, pull to refresh and an empty state.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { ListCell } from './ListCell';
import { PullToRefresh } from './PullToRefresh';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Never from a deferred value or a transition: FlashList crashes if that render is interrupted. */
  data: readonly Item[];
  /** Names what is listed. When it changes, the list goes back to its top. */
  viewKey?: string;
  onRefresh?: () => Promise<unknown>;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

// FlashList would otherwise hold its place, and a record added at the top would land out of sight.
const FOLLOW_THE_TOP = { disabled: true };
/** How far beyond the screen rows are drawn. A search or filter draws every one of them again. */
const DRAW_DISTANCE = { atRest: 40, onceScrolled: 250 };

/** A screenful at once. Two rows at a time, the default, costs a layout for each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

/** FlashList lays out every row that it is given, so it is given more as it is scrolled. */
const ROWS_AT_A_TIME = 200;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

export function List<Item>({
  data,
  viewKey,
  onRefresh,
  header,
  empty,
  ListFooterComponent,
  ...rest
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (viewKey !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);
  const [reached, setReached] = useState({ viewKey, rows: ROWS_AT_A_TIME });
  const rows = reached.viewKey === viewKey ? reached.rows : ROWS_AT_A_TIME;
  const given = useMemo(() => data.slice(0, rows), [data, rows]);
  const hasMore = rows < data.length;
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE.atRest);
  return (
    <FlashList
      ref={list}
      data={given}
      onEndReached={() => hasMore && setReached({ viewKey, rows: rows + ROWS_AT_A_TIME })}
      onEndReachedThreshold={4}
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_DISTANCE.onceScrolled)}
      overrideProps={FIRST_ROWS}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      ListFooterComponent={hasMore ? null : ListFooterComponent}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
