import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createDeferredResponse,
} from '../../support/startStubServer';
import { openThread, renderMessagingApp } from './renderMessagingApp';

test('scrolling back while the thread refreshes loses no missed reply', async () => {
  const { app, server, echoServer } = await renderMessagingApp({
    history: [{ body: 'First' }, { body: 'Second' }, { body: 'Missed' }],
  });
  const [missed, second, first] = echoServer.messages;
  const setLatestPage = latestPage =>
    server.setRoutes({
      'GET /messages': ({ query }) =>
        query.cursor ? buildPage([first]) : latestPage,
    });
  echoServer.markRead('staff');
  setLatestPage(buildPage([second], 'next'));
  await openThread(app);
  await screen.findByText('Second');
  const refreshResponse = createDeferredResponse();
  setLatestPage(refreshResponse);
  await app.relaunch();
  const earlierRequestCount = server.getRequests('GET /messages').length;
  await openThread(app);
  await screen.findByText('Second');
  await waitFor(() =>
    expect(server.getRequests('GET /messages').length).toBeGreaterThan(
      earlierRequestCount,
    ),
  );

  fireEvent(screen.getByTestId('thread'), 'endReached');
  refreshResponse.resolve(buildPage([missed, second], 'next'));

  expect(await screen.findByText('First')).toBeOnTheScreen();
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});
