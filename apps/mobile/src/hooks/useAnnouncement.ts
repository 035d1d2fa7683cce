// Reads a message out on a phone. On the web, the element's role does that.
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
