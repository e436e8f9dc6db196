import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears. Phones, unlike browsers, do not announce the "alert" role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
