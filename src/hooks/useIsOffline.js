import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** True while the server cannot be reached, whatever the phone's network state. */
export const useIsOffline = () =>
  useStore(useRuntime().connectivityStore, state => state.isOffline);
