// The app's one connection to the server.
import { useAuthStore } from '@/store/auth.store';
import { createApiClient } from './api-client';

let handleUnauthorized: ((reason: string) => void) | undefined;

export function onUnauthorized(handler: (reason: string) => void): void {
  handleUnauthorized = handler;
}

const currentToken = (): string | null => useAuthStore.getState().session?.token ?? null;

export const callApi = createApiClient({
  baseUrl: () => useAuthStore.getState().serverUrl,
  token: currentToken,
  onUnauthorized(token, reason) {
    if (token === currentToken()) handleUnauthorized?.(reason);
  },
});
