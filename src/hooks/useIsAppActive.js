import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsAppActive = () => focusManager.isFocused();

/** True while the app is in the foreground. startRuntime feeds AppState to focusManager. */
export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, getIsAppActive);
