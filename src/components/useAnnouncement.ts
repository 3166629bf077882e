import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** iOS has no live regions, so text marked `aria-live` is announced through this hook there. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== '') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
}
