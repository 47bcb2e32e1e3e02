import { createStore } from 'zustand';

/** `isOffline` reflects the outcome of the latest API request. */
export const createConnectivityStore = () =>
  createStore(set => ({
    isOffline: false,
    setReachability: isReachable => set({ isOffline: !isReachable }),
  }));
