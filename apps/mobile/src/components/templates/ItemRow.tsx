// One item of a template being edited, with its drag handle and its move buttons.
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { textSize } from '@/theme/text-scale';
import { surfaces } from '@/theme/surfaces';
import { colors, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';
import { DRAG_HANDLE_STYLE } from './drag-handle-style';
import { GrowingInput } from './GrowingInput';

interface Props {
  text: string;
  /** From 1. */
  place: number;
  isLast: boolean;
  isDragged: boolean;
  autoFocus: boolean;
  error: string | undefined;
  onType: (typed: string) => void;
  onDrag: () => void;
  onMove: (step: 1 | -1) => void;
  onRemove: () => void;
}

export function ItemRow({
  text,
  place,
  isLast,
  isDragged,
  autoFocus,
  error,
  onType,
  onDrag,
  onMove,
  onRemove,
}: Props): ReactElement {
  const label = `Item ${place}`;
  return (
    <View style={styles.cell}>
      <View style={[surfaces.card, styles.card, isDragged && styles.dragged]}>
        {/* Keyboards and screen readers have the move buttons instead. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-handle-${place}`}
          onPressIn={onDrag}
          style={[styles.handle, DRAG_HANDLE_STYLE]}
        >
          <Icon name="reorder-three" size={26} color={colors.textMuted} />
        </Pressable>
        <View style={styles.body}>
          <View style={styles.controls}>
            <Text variant="label" color="textSecondary" style={styles.body}>
              {label}
            </Text>
            <IconButton
              icon="arrow-up"
              label={`Move up from place ${place}`}
              variant="plain"
              disabled={place === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move down from place ${place}`}
              variant="plain"
              disabled={isLast}
              onPress={() => onMove(1)}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove from place ${place}`}
              variant="plain"
              onPress={onRemove}
            />
          </View>
          <FieldFrame label={label} hideLabel error={error}>
            <GrowingInput
              aria-label={label}
              aria-invalid={!!error}
              placeholder="What to check"
              placeholderTextColor={colors.textMuted}
              autoFocus={autoFocus}
              value={text}
              onChangeText={onType}
              style={[styles.input, !!error && styles.atFault]}
            />
          </FieldFrame>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
  card: { flexDirection: 'row', paddingRight: spacing.md },
  dragged: { backgroundColor: colors.primaryTint, boxShadow: shadows.raised },
  handle: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  input: {
    fontSize: textSize(typography.body.fontSize),
    lineHeight: textSize(typography.body.lineHeight),
    minHeight: sizes.button,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    color: colors.text,
    backgroundColor: colors.card,
  },
  atFault: { borderColor: colors.danger },
});
