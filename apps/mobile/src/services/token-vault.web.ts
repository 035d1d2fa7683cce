// The session token, in the site's own storage: a browser has no keychain.
import { deviceStorage } from './device-storage';

const KEY = 'token';

export const readToken = async (): Promise<string | null> =>
  (await deviceStorage.read([KEY]))[0] ?? null;

export const writeToken = (token: string | null): Promise<void> =>
  deviceStorage.write([[KEY, token]]);
