import { focusManager, hashKey, noop } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { homeKeys } from '../hooks/useHome';
import { preferencesStore } from '../stores/preferencesStore';
import { startConnectivityMonitor } from './connectivityMonitor';

/**
 * Other queries are restored once their screen has mounted. Home is restored
 * first, as stale data, so that the splash screen gives way to content.
 */
const restoreHome = async ({ queryClient, getScope }) => {
  const { retrieveQuery } = getScope('device').queryPersisters.expiring;
  const home = await retrieveQuery(hashKey(homeKeys.all));
  queryClient.setQueryData(homeKeys.all, home, { updatedAt: 0 });
};

/**
 * Restores the stored state, without a network request, and starts the listeners.
 * Resolves with the function that stops them.
 */
export const startRuntime = async runtime => {
  const { adapters, queryClient, i18n, getScope } = runtime;

  await Promise.all([
    getScope('device').open(),
    runtime.sessionStore.getState().restoreSession(),
  ]);
  await restoreHome(runtime);

  const refetchQueries = options => queryClient.invalidateQueries({}, options);

  const preferences = getScope('device').getStore(preferencesStore);
  const applyLanguage = async () => {
    const language =
      preferences.getState().chosenLanguage ??
      adapters.deviceLocale.getLanguage();
    if (language !== i18n.language) {
      await i18n.changeLanguage(language);
      // Responses depend on Accept-Language.
      refetchQueries();
    }
  };
  await applyLanguage();
  const unsubscribeFromPreferences = preferences.subscribe(applyLanguage);

  const connectivityMonitor = startConnectivityMonitor({
    apiClient: runtime.apiClient,
    connectivityStore: runtime.connectivityStore,
    network: adapters.network,
    onRecovery: () => refetchQueries({ cancelRefetch: false }),
  });

  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      applyLanguage();
      connectivityMonitor.probeIfOffline();
    }
  });

  // Expired queries that a failed cleanup leaves behind are removed at the next launch.
  ['device', 'account'].forEach(scopeName =>
    getScope(scopeName).queryPersisters.expiring.persisterGc().catch(noop),
  );

  return () => {
    appStateSubscription.remove();
    focusManager.setFocused(undefined);
    connectivityMonitor.stop();
    unsubscribeFromPreferences();
    queryClient.clear();
  };
};
