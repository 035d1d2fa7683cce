// Guards a form against the browser's own ways out: closing, reloading and its Back button.
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { goBack } from '@/lib/navigation';

export function useBrowserLeaveGuard(isActive: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isActive) return;
    const listeners = new AbortController();
    const { signal } = listeners;
    window.addEventListener('beforeunload', event => event.preventDefault(), { signal });

    // The router cannot refuse the browser's Back, so it is turned into the app's own, which asks.
    // Not every browser has the Navigation API.
    window.navigation?.addEventListener(
      'navigate',
      event => {
        const here = window.navigation.currentEntry?.index ?? 0;
        const isBack = event.navigationType === 'traverse' && event.destination.index < here;
        if (!isFocused || !isBack || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        goBack();
      },
      { signal }
    );
    return () => listeners.abort();
  }, [isActive, isFocused]);
}
