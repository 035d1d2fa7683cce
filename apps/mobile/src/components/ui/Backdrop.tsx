// The dimmed ground behind a sheet or dialog. It comes after them, so focus starts on their controls.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';

export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { zIndex: -1, backgroundColor: colors.backdrop } });
