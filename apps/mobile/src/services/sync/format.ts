// The version of the layout in which data is kept on the device.
import type { DeviceStorage } from './ports';

const FORMAT_KEY = 'format';
const FORMAT = 1;

/** An older app must not touch, and so damage, what a newer one stored. */
export async function checkFormat(storage: DeviceStorage): Promise<void> {
  const [stored] = await storage.read([FORMAT_KEY]);
  if (!stored) await storage.write([[FORMAT_KEY, String(FORMAT)]]);
  else if (Number(stored) > FORMAT) {
    throw new Error('A newer version of the app has used this device. Update the app to go on.');
  }
}
