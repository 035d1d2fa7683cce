// Lays its children side by side, and wraps them when they do not fit.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylesOf } from '@/theme/styles-of';
import { spacing } from '@/theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Row({ gap = 'sm', style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.row, gaps[gap], style]} />;
}

const gaps = stylesOf(spacing, gap => ({ gap }));

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
