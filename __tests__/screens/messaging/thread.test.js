import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  buildPage,
  buildResponse,
  createDeferredResponse,
} from '../../support/startStubServer';
import { pressButton } from '../../support/steps';
import { openThread, renderMessagingApp } from './renderMessagingApp';

const renderThread = async options => {
  const result = await renderMessagingApp(options);
  await openThread(result.app);
  return result;
};

test('a visitor is prompted to sign in', async () => {
  await openThread(await renderApp());
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

test('a skeleton precedes the empty state', async () => {
  const response = createDeferredResponse();
  await renderThread({ routes: { 'GET /messages': response } });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  response.resolve(buildPage([]));
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  const { server } = await renderThread({
    routes: { 'GET /messages': buildErrorResponse(500, 'internal_error') },
  });
  await screen.findByText('We could not load this');
  server.setRoutes({ 'GET /messages': buildPage([]) });
  await pressButton('Try again');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('each day has one separator', async () => {
  await renderThread({
    history: [
      { body: 'Old', sentAt: '2020-03-04T12:00:00Z' },
      { body: 'New' },
      { body: 'Newer' },
    ],
  });
  expect(await screen.findByText('4 Mar 2020')).toBeOnTheScreen();
  expect(screen.getAllByText('Today')).toHaveLength(1);
});

test('scrolling back loads the earlier page', async () => {
  const { app, server, echoServer } = await renderMessagingApp({
    history: [{ body: 'First' }, { body: 'Second' }],
  });
  const [second, first] = echoServer.messages;
  server.setRoutes({
    'GET /messages': ({ query }) =>
      query.cursor ? buildPage([first]) : buildPage([second], 'next'),
  });
  await openThread(app);
  await waitFor(() => {
    fireEvent(screen.getByTestId('thread'), 'endReached');
    expect(screen.getByText('First')).toBeOnTheScreen();
  });
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('the thread stays readable offline after a restart', async () => {
  const { app } = await renderThread({ history: [{ body: 'Welcome' }] });
  await screen.findByText('Welcome');
  await app.setAirplaneMode(true);
  await app.relaunch();
  await openThread(app);
  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a sent message is marked as read when the team reads it', async () => {
  const { echoServer } = await renderThread({
    history: [{ body: 'Hello', senderRole: 'member' }],
  });
  await screen.findByText(/· Sent$/);
  echoServer.markRead('member');
  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test('the tab counts unread replies until the thread is opened', async () => {
  const { app, echoServer } = await renderMessagingApp();
  echoServer.emitReply('Welcome');
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });
  await openThread(app);
  expect(
    await screen.findByRole('tab', { name: 'Messages' }),
  ).toBeOnTheScreen();
});

test('a reply stays unread while the app is in the background', async () => {
  const { echoServer } = await renderThread();
  await screen.findByText('No messages yet');
  await setAppState('background');
  echoServer.emitReply('Welcome');
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });
  await setAppState('active');
  await waitFor(() => expect(echoServer.messages[0].readAt).not.toBeNull());
});

test('a gap in the sequence fetches the missed reply', async () => {
  const { echoServer } = await renderThread();
  await screen.findByText('No messages yet');
  echoServer.storeMessage({ body: 'Missed' });
  echoServer.emitReply('Received');
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getAllByText('Received')).toHaveLength(1);
});

test('an attachment is downloaded with the session, after a retry, and erased at sign-out', async () => {
  const { app, server, echoServer } = await renderMessagingApp();
  echoServer.storeMessage({
    body: '',
    attachmentUrl: `${server.url}/attachment`,
  });
  await openThread(app);
  await screen.findByText('This picture could not be loaded.');
  server.setRoutes({
    'GET /attachment': buildResponse(200, 'bytes', {
      'Content-Type': 'image/webp',
    }),
  });
  await pressButton('Try again');

  await screen.findByRole('button', { name: 'View the picture full screen' });
  expect(
    server.getRequests('GET /attachment').at(-1).headers.authorization,
  ).toBe('Bearer token-of-user-1');
  await app.runtime.sessionStore.getState().endSession();
  expect(app.adapters.files.blobsByFileName.size).toBe(0);
  await waitFor(() => expect(echoServer.countConnections()).toBe(0));
});
