// This device's push token. With no vendor to issue one, the device makes its own and keeps it.
import { randomUUID } from 'expo-crypto';
import { deviceStorage } from '../device-storage';

const TOKEN_KEY = 'push-token';

export async function deviceToken(): Promise<string> {
  const [stored] = await deviceStorage.read([TOKEN_KEY]);
  if (stored) return stored;
  const token = randomUUID();
  await deviceStorage.write([[TOKEN_KEY, token]]);
  return token;
}
