import { probeReachability } from '../services/healthService';

const FIRST_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 30_000;

/**
 * While offline, probes the server with exponential backoff and calls `onRecovery`
 * when any request reaches it. The API client records each outcome in the store.
 */
export const startConnectivityMonitor = ({
  apiClient,
  connectivityStore,
  network,
  onRecovery,
}) => {
  const abortController = new AbortController();
  const { signal } = abortController;
  let probeTimer;
  let probeDelayMs = FIRST_PROBE_DELAY_MS;

  const isOffline = () => connectivityStore.getState().isOffline;

  const scheduleProbe = () => {
    clearTimeout(probeTimer);
    if (isOffline() && !signal.aborted) {
      probeTimer = setTimeout(probeServer, probeDelayMs);
    }
  };

  const probeServer = async () => {
    clearTimeout(probeTimer);
    const wasOffline = isOffline();
    await probeReachability(apiClient, { signal });
    if (wasOffline) {
      probeDelayMs = Math.min(probeDelayMs * 2, MAX_PROBE_DELAY_MS);
      scheduleProbe();
    }
  };

  const unsubscribeFromStore = connectivityStore.subscribe(
    (state, previousState) => {
      if (state.isOffline === previousState.isOffline) {
        return;
      }
      probeDelayMs = FIRST_PROBE_DELAY_MS;
      scheduleProbe();
      if (!state.isOffline) {
        onRecovery();
      }
    },
  );

  // The phone's network state is a hint: it triggers a probe when it contradicts the store.
  const unsubscribeFromNetwork = network.subscribe(isConnected => {
    if (isConnected === isOffline()) {
      probeServer();
    }
  });

  scheduleProbe();

  return {
    probeIfOffline: () => isOffline() && probeServer(),

    stop() {
      abortController.abort();
      clearTimeout(probeTimer);
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    },
  };
};
