// A long list with the screen's gutters, pull to refresh and an empty state.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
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

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

export function List<Item>({ onRefresh, header, empty, ...rest }: Props<Item>): ReactElement {
  return (
    <FlashList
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
