// What a drag handle needs beside its look. A phone's gesture needs nothing.
import type { ViewStyle } from 'react-native';

export const DRAG_HANDLE_STYLE: ViewStyle = {};
