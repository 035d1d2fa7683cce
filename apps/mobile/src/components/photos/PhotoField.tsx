// The photos of a form or a checklist item: add up to five, view and remove them.
import { LIMITS } from '@campus-safety/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoCapture } from '@/hooks/usePhotoCapture';
import { confirm } from '@/store/feedback.store';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { CaptureOverlay } from './CaptureOverlay';
import { PhotoStrip } from './PhotoStrip';

interface Props {
  value: readonly string[];
  onChange: (photoIds: string[]) => void;
  label?: string;
  error?: string;
  /** No label, and a small button in place of the tile, as a checklist item needs. */
  compact?: boolean;
}

export function PhotoField({
  value,
  onChange,
  label = 'Photos',
  error,
  compact,
}: Props): ReactElement {
  const room = LIMITS.photos - value.length;
  const capture = usePhotoCapture(room, added => onChange([...value, ...added]));

  const remove = async (photoId: string): Promise<void> => {
    if (await confirm({ title: 'Remove this photo?', confirmLabel: 'Remove', destructive: true })) {
      onChange(value.filter(each => each !== photoId));
    }
  };

  const hint =
    room > 0
      ? `${value.length} of ${LIMITS.photos} photos`
      : `${LIMITS.photos} photos is the most. Remove one to add another.`;
  return (
    <FieldFrame
      label={label}
      hideLabel={compact}
      optional
      hint={compact && room > 0 ? undefined : hint}
      error={capture.problem ?? error}
    >
      <PhotoStrip photoIds={value} onRemove={remove}>
        {!compact && room > 0 && (
          <Touchable aria-label="Add photo" onPress={capture.start} style={styles.tile}>
            <Icon name="camera" size={24} color={colors.primary} />
            <Text variant="captionStrong" color="primary">
              Add photo
            </Text>
          </Touchable>
        )}
      </PhotoStrip>
      {compact && room > 0 && (
        <Button
          label="Add photo"
          icon="camera-outline"
          variant="text"
          compact
          onPress={capture.start}
          style={styles.button}
        />
      )}
      <CaptureOverlay {...capture} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  button: { alignSelf: 'flex-start' },
});
