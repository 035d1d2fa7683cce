// Leaving a screen.
import { router } from 'expo-router';

/** Goes back, or to Home when the screen was opened by a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
