// Draws the question that `confirm` asked.
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useFeedbackStore } from '@/store/feedback.store';
import { radii, sizes, spacing } from '@/theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const dialog = useFeedbackStore(state => state.dialog);
  const window = useWindowDimensions();
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = dialog;
  const cancel = (): void => answer(false);
  const width = Math.min(window.width - 2 * spacing.lg, sizes.narrow);
  // The platform's modal keeps the focus inside, and lies over a sheet. Paper's portal does neither.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <Dialog visible dismissable={false} style={[styles.dialog, { width }]}>
        <ScrollView
          style={{ maxHeight: window.height * 0.55 }}
          contentContainerStyle={styles.words}
        >
          <IconTile
            icon={destructive ? 'warning' : 'help-circle'}
            tone={destructive ? 'red' : 'teal'}
            size={56}
            round
          />
          <Text variant="section" heading={2} centered>
            {title}
          </Text>
          {!!message && (
            <Text variant="small" color="textSecondary" centered>
              {message}
            </Text>
          )}
        </ScrollView>
        <Row gap="md" style={styles.actions}>
          <Button label={cancelLabel} variant="neutral" grow onPress={cancel} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            grow
            onPress={() => answer(true)}
          />
        </Row>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', marginHorizontal: 0, borderRadius: radii.xl },
  words: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { padding: spacing.xl },
});
