// The signed-out frame: the logo and name over a white card.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { Card } from './Card';
import { Logo } from './Logo';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Shown under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

export function AuthScreen({ title, subtitle, footer, children }: Props): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo size={64} />
            <Text variant="title">Campus Safety</Text>
          </View>
          <Card style={styles.card}>
            <View style={styles.titles}>
              <Text variant="heading" heading={1} centered>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="small" color="textSecondary" centered>
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </Card>
          {footer}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.narrow,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  brand: { alignItems: 'center', gap: spacing.md },
  card: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radii.xxl,
  },
  titles: { gap: spacing.xs },
});
