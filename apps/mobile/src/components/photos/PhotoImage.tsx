// A stored photo filling its box, or a sign that it is loading or cannot be shown.
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { colors, spacing } from '@/theme/tokens';

interface Props {
  photoId: string;
  /** The whole picture on a dark ground, rather than a cropped thumbnail. */
  whole?: boolean;
}

export function PhotoImage({ photoId, whole }: Props): ReactElement {
  const uri = usePhotoUri(photoId);
  if (uri)
    return (
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode={whole ? 'contain' : 'cover'}
        resizeMethod="resize"
        style={styles.fill}
      />
    );
  const ink = whole ? colors.onPrimary : colors.textMuted;
  return (
    <View style={[styles.fill, styles.sign]}>
      {uri === undefined ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name="cloud-offline-outline" size={24} color={ink} />
      )}
      {uri === null && whole && (
        <Text color="onPrimary" centered>
          This photo is not on this device. Connect, then open it again.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sign: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
