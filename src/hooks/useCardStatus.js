import { useEffect, useState } from 'react';

import { getCardStatus } from '../utils/getCardStatus';
import { useIsForeground } from './useIsForeground';

const CLOCK_INTERVAL_MS = 30_000;

/** The card's status by the phone's clock, kept current while it shows. Null without a card. */
export const useCardStatus = card => {
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const readClock = () => setNowMs(Date.now());
    readClock();
    const timer = setInterval(readClock, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);

  return card ? getCardStatus(card, nowMs) : null;
};
