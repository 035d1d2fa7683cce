// A list that seldom passes a few hundred rows. It draws its first screenful in one pass, where
// `List` measures its way there, but it does not recycle its rows.
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '@/theme/tokens';
import { useListFrame, type ListFrameProps } from './useListFrame';

type RenderItem<Item> = (row: { item: Item }) => ReactElement;

interface Props<Item>
  extends ListFrameProps, Omit<FlatListProps<Item>, 'onRefresh' | 'renderItem'> {
  /** How many rows fill a phone's screen. */
  screenful: number;
  renderItem: RenderItem<Item>;
}

/** Always more than the one in sight, so that Tab finds a next row. */
const SCREENS_DRAWN = { atTop: 1.1, scrolled: 5 };

function DrawnRow<Item>({ item, render }: { item: Item; render: RenderItem<Item> }): ReactElement {
  return render({ item });
}

/** FlatList draws every row again whenever it adds one. */
const KeptRow = memo(DrawnRow) as typeof DrawnRow;

export function ShortList<Item>({
  screenful,
  renderItem,
  viewKey,
  onRefresh,
  header,
  empty,
  ...rest
}: Props<Item>): ReactElement {
  const { frame, isScrolled } = useListFrame<FlatList<Item>>({ viewKey, onRefresh, header, empty });
  return (
    <FlatList
      {...frame}
      contentContainerStyle={[frame.contentContainerStyle, styles.spaced]}
      ListHeaderComponentStyle={styles.spaced}
      renderItem={({ item }) => <KeptRow item={item} render={renderItem} />}
      // Android would detach a header that scrolls away, and its search box with it.
      removeClippedSubviews={false}
      initialNumToRender={screenful}
      windowSize={isScrolled ? SCREENS_DRAWN.scrolled : SCREENS_DRAWN.atTop}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ spaced: { gap: spacing.md } });
