// In Chromium NetInfo listens only to the kind of connection, which may not change on reconnecting.

export function onBrowserNetworkChange(handler: () => void): void {
  addEventListener('online', handler);
  addEventListener('offline', handler);
}
