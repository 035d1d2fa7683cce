// Draws the message that `showToast` gave, above the tab bar or footer. Taps pass through it.
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useFeedbackStore, type ToastKind } from '@/store/feedback.store';
import { toneFills } from '@/theme/surfaces';
import { radii, sizes, spacing, tones, type Tone } from '@/theme/tokens';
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
  const { tone, icon } = LOOKS[toast?.kind ?? 'info'];
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  // The region stays mounted: screen readers announce changes only in one that already exists.
  return (
    <View role="status" style={styles.region}>
      {toast && (
        <Snackbar
          visible
          // Its time is kept above, since it moves to another host when a sheet closes.
          duration={Infinity}
          onDismiss={hideToast}
          wrapperStyle={styles.wrapper}
          contentStyle={styles.content}
          style={[styles.toast, toneFills[tone]]}
        >
          <View style={styles.line}>
            <Icon name={icon} size={22} color={tones[tone].text} />
            <Text variant="link" tone={tone} style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Snackbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: BAR_CLEARANCE,
    pointerEvents: 'none',
  },
  wrapper: { position: 'relative', maxWidth: sizes.narrow, alignSelf: 'center' },
  toast: { borderRadius: radii.lg },
  content: { pointerEvents: 'none' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
