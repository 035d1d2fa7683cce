// Holds a draggable list, which on a phone scrolls itself.
import type { ReactElement, ReactNode } from 'react';

export function DragFrame({ children }: { children: ReactNode }): ReactElement {
  return <>{children}</>;
}
