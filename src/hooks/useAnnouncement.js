import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Announces each new `message` to screen readers. On a phone, `role="alert"` alone announces nothing. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
