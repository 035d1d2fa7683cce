// Gestures need no root on the web, and leaving it out keeps their library from the first load.
export { View as GestureRoot } from 'react-native';
