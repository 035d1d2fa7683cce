// A panel that rises from the bottom. It is open for as long as it is rendered.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Takes the full height and leaves padding and scrolling to the children, as a List needs. */
  fill?: boolean;
  children: ReactNode;
}

export function Sheet({ title, onClose, footer, fill, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    const rise = Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + spacing.xxxl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            fill && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text variant="section" heading={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </View>
          {fill ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        <Backdrop onPress={onClose} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const RISE = 48;

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheet,
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
