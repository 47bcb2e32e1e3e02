import { useRuntime } from './useRuntime';

/** The device adapters that the entry point passed to App. */
export const useAdapters = () => useRuntime().adapters;
