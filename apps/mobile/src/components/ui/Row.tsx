// Lays its children side by side, and wraps them when they do not fit.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Row({ gap = 'sm', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.row, { gap: spacing[gap] }, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
