// Holds one row of a `List`.
import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: Ref<View>;
}

export function ListCell({ index, onLayout, ...rest }: Props): ReactElement {
  const list = useFlashListContext();
  // A size can arrive after the list has shrunk, and FlashList would throw (Shopify/flash-list#2291).
  const reportIfListed = (event: LayoutChangeEvent): void => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...rest} onLayout={reportIfListed} />;
}
