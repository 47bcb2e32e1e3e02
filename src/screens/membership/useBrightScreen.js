import { useIsFocused } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useIsForeground } from '../../hooks/useIsForeground';

/** Keeps the display awake at full brightness while the calling component is in view. */
export const useBrightScreen = () => {
  const { display } = useAdapters();
  const isFocused = useIsFocused();
  const isInView = useIsForeground() && isFocused;

  useEffect(() => {
    if (!isInView) {
      return undefined;
    }
    // The code can be scanned at any brightness, so a refusal is not reported.
    display.setFullBrightness().catch(noop);
    display.activateKeepAwake();
    return () => {
      display.restoreBrightness().catch(noop);
      display.deactivateKeepAwake();
    };
  }, [display, isInView]);
};
