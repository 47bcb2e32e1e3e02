import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak message whenever it appears or changes, unless its screen is covered. */
export const useAnnouncement = message => {
  // Undefined outside a screen, as in a toast.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
};
