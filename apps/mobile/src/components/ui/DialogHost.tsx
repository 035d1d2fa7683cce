// Draws the question that `confirm` asked.
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useFeedbackStore } from '@/store/feedback.store';
import { colors, radii, shadows, sizes, spacing } from '@/theme/tokens';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

export function DialogHost(): ReactElement | null {
  const dialog = useFeedbackStore(state => state.dialog);
  if (!dialog) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, answer } = dialog;
  const cancel = (): void => answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <View style={styles.centre}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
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
          <Row gap="md">
            <Button label={cancelLabel} variant="neutral" grow onPress={cancel} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              grow
              onPress={() => answer(true)}
            />
          </Row>
        </View>
        <Backdrop onPress={cancel} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: sizes.narrow,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  words: { alignItems: 'center', gap: spacing.sm },
});
