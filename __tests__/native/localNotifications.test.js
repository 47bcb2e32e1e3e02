import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';

import { createLocalNotifications } from '../../src/native/localNotifications';
import { setPlatform } from './setPlatform';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const DATA = { newsId: 'first' };
const NOTIFICATION = {
  id: '1',
  kind: 'news',
  title: 'Q&A',
  body: '<3\nThanks',
  data: DATA,
};

let localNotifications;

const emitEvent = (registerHandler, type) =>
  registerHandler.mock.lastCall[0]({
    type,
    detail: { notification: NOTIFICATION },
  });

beforeEach(() => {
  localNotifications = createLocalNotifications();
});

afterEach(() => jest.restoreAllMocks());

test('shows a notification in the channel of its kind', async () => {
  await localNotifications.showNotification(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: '1',
    data: DATA,
    android: { channelId: 'news', smallIcon: 'ic_notification' },
  });
});

test.each([
  ['android', { title: 'Q&amp;A', body: '&lt;3<br>Thanks' }],
  ['ios', { title: 'Q&A', body: '<3\nThanks' }],
])('keeps text literal on %s', async (platformName, expectedText) => {
  setPlatform(platformName);
  await localNotifications.showNotification(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(
    expectedText,
  );
});

test('creates one named channel per kind', async () => {
  await localNotifications.createChannels({
    news: 'Actualités',
    reply: 'Réponses',
  });
  expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
    { id: 'news', name: 'Actualités', importance: AndroidImportance.DEFAULT },
    { id: 'reply', name: 'Réponses', importance: AndroidImportance.HIGH },
  ]);
});

test('cancels all notifications', async () => {
  await localNotifications.cancelAllNotifications();
  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only presses from %s',
  async name => {
    const listener = jest.fn();
    localNotifications.onNotificationPress(listener);
    await emitEvent(notifee[name], EventType.DISMISSED);
    await emitEvent(notifee[name], EventType.PRESS);
    expect(listener.mock.calls).toEqual([[DATA]]);
  },
);

test('reports no press after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = localNotifications.onNotificationPress(listener);
  unsubscribe();
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  [{ notification: { data: DATA } }, DATA],
  [null, null],
])(
  'maps the initial notification %j to %j',
  async (initialNotification, expectedData) => {
    notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);
    expect(await localNotifications.getInitialNotificationData()).toEqual(
      expectedData,
    );
  },
);

describe('a press that the library keeps as the initial notification', () => {
  const readInitialData = () => {
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification: NOTIFICATION,
    });
    return localNotifications.getInitialNotificationData();
  };

  test('is reported when it arrived before any listener', async () => {
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    expect(await readInitialData()).toEqual(DATA);
  });

  test('is not reported after a listener received it', async () => {
    localNotifications.onNotificationPress(jest.fn());
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    expect(await readInitialData()).toBeNull();
  });

  test('is reported once', async () => {
    await readInitialData();
    expect(await readInitialData()).toBeNull();
  });

  test('is reported again after the same id was shown again', async () => {
    await readInitialData();
    await localNotifications.showNotification(NOTIFICATION);
    expect(await readInitialData()).toEqual(DATA);
  });
});
