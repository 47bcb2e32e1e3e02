import { useEffect, useState } from 'react';
import { CheckCircle, DownloadCloud, WifiOff } from 'react-feather';
import { readOfflineData, refreshOfflineData } from './offlineData.js';

const ICON_BY_READINESS = {
  preparing: DownloadCloud,
  ready: CheckCircle,
  offline: WifiOff,
};

async function prepareOfflineUse() {
  // Registration fails without a connection, which leaves an installed worker active.
  navigator.serviceWorker.register('serviceWorker.js').catch(() => null);
  await Promise.all([refreshOfflineData(), navigator.serviceWorker.ready]);
}

/** Prepares the page for offline use, again on each reconnection, and says when it is ready. */
export const ReadinessBar = ({ translate }) => {
  const [readiness, setReadiness] = useState('preparing');

  useEffect(() => {
    async function updateReadiness() {
      await prepareOfflineUse();
      if (readOfflineData()) {
        setReadiness(navigator.onLine ? 'ready' : 'offline');
      }
    }
    updateReadiness();
    const eventNames = ['online', 'offline'];
    eventNames.forEach(name => window.addEventListener(name, updateReadiness));
    return () =>
      eventNames.forEach(name =>
        window.removeEventListener(name, updateReadiness),
      );
  }, []);

  const Icon = ICON_BY_READINESS[readiness];
  return (
    <p className={`readiness ${readiness}`} role="status">
      <Icon size={16} aria-hidden />
      {translate(`readiness.${readiness}`)}
    </p>
  );
};
