// A record's photos as thumbnails, each of which opens the viewer.
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photoIds: readonly string[];
  /** Gives each thumbnail a remove button. */
  onRemove?: (photoId: string) => void;
  /** Follows the last thumbnail. */
  children?: ReactNode;
}

export function PhotoStrip({ photoIds, onRemove, children }: Props): ReactElement | null {
  const [openId, setOpenId] = useState<string>();
  if (photoIds.length === 0 && !children) return null;
  return (
    <Row>
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setOpenId(photoId)}
            style={styles.thumbnail}
          >
            <PhotoImage photoId={photoId} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photoId)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} color={colors.onPrimary} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {openId && (
        <PhotoViewer photoIds={photoIds} firstId={openId} onClose={() => setOpenId(undefined)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.md,
  },
  cross: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.text },
});
