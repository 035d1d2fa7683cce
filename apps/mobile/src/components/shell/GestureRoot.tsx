// The view under which drag gestures work.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
