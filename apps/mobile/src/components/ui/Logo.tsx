// The app's mark.
import type { ReactElement } from 'react';
import { IconTile, type TileSize } from './IconTile';

export function Logo({ size = 44 }: { size?: TileSize }): ReactElement {
  return <IconTile icon="shield-checkmark" size={size} solid />;
}
