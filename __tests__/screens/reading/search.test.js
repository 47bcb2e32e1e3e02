import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { colors } from '../../../src/theme';
import { renderApp } from '../../support/renderApp';
import {
  createDeferredResponse,
  startStubServer,
} from '../../support/startStubServer';

const buildResults = word => ({
  projects: [],
  news: [],
  reports: [],
  pages: [
    {
      id: word,
      slug: word,
      title: `About ${word}`,
      titleSegments: [
        { text: 'About ', isMatch: false },
        { text: word, isMatch: true },
      ],
      excerptSegments: [],
    },
  ],
});

const typeText = text =>
  fireEvent.changeText(
    screen.getByPlaceholderText('Projects, news, reports…'),
    text,
  );

const openSearch = async (respond = ({ query }) => buildResults(query.q)) => {
  const server = await startStubServer({ 'GET /search': respond });
  const app = await renderApp({ server });
  await app.navigate('Search');
  return { server, app };
};

test('quick typing sends one request, and the match is highlighted', async () => {
  const { server } = await openSearch();
  ['w', 'wa', 'wat', 'water '].forEach(typeText);

  expect(await screen.findByText('water')).toHaveStyle({
    backgroundColor: colors.warningTint,
  });
  expect(server.getRequests('GET /search')).toMatchObject([
    { query: { q: 'water' } },
  ]);
});

test('a slow response never replaces a newer one', async () => {
  const slowResponse = createDeferredResponse();
  const { server, app } = await openSearch(({ query }) =>
    query.q === 'slow' ? slowResponse : buildResults(query.q),
  );
  typeText('slow');
  await waitFor(() =>
    expect(server.getRequests('GET /search')).toHaveLength(1),
  );
  typeText('fast');
  await screen.findByText('About fast');

  slowResponse.resolve(buildResults('slow'));
  await act(() => app.runtime.apiClient.get('/health/live'));

  expect(screen.getByText('About fast')).toBeOnTheScreen();
  expect(screen.queryByText('About slow')).toBeNull();
});

test('clearing the field returns to the prompt', async () => {
  await openSearch();
  typeText('water');
  await screen.findByText('About water');

  fireEvent.press(screen.getByRole('button', { name: 'Clear the search' }));

  expect(screen.getByText('What are you looking for?')).toBeOnTheScreen();
});

test('offline, search says why, then runs by itself on reconnection', async () => {
  const { app } = await openSearch();
  await app.setAirplaneMode(true);
  typeText('water');
  await screen.findByText('Search needs a connection');

  await app.setAirplaneMode(false);

  expect(await screen.findByText('About water')).toBeOnTheScreen();
});
