// The session token, in the phone's keychain.
import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

export const writeToken = (token: string | null): Promise<void> =>
  token === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, token);
