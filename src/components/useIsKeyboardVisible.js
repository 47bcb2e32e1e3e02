import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = notify => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, notify),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

export const useIsKeyboardVisible = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
