// A list that may hold thousands of rows. It recycles them as it is scrolled or searched.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { ListCell } from './ListCell';
import { useListFrame, type ListFrameProps } from './useListFrame';

interface Props<Item> extends ListFrameProps, Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Never from a deferred value or a transition: FlashList crashes if that render is interrupted. */
  data: readonly Item[];
}

// FlashList would otherwise hold its place, and a record added at the top would land out of sight.
const FOLLOW_THE_TOP = { disabled: true };
/** How far beyond the screen rows are drawn: at least past a gap, so that Tab finds a next row. */
const DRAW_DISTANCE = { atTop: 8, scrolled: 250 };

/** A screenful at once. Two rows at a time, the default, costs a layout for each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

/** FlashList lays out every row that it is given, so it is given more as it is scrolled. */
const ROWS_AT_A_TIME = 100;

/** The same whichever rows it is told that it lies between. */
const Gap = memo(
  function Gap(): ReactElement {
    return <View style={styles.gap} />;
  },
  () => true
);

export function List<Item>({
  data,
  viewKey,
  onRefresh,
  header,
  empty,
  ListFooterComponent,
  ...rest
}: Props<Item>): ReactElement {
  const { frame, isScrolled } = useListFrame<FlashListRef<Item>>({
    viewKey,
    onRefresh,
    header,
    empty,
  });
  const [reached, setReached] = useState({ viewKey, rows: ROWS_AT_A_TIME });
  const rows = reached.viewKey === viewKey ? reached.rows : ROWS_AT_A_TIME;
  const given = useMemo(() => data.slice(0, rows), [data, rows]);
  const hasMore = rows < data.length;
  return (
    <FlashList
      {...frame}
      data={given}
      onEndReached={() => hasMore && setReached({ viewKey, rows: rows + ROWS_AT_A_TIME })}
      onEndReachedThreshold={4}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      overrideProps={FIRST_ROWS}
      ListFooterComponent={hasMore ? null : ListFooterComponent}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
