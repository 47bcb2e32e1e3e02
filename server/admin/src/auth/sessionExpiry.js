import { useSyncExternalStore } from 'react';

const listeners = new Set();
let isSessionExpired = false;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setSessionExpired(isExpired) {
  isSessionExpired = isExpired;
  listeners.forEach(listener => listener());
}

export const useIsSessionExpired = () =>
  useSyncExternalStore(subscribe, () => isSessionExpired);
