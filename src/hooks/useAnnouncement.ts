import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `text` to the screen reader when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
