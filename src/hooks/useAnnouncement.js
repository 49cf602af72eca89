import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../redux/lockSlice';

/** Has the screen reader speak `text` whenever it changes. iOS has no live regions. */
export function useAnnouncement(text) {
  const isLocked = useSelector(selectIsLocked);
  useEffect(() => {
    if (text && !isLocked) AccessibilityInfo.announceForAccessibility(text);
  }, [isLocked, text]);
}
