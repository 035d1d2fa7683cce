// Holds one row of a `List`.
import type { ReactElement, RefObject } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSizeReport } from './useSizeReport';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

export function ListCell({ index, onLayout, ...rest }: Props): ReactElement {
  return <View {...rest} onLayout={useSizeReport(index, onLayout)} />;
}
