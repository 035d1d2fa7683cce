// The camera, with its shutter, a light for dark rooms and a way to the library.
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { showToast } from '@/store/feedback.store';
import { colors, radii, spacing } from '@/theme/tokens';
import { DarkStage } from './DarkStage';

interface Props {
  onTaken: (uri: string) => void;
  onLibrary: () => void;
  onClose: () => void;
}

export function Viewfinder({ onTaken, onLibrary, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const [isLit, setLit] = useState(false);

  const takePhoto = async (): Promise<void> => {
    setReady(false);
    const picture = await camera.current?.takePictureAsync({ imageType: 'jpg' }).catch(() => null);
    if (picture) return onTaken(picture.uri);
    showToast('The camera took no photo. Try again, or choose one from the library.', 'error');
    setReady(true);
  };

  const controls = (
    <>
      <IconButton icon="images" label="Choose from library" onPress={onLibrary} />
      <Touchable
        aria-label="Take photo"
        disabled={!isReady}
        onPress={takePhoto}
        style={styles.shutter}
      >
        <View style={[styles.shutterCore, !isReady && styles.waiting]} />
      </Touchable>
      <IconButton
        icon={isLit ? 'flashlight' : 'flashlight-outline'}
        label={isLit ? 'Turn light off' : 'Turn light on'}
        variant={isLit ? 'primary' : 'outlined'}
        onPress={() => setLit(!isLit)}
      />
    </>
  );
  return (
    <DarkStage title="Camera" onClose={onClose} controls={controls}>
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={isLit}
        onCameraReady={() => setReady(true)}
        onMountError={onLibrary}
        style={styles.camera}
      />
    </DarkStage>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1 },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
  },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.card },
  waiting: { opacity: 0.4 },
});
