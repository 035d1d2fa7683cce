// Registers the service worker that lets the web app open with no network.

/**
 * A new release takes over when the app is next loaded, never in the middle of someone's work;
 * `onNewRelease` is called once it has been downloaded.
 */
export async function keepAppForOffline(onNewRelease: () => void): Promise<void> {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;

  // The old release's files are gone once a new one takes over, so each open tab reloads.
  let isControlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    if (isControlled) window.location.reload();
    isControlled = true;
  });

  const registration = await workers.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
  registration.waiting?.postMessage({ type: 'SKIP_WAITING' });

  const watchDownload = (): void =>
    registration.installing?.addEventListener('statechange', () => {
      if (registration.waiting && registration.active) onNewRelease();
    });
  watchDownload();
  registration.addEventListener('updatefound', watchDownload);

  document.addEventListener('visibilitychange', () => {
    // With no network the check fails, and the next return to the tab tries again.
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}
