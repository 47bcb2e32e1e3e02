import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildResponse } from '../../support/startStubServer';
import { pressButton } from '../../support/steps';
import {
  getComposer,
  getSendButton,
  openThread,
  renderMessagingApp,
  sendText,
} from './renderMessagingApp';

const renderEmptyThread = async ({
  sendBehavior = 'echo',
  ...options
} = {}) => {
  const result = await renderMessagingApp(options);
  result.echoServer.sendBehavior = sendBehavior;
  await openThread(result.app);
  await screen.findByText('No messages yet');
  return result;
};

const listUserBodies = ({ messages }) =>
  messages
    .filter(({ senderRole }) => senderRole === 'member')
    .map(({ body }) => body)
    .reverse();

test('messages are sent in order, and the field is emptied', async () => {
  const { echoServer } = await renderEmptyThread();
  sendText(' One ');
  sendText('Two');
  expect(getComposer()).toHaveDisplayValue('');
  await screen.findByText('Echo: Two');
  expect(listUserBodies(echoServer)).toEqual(['One', 'Two']);
  expect(screen.getAllByText(/· Sent$/)).toHaveLength(2);
});

test('a blank message cannot be sent', async () => {
  await renderEmptyThread();
  fireEvent.changeText(getComposer(), ' \n ');
  expect(getSendButton()).toBeDisabled();
});

test('a message over the limit is kept, with the limit shown', async () => {
  await renderEmptyThread({
    routes: { 'GET /config': { limits: { messageMaxLength: 4000 } } },
  });
  fireEvent.changeText(getComposer(), 'x'.repeat(4001));
  await screen.findByText('Too long: 4,001 characters out of 4,000.');
  expect(getSendButton()).toBeDisabled();
});

test('Send is disabled offline, and says why', async () => {
  const { app } = await renderEmptyThread();
  fireEvent.changeText(getComposer(), 'Hello');
  await app.setAirplaneMode(true);
  await screen.findByText('You are offline. Reconnect to send.');
  expect(getSendButton()).toBeDisabled();
});

test('an outage that only the socket notices disables Send', async () => {
  const { server, echoServer } = await renderEmptyThread();
  fireEvent.changeText(getComposer(), 'Hello');
  server.setRoutes({ 'GET /health/live': buildResponse(502, 'Bad Gateway') });
  await echoServer.stop();
  await screen.findByText('Offline');
  expect(getSendButton()).toBeDisabled();
});

test('a new message does not overtake one that failed without a connection', async () => {
  const { echoServer } = await renderEmptyThread({
    sendBehavior: 'unreachable',
  });
  sendText('One');
  await screen.findByText('Not sent');
  echoServer.sendBehavior = 'echo';
  sendText('Two');
  await screen.findByText('Echo: Two');
  expect(listUserBodies(echoServer)).toEqual(['One', 'Two']);
});

test('the draft survives a restart', async () => {
  const { app } = await renderEmptyThread();
  fireEvent.changeText(getComposer(), 'Half a sente');
  await app.relaunch();
  await openThread(app);
  expect(getComposer()).toHaveDisplayValue('Half a sente');
});

test('an unacknowledged message is sent after a restart', async () => {
  const { app, echoServer } = await renderEmptyThread({
    sendBehavior: 'ignore',
  });
  sendText('Hello');
  await screen.findByText(/· Sending…$/);
  await app.relaunch();
  expect(listUserBodies(echoServer)).toEqual([]);
  echoServer.sendBehavior = 'echo';
  await app.relaunch();
  await waitFor(() => expect(listUserBodies(echoServer)).toEqual(['Hello']));
});

test('a lost acknowledgement leaves one message', async () => {
  const { echoServer } = await renderEmptyThread({
    sendBehavior: 'disconnect',
  });
  sendText('Hello');
  await screen.findByText('Echo: Hello');
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(listUserBodies(echoServer)).toEqual(['Hello']);
});

test('a refused message shows the reason and can be retried', async () => {
  const { echoServer } = await renderEmptyThread({
    sendBehavior: 'rate_limited',
  });
  sendText('Hello');
  await screen.findByText(/^Not sent · Too many attempts/);
  echoServer.sendBehavior = 'echo';
  await pressButton('Try again');
  await screen.findByText('Echo: Hello');
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('a refused message is deleted after a confirmation', async () => {
  await renderEmptyThread({ sendBehavior: 'internal_error' });
  sendText('Hello');
  await pressButton('Delete');
  await pressButton('Delete message');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('the permission is asked for at the first message, not at launch', async () => {
  const { app } = await renderEmptyThread({ permission: 'undetermined' });
  expect(app.adapters.permissions.promptedNames).toEqual([]);
  sendText('Hello');
  await screen.findByText('Echo: Hello');
  expect(app.adapters.permissions.promptedNames).toEqual(['notifications']);
});

test('typing and a new reply do not re-render an earlier row', async () => {
  const { app, echoServer } = await renderMessagingApp({
    history: [{ body: 'Earlier', senderRole: 'member' }],
  });
  await openThread(app);
  const { props } = await screen.findByText('Earlier');
  fireEvent.changeText(getComposer(), 'Typing');
  echoServer.emitReply('Later');
  await screen.findByText('Later');
  expect(screen.getByText('Earlier').props).toBe(props);
});
