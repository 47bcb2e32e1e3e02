import { waitFor } from '@testing-library/react-native';

import { createFakeNetwork } from '../../dev/fakes/createFakeNetwork';
import { useConfig } from '../../src/hooks/useConfig';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { startConnectivityMonitor } from '../../src/runtime/connectivityMonitor';
import { createConnectivityStore } from '../../src/stores/connectivityStore';
import { renderHookWithRuntime } from '../support/renderWithRuntime';
import { buildResponse, startStubServer } from '../support/startStubServer';

const config = { foundationName: 'Yiriwa' };
const operatorPage = buildResponse(200, '<html>Recharge</html>');

const renderConfig = async options => {
  const server = await startStubServer({ 'GET /config': config });
  const app = await renderHookWithRuntime(
    () => {
      const { data, isError } = useConfig();
      return { data, isError, isOffline: useIsOffline() };
    },
    { server, ...options },
  );
  const waitForState = expected =>
    waitFor(() => expect(app.result.current).toMatchObject(expected));
  return { app, server, waitForState };
};

test('a first load that fails with nothing cached is an error without data', async () => {
  const { waitForState } = await renderConfig({ isOffline: true });

  await waitForState({ data: undefined, isError: true, isOffline: true });
});

test("keeps the cache behind an operator's page, then recovers without a network hint", async () => {
  const { app, server, waitForState } = await renderConfig();
  await waitForState({ data: config });

  server.setRoutes({ 'GET /config': operatorPage });
  await app.relaunch();
  await waitForState({ data: config, isOffline: true });

  server.setRoutes({ 'GET /config': { foundationName: 'Renamed' } });
  await waitForState({ data: { foundationName: 'Renamed' }, isOffline: false });
});

test('airplane mode is detected without a request from a screen', async () => {
  const { app, waitForState } = await renderConfig();
  await waitForState({ data: config });

  await app.setAirplaneMode(true);

  await waitForState({ data: config, isOffline: true });
});

test('a failed query loads when the network returns', async () => {
  const { app, waitForState } = await renderConfig({ isOffline: true });
  await waitForState({ isError: true });

  await app.setAirplaneMode(false);

  await waitForState({ data: config, isError: false, isOffline: false });
});

test('stays online when the phone reports no network but the server answers', async () => {
  const { app, server, waitForState } = await renderConfig();

  app.adapters.network.setConnected(false);

  await waitFor(() =>
    expect(server.getRequests('GET /health/live')).toHaveLength(1),
  );
  await waitForState({ data: config, isOffline: false });
});

test('probes with a doubling delay of at most 30 s, until it is stopped', async () => {
  jest.useFakeTimers({ now: 0 });
  const probeTimes = [];
  const connectivityStore = createConnectivityStore();
  const monitor = startConnectivityMonitor({
    apiClient: { get: async () => probeTimes.push(Date.now() / 1000) },
    connectivityStore,
    network: createFakeNetwork(),
  });

  connectivityStore.getState().setReachability(false);
  await jest.advanceTimersByTimeAsync(100_000);
  monitor.stop();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(probeTimes).toEqual([2, 6, 14, 30, 60, 90]);
});
