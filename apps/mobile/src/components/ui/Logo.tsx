// The app's mark.
import type { ReactElement } from 'react';
import { IconTile } from './IconTile';

export function Logo({ size = 44 }: { size?: number }): ReactElement {
  return <IconTile icon="shield-checkmark" size={size} solid />;
}
