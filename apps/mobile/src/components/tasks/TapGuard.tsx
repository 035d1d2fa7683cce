// Keeps the second half of a double tap off a button that has just appeared under the finger.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';

const DOUBLE_TAP_MS = 450;

export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.stack, isNew && styles.untouchable]}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  untouchable: { pointerEvents: 'none' },
});
