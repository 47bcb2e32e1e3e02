import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { buildPage, startStubServer } from '../../support/startStubServer';

const openPage = async (body, appOptions) => {
  const page = {
    id: 'p1',
    slug: 'faq',
    language: 'en',
    title: 'Questions',
    body,
    updatedAt: '2026-10-14T12:00:00.000Z',
  };
  const server = await startStubServer({
    'GET /pages': buildPage([page]),
    'GET /pages/faq': page,
  });
  await renderApp({ server, initialUrl: 'yiriwa://pages', ...appOptions });
  fireEvent.press(await screen.findByText('Questions'));
};

test('a page of questions shows an answer when its question is pressed', async () => {
  await openPage(
    '<h2>Cash &amp; <em>cards</em>?</h2><p>Both.</p><h2>When?</h2><p>Any time.</p>',
  );
  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Cash & cards?',
      expanded: false,
    }),
  );

  expect(screen.getByText('Both.')).toBeOnTheScreen();
  expect(screen.queryByText('Any time.')).toBeNull();
});

test('a page with other headings shows all of its text', async () => {
  await openPage(
    '<h2>Why?</h2><p>Because.</p><h2>History</h2><p>Since 2010.</p>',
  );

  expect(await screen.findByText('Because.')).toBeOnTheScreen();
  expect(screen.getByText('Since 2010.')).toBeOnTheScreen();
});

test('a page in the other language says so', async () => {
  await openPage('<p>Hello</p>', { language: 'fr' });

  expect(
    await screen.findByText(
      'Cette page n’existe qu’en anglais pour le moment.',
    ),
  ).toBeOnTheScreen();
});
