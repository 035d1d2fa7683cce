// What every list has: the screen's gutters, gaps, pull to refresh, a header and an empty state.
import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '@/theme/tokens';
import { PullToRefresh } from './PullToRefresh';

export interface ListFrameProps {
  /** Names what is listed. When it changes, the list goes back to its top. */
  viewKey?: string;
  onRefresh?: () => Promise<unknown>;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

interface Scroller {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

type Frame<List> = { ref: RefObject<List | null>; ItemSeparatorComponent: typeof Gap } & Pick<
  FlatListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListHeaderComponentStyle'
  | 'ListEmptyComponent'
  | 'refreshControl'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
>;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

export function useListFrame<List extends Scroller>({
  viewKey,
  onRefresh,
  header,
  empty,
}: ListFrameProps): Frame<List> {
  const ref = useRef<List>(null);
  const shownKey = useRef(viewKey);
  useEffect(() => {
    // A list opens at its top, and scrolling there would force a layout.
    if (shownKey.current !== viewKey) ref.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = viewKey;
  }, [viewKey]);
  return {
    ref,
    ItemSeparatorComponent: Gap,
    ListHeaderComponent: header,
    ListHeaderComponentStyle: styles.header,
    ListEmptyComponent: empty,
    refreshControl: onRefresh && <PullToRefresh onRefresh={onRefresh} />,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
