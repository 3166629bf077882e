import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Announces the text of a `role="alert"` element, which only browsers do on mount. */
export function useAlertAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS !== 'web' && message !== '') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}

/** iOS has no live regions, so text marked `aria-live` is announced through this hook there. */
export function useAnnouncement(message: string): void {
  useAlertAnnouncement(Platform.OS === 'ios' ? message : '');
}
