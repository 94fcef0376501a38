import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` on mount and whenever it changes, unless it is empty. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(separateDigits(String(text)));
  }, [text]);
}
