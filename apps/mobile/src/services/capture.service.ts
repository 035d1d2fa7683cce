// Gets pictures from the camera or the library, and scales them.
import { LIMITS } from '@campus-safety/domain';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONG_SIDE = LIMITS.photoLongSide;
const JPEG_QUALITY = 0.8;

/** Asks for the camera. False when it is refused or there is none. */
export async function requestCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** The chosen pictures, or none. A browser may return more than `limit`. */
export async function pickFromLibrary(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  return (assets ?? []).map(asset => asset.uri);
}

/** An upright JPEG whose long side is at most 2000 px. A smaller picture is not enlarged. */
export async function toScaledJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded: a picker may report the sides from before the picture's rotation.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > LONG_SIDE) {
    image.release();
    image = await context
      .resize(width >= height ? { width: LONG_SIDE } : { height: LONG_SIDE })
      .renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}
