import { createNavigationContainerRef } from '@react-navigation/native';

import { createApiClient } from '../api/apiClient';
import { createEtagCache } from '../api/etagCache';
import { clearAccountQueries, createQueryClient } from '../api/queryClient';
import { buildAccountKey } from '../api/queryKeys';
import { createI18n } from '../i18n/createI18n';
import { createConnectivityStore } from '../stores/connectivityStore';
import { createSessionStore } from '../stores/sessionStore';
import { createStorageScope } from '../stores/storageScope';

/** Returns a function that resolves with the result of `readValue`, and with null on later calls. */
const createSingleUseReader = readValue => {
  let isRead = false;
  return async () => {
    if (isRead) {
      return null;
    }
    isRead = true;
    return readValue();
  };
};

/**
 * Builds the clients and stores of one launch. No state lives at module level, so a
 * second runtime over the same adapters behaves like a relaunched app.
 */
export const createRuntime = ({ adapters, serviceOverrides = {} }) => {
  const i18n = createI18n(adapters.deviceLocale.getLanguage());
  const deviceScope = createStorageScope(adapters.storage, 'device/');
  const sessionStore = createSessionStore(adapters);
  const connectivityStore = createConnectivityStore();
  const etagCache = createEtagCache();

  const getScope = scopeName =>
    scopeName === 'account'
      ? sessionStore.getState().accountScope
      : deviceScope;

  const apiClient = createApiClient({
    serverUrl: adapters.serverUrl,
    etagCache,
    getToken: () => sessionStore.getState().token,
    getLanguage: () => i18n.language,
    onUnauthorized: sessionStore.getState().endSession,
    onReachabilityChange: connectivityStore.getState().setReachability,
  });

  const queryClient = createQueryClient({
    getScope,
    isSignedIn: () => sessionStore.getState().isSignedIn,
  });

  sessionStore.subscribe(({ isSignedIn }, previousSession) => {
    if (isSignedIn && !previousSession.isSignedIn) {
      queryClient.invalidateQueries({ queryKey: buildAccountKey() });
    } else if (!isSignedIn && previousSession.isSignedIn) {
      etagCache.clear();
      clearAccountQueries(queryClient);
    }
  });

  // The navigator remounts after a render error, and must not reopen the screen that threw.
  const readLaunchLink = createSingleUseReader(() =>
    adapters.links.getInitialUrl(),
  );
  const readLaunchNotification = createSingleUseReader(() =>
    adapters.localNotifications.getInitialNotificationData(),
  );

  return {
    adapters,
    serviceOverrides,
    apiClient,
    queryClient,
    i18n,
    navigationRef: createNavigationContainerRef(),
    sessionStore,
    connectivityStore,
    getScope,
    readLaunchLink,
    readLaunchNotification,
  };
};
