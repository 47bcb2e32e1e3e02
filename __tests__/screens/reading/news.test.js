import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ImageViewer } from '../../../src/components/ImageViewer';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  buildPage,
  buildResponse,
  startStubServer,
} from '../../support/startStubServer';
import { pressButton } from '../../support/steps';

const NEWS_ITEM = {
  id: 'n1',
  title: 'Water at last',
  body: '<p>The pump runs.</p>',
  imageUrl: 'https://example.org/media/images/a/large.webp',
  publishedAt: '2026-10-14T12:00:00.000Z',
  shareUrl: 'https://example.org/web/news/n1',
};

const openLink = async (initialUrl, routes) => {
  const server = await startStubServer({
    'GET /news': buildPage([NEWS_ITEM]),
    'GET /news/n1': NEWS_ITEM,
    ...routes,
  });
  return { server, app: await renderApp({ server, initialUrl }) };
};

test('an item of the list opens its article', async () => {
  await openLink('yiriwa://news');
  fireEvent.press(await screen.findByText(NEWS_ITEM.title));

  expect(await screen.findByText('The pump runs.')).toBeOnTheScreen();
  expect(screen.getByText(/^14\sOctober\s2026$/)).toBeOnTheScreen();
});

test('a failed first load shows a retry, not the empty state', async () => {
  const { server } = await openLink('yiriwa://news', {
    'GET /news': buildErrorResponse(500, 'internal_error'),
  });
  await screen.findByText('We could not load this');
  expect(screen.queryByText('No news yet')).toBeNull();

  server.setRoutes({ 'GET /news': buildPage([NEWS_ITEM]) });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText(NEWS_ITEM.title)).toBeOnTheScreen();
});

test('an operator’s HTML page leaves the cached article under the banner', async () => {
  const { server, app } = await openLink('yiriwa://news/n1');
  await screen.findByText('The pump runs.');
  const portalPage = buildResponse(200, '<html>Top up your credit</html>');
  server.setRoutes({
    'GET /news/n1': portalPage,
    'GET /home': portalPage,
    'GET /health/live': portalPage,
  });

  await app.relaunch({ initialUrl: 'yiriwa://news/n1' });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('The pump runs.')).toBeOnTheScreen();
});

test('a withdrawn article replaces its cached copy and cannot be shared', async () => {
  const { server, app } = await openLink('yiriwa://news/n1');
  await screen.findByText('The pump runs.');
  server.setRoutes({ 'GET /news/n1': buildErrorResponse(404, 'not_found') });

  await app.relaunch({ initialUrl: 'yiriwa://news/n1' });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a withdrawn article does not come back offline', async () => {
  const { server, app } = await openLink('yiriwa://news/n1');
  await screen.findByText('The pump runs.');
  server.setRoutes({ 'GET /news/n1': buildErrorResponse(404, 'not_found') });
  await app.relaunch({ initialUrl: 'yiriwa://news/n1' });
  await screen.findByText('No longer available');

  await app.setAirplaneMode(true);
  await app.relaunch({ initialUrl: 'yiriwa://news/n1' });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('The pump runs.')).toBeNull();
});

test('the cover opens full screen', async () => {
  await openLink('yiriwa://news/n1');
  await pressButton(/^View full screen/);

  expect(screen.UNSAFE_getByType(ImageViewer).props.urls).toEqual([
    NEWS_ITEM.imageUrl,
  ]);
});

test('Share hands over the title and the public link', async () => {
  const { app } = await openLink('yiriwa://news/n1');
  await pressButton('Share');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedLinks).toEqual([
      { title: NEWS_ITEM.title, url: NEWS_ITEM.shareUrl },
    ]),
  );
});
