// Covers the screen while a photo is taken and kept, so a form cannot be sent without it.
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import type { PhotoCapture } from '@/hooks/usePhotoCapture';
import { colors, spacing } from '@/theme/tokens';
import { Viewfinder } from './Viewfinder';

export function CaptureOverlay({
  step,
  add,
  openLibrary,
  cancel,
}: PhotoCapture): ReactElement | null {
  if (step === 'idle') return null;
  return (
    <Overlay label="New photo" onClose={() => step === 'camera' && cancel()}>
      {step === 'camera' ? (
        <Viewfinder onTaken={uri => add([uri])} onLibrary={openLibrary} onClose={cancel} />
      ) : (
        <View style={styles.stage}>
          <Card style={styles.saving}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="link" role="status">
              Saving photo…
            </Text>
          </Card>
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  saving: { padding: spacing.xxl },
});
