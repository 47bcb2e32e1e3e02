import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../dev/fakes/createFakePermissions';
import { createFakePushService } from '../../../dev/fakes/createFakePushService';
import { startEchoServer } from '../../../dev/fakes/startEchoServer';
import { buildSession } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';
import {
  buildPage,
  buildResponse,
  startStubServer,
} from '../../support/startStubServer';
import { addTeardown } from '../../support/teardown';

export const ALL_TOGGLES_ON = {
  news: true,
  projectUpdates: true,
  membershipReminders: true,
  replies: true,
  pushToken: null,
};

const countUnreadReplies = ({ messages }) =>
  messages.filter(({ senderRole, readAt }) => senderRole === 'staff' && !readAt)
    .length;

/** Launches the app signed in, on the echo server and the fake PushService. `history` is oldest first. */
export const renderMessagingApp = async ({
  routes,
  history = [],
  permission = 'granted',
  adapters,
} = {}) => {
  const echoServer = await startEchoServer();
  addTeardown(echoServer.stop);
  history.forEach(message => echoServer.storeMessage(message));
  const server = await startStubServer({
    'GET /messages': () => buildPage(echoServer.messages),
    'GET /me/unread-counts': () => ({
      messages: countUnreadReplies(echoServer),
      notifications: 0,
    }),
    'GET /me/notifications': buildPage([]),
    'POST /me/notifications/read': buildResponse(204),
    'GET /me/notification-prefs': ALL_TOGGLES_ON,
    ...routes,
  });
  const pushService = createFakePushService();
  const app = await renderApp({
    server,
    session: buildSession(),
    serviceOverrides: { socketUrl: echoServer.url, pushService },
    adapters: {
      permissions: createFakePermissions({ notifications: permission }),
      ...adapters,
    },
  });
  await waitFor(() =>
    expect(pushService.isRegistered).toBe(permission !== 'denied'),
  );
  return { app, server, echoServer, pushService };
};

export const openThread = app => app.navigate('Tabs', { screen: 'Messages' });

export const getComposer = () => screen.getByLabelText('Write to the team');

export const getSendButton = () => screen.getByRole('button', { name: 'Send' });

export const sendText = text => {
  fireEvent.changeText(getComposer(), text);
  fireEvent.press(getSendButton());
};
