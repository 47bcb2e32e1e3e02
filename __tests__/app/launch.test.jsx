import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { App } from '../../App';
import { buildLinkAction } from '../../src/routes/linking';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('opens on Home and hides the splash screen without a network', async () => {
  const app = await renderApp({ isOffline: true });

  expect(app.getCurrentRoute().name).toBe('Home');
  expect(app.adapters.splash.isVisible).toBe(false);
});

test("labels the tabs in the phone's language", async () => {
  const app = await renderApp({ language: 'fr' });

  await userEvent.press(screen.getByRole('tab', { name: 'Projets' }));

  expect(app.getCurrentRoute().name).toBe('Projects');
});

test('offers a retry when storage cannot be read at launch', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { adapters } = await createTestDevice();
  jest
    .spyOn(adapters.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Database is locked'));
  await renderAsync(<App adapters={adapters} />);

  const retryButton = await screen.findByRole('button');
  expect(adapters.splash.isVisible).toBe(false);
  await userEvent.press(retryButton);

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

describe('deep links', () => {
  test('opens the link that launched the app', async () => {
    const app = await renderApp({ initialUrl: 'yiriwa://messages' });

    expect(app.getCurrentRoute().name).toBe('Messages');
  });

  test('opens a link that arrives while the app runs', async () => {
    const app = await renderApp();

    await act(async () => app.adapters.links.emitUrl('yiriwa://messages'));

    expect(app.getCurrentRoute().name).toBe('Messages');
  });

  const routes = [{ name: 'ProjectDetail', path: 'projects/:projectId' }];

  test("passes the path's parameters to a stack route", () => {
    expect(buildLinkAction('yiriwa://projects/abc', routes)).toMatchObject({
      type: 'NAVIGATE',
      payload: { name: 'ProjectDetail', params: { projectId: 'abc' } },
    });
  });

  test.each([
    'yiriwa://unknown',
    'yiriwa://projects/%E0%A4%A',
    'https://example.org/projects/abc',
  ])('ignores %s', url => {
    expect(buildLinkAction(url, routes)).toBeUndefined();
  });
});
