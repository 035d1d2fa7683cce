// Where this device is. The position is used on the device and never sent.
import * as Location from 'expo-location';
import type { Point } from '@/lib/distance';

/** A browser takes these too. Without them it gives a position of any age, or waits without end. */
const FRESH = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: 20_000 };

const isRefusal = ({ status }: Location.LocationPermissionResponse): boolean =>
  status === Location.PermissionStatus.DENIED;

/** Asks the user nothing. */
export const isLocationDenied = async (): Promise<boolean> =>
  isRefusal(await Location.getForegroundPermissionsAsync());

/** Asks for permission if need be, and is null when it is refused. */
export async function locateDevice(): Promise<Point | null> {
  if (isRefusal(await Location.requestForegroundPermissionsAsync())) return null;
  const { coords } = await Location.getCurrentPositionAsync(FRESH);
  return { lat: coords.latitude, lng: coords.longitude };
}
