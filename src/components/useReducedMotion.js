import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Shared, so that a component mounted later has the value on its first render.
let isReduceMotionEnabled = false;

const subscribe = notify => {
  const handleChange = isEnabled => {
    isReduceMotionEnabled = isEnabled;
    notify();
  };
  AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    handleChange,
  );
  return () => subscription?.remove();
};

export const useReducedMotion = () =>
  useSyncExternalStore(subscribe, () => isReduceMotionEnabled);
