import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';

const server = setUpRealServer();

const relaunchOffline = async app => {
  await app.setAirplaneMode(true);
  await app.relaunch();
  await screen.findByText('Offline');
};

const visitScreens = async (app, visits) => {
  for (const [routeName, params, expectedText] of visits) {
    await app.navigate(routeName, params);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
};

test('every screen opened before shows after an offline cold start', async () => {
  const project = await server.runFixture('createProject');
  const newsItem = await server.runFixture('createNewsItem');
  const page = await server.runFixture('createPage');
  const report = await server.runFixture('createPublishedReport');
  await server.runFixture('createDonation', { publicMessage: 'Courage' });
  const visits = [
    ['Tabs', { screen: 'Home' }, newsItem.title],
    ['Tabs', { screen: 'Projects' }, project.title],
    ['ProjectDetail', { projectId: project.id }, 'Three solar boreholes.'],
    ['DonationWall', undefined, 'Courage'],
    ['NewsList', undefined, newsItem.title],
    ['NewsDetail', { newsId: newsItem.id }, 'Two nurses travel with it.'],
    ['Reports', undefined, report.title],
    ['Pages', undefined, page.title],
    ['PageDetail', { slug: page.slug }, 'A foundation of volunteers.'],
  ];
  const app = await renderApp({ server });
  await visitScreens(app, visits);

  await relaunchOffline(app);

  await visitScreens(app, visits);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('the latest news is readable offline without having been opened', async () => {
  const { id, title } = await server.runFixture('createNewsItem');
  const app = await renderApp({ server });
  await waitFor(async () =>
    expect(await app.adapters.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(id),
    ),
  );

  await relaunchOffline(app);
  fireEvent.press(await screen.findByText(title));

  expect(
    await screen.findByText('Two nurses travel with it.'),
  ).toBeOnTheScreen();
});

test('a screen without a cache loads by itself once the server is back', async () => {
  const { title } = await server.runFixture('createPublishedReport');
  const app = await renderApp({ server, isOffline: true });
  await app.navigate('Reports');
  await screen.findByText('No connection');

  await app.setAirplaneMode(false);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a downloaded report opens after an offline cold start', async () => {
  const { title } = await server.runFixture('createPublishedReport');
  const app = await renderApp({ server });
  const { openedFileNames } = app.adapters.documentViewer;
  await app.navigate('Reports');
  fireEvent.press(await screen.findByText(title));
  await screen.findByText('Available offline');

  await relaunchOffline(app);
  await app.navigate('Reports');
  fireEvent.press(await screen.findByText(title));

  await waitFor(() => expect(openedFileNames).toHaveLength(2));
  const savedFile = app.adapters.files.blobsByFileName.get(openedFileNames[1]);
  expect(await savedFile.text()).toMatch(/^%PDF-/);
});

test('each list has its own message on an empty database', async () => {
  const app = await renderApp({ server });

  await visitScreens(app, [
    [
      'Tabs',
      { screen: 'Home' },
      'The foundation’s projects and news will appear here.',
    ],
    [
      'Tabs',
      { screen: 'Projects' },
      /^The foundation’s projects will appear here/,
    ],
    ['DonationWall', undefined, 'No donations yet'],
    ['NewsList', undefined, 'No news yet'],
    ['Reports', undefined, 'No reports yet'],
    ['Pages', undefined, 'No information yet'],
  ]);
  expect(screen.queryByText('Try again')).toBeNull();
});
