// Pulsing grey blocks where cards are about to appear.
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/theme/tokens';

interface Props {
  count?: number;
  height?: number;
}

export function LoadingBlocks({ count = 3, height = 76 }: Props): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.blocks, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: colors.border },
});
