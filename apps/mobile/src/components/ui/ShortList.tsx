// A list that seldom passes a few hundred rows. It draws its first screenful in one pass, where
// `List` measures its way there, but it does not recycle its rows.
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useListFrame, type ListFrameProps } from './useListFrame';

interface Props<Item> extends ListFrameProps, Omit<FlatListProps<Item>, 'onRefresh'> {
  /** How many rows fill a phone's screen. */
  screenful: number;
}

/** The one in sight, and two above and below. */
const SCREENS_DRAWN = 5;

export function ShortList<Item>({
  screenful,
  viewKey,
  onRefresh,
  header,
  empty,
  ...rest
}: Props<Item>): ReactElement {
  const frame = useListFrame<FlatList<Item>>({ viewKey, onRefresh, header, empty });
  return (
    <FlatList {...frame} initialNumToRender={screenful} windowSize={SCREENS_DRAWN} {...rest} />
  );
}
