import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/**
 * @typedef {object} StoreDefinition Other properties are options of zustand's `persist`.
 * @property {string} name Unique; part of the storage key.
 * @property {'device' | 'account'} scope An account's store is erased at sign-out.
 * @property {number} version Increment it, and add `migrate`, when the stored shape changes.
 * @property {import('zustand').StateCreator<object>} createState
 */

/**
 * The hydrated zustand store, for reading or writing without a re-render.
 * @param {StoreDefinition} definition
 */
export const usePersistedStoreApi = definition => {
  const { sessionStore, getScope } = useRuntime();
  const scope = useStore(sessionStore, () => getScope(definition.scope));
  return scope.getStore(definition);
};

/** @param {StoreDefinition} definition */
export const usePersistedStore = (definition, selector) =>
  useStore(usePersistedStoreApi(definition), selector);
