// Scrolls a draggable list from outside: in a browser it mismeasures its rows once it has scrolled.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export function DragFrame({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>;
}
