// A white rounded card that stacks its children; a button when it has `onPress`.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { surfaces } from '@/theme/surfaces';
import { spacing } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, accessibilityLabel, style, ...rest }: Props): ReactElement {
  const look = [surfaces.card, styles.card, style];
  if (onPress)
    return <Touchable aria-label={accessibilityLabel} onPress={onPress} style={look} {...rest} />;
  return (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={look}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, gap: spacing.md } });
