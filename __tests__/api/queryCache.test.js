import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { buildAccountKey } from '../../src/api/queryKeys';
import {
  PERSISTED,
  PERSISTED_UNTIL_SIGN_OUT,
} from '../../src/api/queryPersistence';
import { useApiClient } from '../../src/hooks/useApiClient';
import { useConfig } from '../../src/hooks/useConfig';
import { useCursorQuery } from '../../src/hooks/useCursorQuery';
import { DAY_MS } from '../../src/utils/durations';
import { setAppState } from '../support/appState';
import { buildSession } from '../support/createTestDevice';
import { renderHookWithRuntime } from '../support/renderWithRuntime';
import {
  buildPage,
  createDeferredResponse,
  startStubServer,
} from '../support/startStubServer';
import { waitForPendingWrites } from '../support/waitForPendingWrites';

const item = { title: 'A well in Thiès' };

const waitForQuery = (app, expected) =>
  waitFor(() => expect(app.result.current).toMatchObject(expected));

/** Renders a query of GET /item and waits for its first response. */
const loadItem = async (queryOptions, body = item) => {
  const server = await startStubServer({ 'GET /item': body });
  const app = await renderHookWithRuntime(
    () => {
      const apiClient = useApiClient();
      const { data, isError } = useQuery({
        queryKey: ['item'],
        queryFn: async () => (await apiClient.get('/item')).data,
        ...queryOptions,
      });
      return { data, isError };
    },
    { server, session: buildSession() },
  );
  await waitForQuery(app, { data: body });
  await waitForPendingWrites();
  return { app, server };
};

const advanceClock = durationMs => {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + durationMs);
};

const relaunchOffline = async app => {
  await app.setAirplaneMode(true);
  await app.relaunch();
  await waitForQuery(app, { isError: true });
};

afterEach(() => jest.restoreAllMocks());

test('shows stored data before the server answers, then the fresh data', async () => {
  const { app, server } = await loadItem({ meta: PERSISTED });
  const deferredResponse = createDeferredResponse();
  server.setRoutes({ 'GET /item': deferredResponse });

  await app.relaunch();
  await waitForQuery(app, { data: item });

  deferredResponse.resolve({ title: 'The well is finished' });
  await waitForQuery(app, { data: { title: 'The well is finished' } });
});

test.each([
  [31, item],
  [91, undefined],
])('offline after %i days, a persisted query holds %j', async (days, data) => {
  const { app } = await loadItem({ meta: PERSISTED });

  advanceClock(days * DAY_MS);
  await relaunchOffline(app);

  expect(app.result.current.data).toEqual(data);
});

test('keeps a query that is persisted until sign-out for years', async () => {
  const { app } = await loadItem({
    queryKey: buildAccountKey('card'),
    meta: PERSISTED_UNTIL_SIGN_OUT,
  });

  advanceClock(1000 * DAY_MS);
  await relaunchOffline(app);

  expect(app.result.current.data).toEqual(item);
});

test('stores nothing for a query that has not opted in', async () => {
  const { app } = await loadItem({});

  await relaunchOffline(app);

  expect(app.result.current.data).toBeUndefined();
});

test('persists data that setQueryData writes', async () => {
  const { app } = await loadItem({ meta: PERSISTED });

  app.runtime.queryClient.setQueryData(['item'], { title: 'Edited' });
  await relaunchOffline(app);

  expect(app.result.current.data).toEqual({ title: 'Edited' });
});

test('does not store a value that would reach 1 MB', async () => {
  const { app } = await loadItem(
    { meta: PERSISTED },
    { body: '€'.repeat(340_000) },
  );

  expect(await app.adapters.storage.getAllKeys()).toEqual(['account/session']);
});

test('fetches again when the stored value is corrupt', async () => {
  const { app } = await loadItem({ meta: PERSISTED });

  await app.adapters.storage.setItem('device/query-["item"]', '{"state":');
  await app.relaunch();

  await waitForQuery(app, { data: item, isError: false });
});

test('refetches a stale query when the app returns to the foreground', async () => {
  const { app, server } = await loadItem({ staleTime: 0 });
  await setAppState('background');

  server.setRoutes({ 'GET /item': { title: 'Updated' } });
  await setAppState('active');

  await waitForQuery(app, { data: { title: 'Updated' } });
});

test('useConfig answers offline after a relaunch', async () => {
  const config = { foundationName: 'Yiriwa' };
  const server = await startStubServer({ 'GET /config': config });
  const app = await renderHookWithRuntime(
    () => {
      const { data, isError } = useConfig();
      return { data, isError };
    },
    { server },
  );
  await waitForQuery(app, { data: config });

  await relaunchOffline(app);

  expect(app.result.current.data).toEqual(config);
});

describe('useCursorQuery', () => {
  const loadAllPages = async () => {
    const server = await startStubServer({
      'GET /news': ({ query: { cursor = '1' } }) =>
        buildPage([cursor], cursor === '4' ? null : `${Number(cursor) + 1}`),
    });
    const app = await renderHookWithRuntime(
      () => {
        const apiClient = useApiClient();
        const { data, isError, hasNextPage, fetchNextPage } = useCursorQuery({
          queryKey: ['news'],
          fetchPage: async ({ cursor }) =>
            (await apiClient.get('/news', { params: { cursor } })).data,
          meta: PERSISTED,
        });
        return { data, isError, hasNextPage, fetchNextPage };
      },
      { server },
    );
    await waitForQuery(app, { data: ['1'] });
    for (let pageNumber = 2; pageNumber <= 4; pageNumber += 1) {
      await act(() => app.result.current.fetchNextPage());
    }
    return app;
  };

  test('flattens the pages until nextCursor is null', async () => {
    const app = await loadAllPages();

    await waitForQuery(app, { data: ['1', '2', '3', '4'], hasNextPage: false });
  });

  test('persists the first three pages only', async () => {
    const app = await loadAllPages();

    await relaunchOffline(app);

    await waitForQuery(app, { data: ['1', '2', '3'], hasNextPage: true });
  });
});
