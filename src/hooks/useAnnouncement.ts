// Reads a message to screen reader users when it appears or changes, unless its screen is hidden.

import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useAnnouncement(message: string | null): void {
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
