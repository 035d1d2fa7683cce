// What every list has: the screen's gutters, pull to refresh, a header and an empty state.
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '@/theme/tokens';
import { refreshControlFor } from './refresh-control';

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

type Frame<List> = { ref: RefObject<List | null> } & Pick<
  FlatListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'refreshControl'
  | 'onScroll'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
>;

/** Until it is scrolled, a list should draw only what is in sight: opening and searching wait on it. */
export function useListFrame<List extends Scroller>({
  viewKey,
  onRefresh,
  header,
  empty,
}: ListFrameProps): { frame: Frame<List>; isScrolled: boolean } {
  const ref = useRef<List>(null);
  const [isScrolled, setScrolled] = useState(false);
  const returnToTop = useEffectEvent(() => {
    // Scrolling forces a layout, even where there is nowhere to go.
    if (isScrolled) ref.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => returnToTop(), [viewKey]);
  const frame: Frame<List> = {
    ref,
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
    ListHeaderComponent: header,
    ListEmptyComponent: empty,
    refreshControl: refreshControlFor(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
  };
  return { frame, isScrolled };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxxl },
});
