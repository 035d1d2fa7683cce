// Draws the other tabs behind the one in front, so that the first visit to each is quick too.
import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useState } from 'react';
import { useIsLoading } from './useRecords';

/** Between two tabs, so that a touch never waits for more than one. */
const PAUSE_MS = 150;

/** Waits until the records are read, and while another screen, such as a run, covers the tabs. */
export function usePreloadedTabs(
  navigation: BottomTabBarProps['navigation'],
  tabs: readonly { route: string }[]
): void {
  const isLoading = useIsLoading();
  const isFocused = useIsFocused();
  const [done, setDone] = useState(0);
  const next = isFocused && !isLoading ? tabs[done]?.route : undefined;
  useEffect(() => {
    if (!next) return;
    const timer = setTimeout(() => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== next) navigation.preload(next);
      setDone(count => count + 1);
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, next]);
}
