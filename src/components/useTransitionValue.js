import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Returns an Animated.Value that eases to toValue, or jumps under reduced motion. */
export const useTransitionValue = (
  toValue,
  durationMs,
  initialValue = toValue,
) => {
  const isReducedMotion = useReducedMotion();
  const [value] = useState(
    () => new Animated.Value(isReducedMotion ? toValue : initialValue),
  );
  const targetRef = useRef(initialValue);

  useEffect(() => {
    if (targetRef.current === toValue) {
      return;
    }
    targetRef.current = toValue;
    if (isReducedMotion) {
      value.setValue(toValue);
      return;
    }
    Animated.timing(value, {
      toValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [value, toValue, durationMs, isReducedMotion]);

  return value;
};
