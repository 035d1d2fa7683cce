// What both twins of Touchable take.
import type { ReactNode, Ref } from 'react';
import type { AccessibilityProps, Role, StyleProp, View, ViewStyle } from 'react-native';

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  role?: Role;
  disabled?: boolean;
  /** Reads as disabled, yet keeps its focus and reports a press, so the screen can say why. */
  blocked?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}
