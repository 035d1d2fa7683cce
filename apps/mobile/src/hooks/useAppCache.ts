// Keeps the web app for offline use, and says when a new release is ready.
import { useEffect } from 'react';
import { keepAppForOffline } from '@/services/app-cache.service';
import { showToast } from '@/store/feedback.store';

export function useAppCache(): void {
  useEffect(() => {
    keepAppForOffline(() =>
      showToast('A new version is ready. Reload the page to use it.', 'info')
    ).catch((error: unknown) => console.warn('The app could not be kept for offline use.', error));
  }, []);
}
