// A browser would take a finger on the drag handle for a scroll, and cancel the drag.
import type { ViewStyle } from 'react-native';

export const DRAG_HANDLE_STYLE = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;
