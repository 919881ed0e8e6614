import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` whenever it changes. VoiceOver and TalkBack do not announce `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
