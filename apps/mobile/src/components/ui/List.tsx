// A long list with the screen's gutters, pull to refresh and an empty state.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { PullToRefresh } from './PullToRefresh';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  ref?: Ref<FlashListRef<Item>>;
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

export function List<Item>({ onRefresh, header, empty, ...rest }: Props<Item>): ReactElement {
  // The rows in sight show first.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  return (
    <FlashList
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
