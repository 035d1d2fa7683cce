// This device's push token. With no vendor to issue one, the device makes its own and keeps it.
import { newId } from '@/lib/new-id';
import { deviceStorage } from '../device-storage';

const TOKEN_KEY = 'push-token';

export async function deviceToken(): Promise<string> {
  const [stored] = await deviceStorage.read([TOKEN_KEY]);
  if (stored) return stored;
  const token = newId();
  await deviceStorage.write([[TOKEN_KEY, token]]);
  return token;
}
