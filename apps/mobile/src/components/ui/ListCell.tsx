// Holds one row of a `List`.
import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useReadingOrder } from '@/hooks/useReadingOrder';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

export function ListCell({ index, ref, onLayout, ...rest }: Props): ReactElement {
  const list = useFlashListContext();
  useReadingOrder(ref, index);
  // A size can arrive after the list has shrunk, and FlashList would throw (Shopify/flash-list#2291).
  const reportIfListed = (event: LayoutChangeEvent): void => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...rest} ref={ref} onLayout={reportIfListed} />;
}
