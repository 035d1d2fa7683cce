// A long list with the screen's gutters, pull to refresh and an empty state.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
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
/** How far beyond the screen rows are drawn. FlashList would draw twice as far in a browser. */
const DRAW_DISTANCE = 250;

/** A screenful at once. Two rows at a time, the default, costs a layout for each pair. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

export function List<Item>({
  viewKey,
  onRefresh,
  header,
  empty,
  ...rest
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  // The rows in sight show first.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      overrideProps={FIRST_ROWS}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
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
