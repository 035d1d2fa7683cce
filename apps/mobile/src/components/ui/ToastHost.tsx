// Draws the message that `showToast` gave, above the tab bar or footer. Taps pass through it.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useFeedbackStore, type ToastKind } from '@/store/feedback.store';
import { radii, shadows, sizes, spacing, tones, type Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LOOKS: Record<ToastKind, { tone: Tone; icon: IconName }> = {
  success: { tone: 'green', icon: 'checkmark-circle' },
  info: { tone: 'blue', icon: 'information-circle' },
  error: { tone: 'red', icon: 'alert-circle' },
};
const BAR_CLEARANCE = 88;

export function ToastHost(): ReactElement {
  const toast = useFeedbackStore(state => state.toast);
  const { bottom } = useSafeAreaInsets();
  const { tone, icon } = LOOKS[toast?.kind ?? 'info'];
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  // The region stays mounted: screen readers announce changes only in one that already exists.
  return (
    <View role="status" style={[styles.region, { bottom: bottom + BAR_CLEARANCE }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={22} color={tones[tone].text} />
          <Text variant="link" tone={tone} style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.narrow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.lg,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
});
