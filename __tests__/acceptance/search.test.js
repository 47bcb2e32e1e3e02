import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';
import { pressButton } from '../support/steps';

const server = setUpRealServer();

const searchFromHeader = async searchText => {
  await pressButton('Search');
  fireEvent.changeText(
    await screen.findByPlaceholderText('Projects, news, reports…'),
    searchText,
  );
};

test('a word that appears only in a news title is listed under News', async () => {
  await server.runFixture('createProject');
  await server.runFixture('createNewsItem', {
    title: 'A baobab for every school',
  });
  await renderApp({ server });

  await searchFromHeader('baobab');

  const group = within(await screen.findByTestId('search-news'));
  expect(screen.getByRole('heading', { name: 'News' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Projects' })).toBeNull();
  fireEvent.press(
    group.getByRole('button', { name: 'A baobab for every school' }),
  );
  expect(
    await screen.findByText('Two nurses travel with it.'),
  ).toBeOnTheScreen();
});

test('a word that appears only in a draft gives "No results"', async () => {
  await server.runFixture('createNewsItem', {
    title: 'Baobab',
    published: false,
  });
  await renderApp({ server });

  await searchFromHeader('baobab');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
