// Pulsing grey blocks where cards are about to appear.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';
import { Pulse } from './Pulse';

interface Props {
  count?: number;
  height?: number;
}

export function LoadingBlocks({ count = 3, height = 76 }: Props): ReactElement {
  return (
    <Pulse accessible role="progressbar" aria-label="Loading" style={styles.blocks}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: colors.border },
});
