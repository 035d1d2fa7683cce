// A phone's screen reader goes by where rows are drawn; see the web twin.
import type { RefObject } from 'react';
import type { View } from 'react-native';

export const useReadingOrder: (cell: RefObject<View | null>, index: number) => void = () => {};
