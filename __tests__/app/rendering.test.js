import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildHome,
  buildProject,
  buildWallEntry,
} from '../support/donationBuilders';
import { renderDonateScreen } from '../support/donationSteps';
import { renderApp } from '../support/renderApp';
import {
  buildPage,
  createDeferredResponse,
  startStubServer,
} from '../support/startStubServer';
import { fillInput, pressButton } from '../support/steps';

const HOME = buildHome({ featuredProjects: [buildProject()] });

afterEach(() => jest.restoreAllMocks());

test('a warm start shows the stored Home while the server does not answer', async () => {
  const server = await startStubServer({ 'GET /home': HOME });
  const app = await renderApp({ server });
  await screen.findByText('Solar wells for Podor');
  server.setRoutes({
    'GET /home': createDeferredResponse(),
    'GET /config': createDeferredResponse(),
  });

  await app.relaunch();

  expect(screen.getByText('Solar wells for Podor')).toBeOnTheScreen();
});

test('a list of 500 entries mounts only its first rows', async () => {
  const entries = Array.from({ length: 500 }, (_, index) =>
    buildWallEntry({ id: `donation-${index}` }),
  );
  const server = await startStubServer({
    'GET /home': HOME,
    'GET /donations/wall': buildPage(entries),
  });
  const app = await renderApp({ server });

  await app.navigate('DonationWall');

  expect((await screen.findAllByTestId('wall-row')).length).toBeLessThan(50);
});

test('typing in a form does not re-render the header or the tab bar', async () => {
  await renderDonateScreen();
  const getProps = () => [
    screen.getByRole('heading', { name: 'Donate' }).props,
    screen.getByRole('tab', { name: 'Home' }).props,
  ];
  await fillInput('Full name', 'M');
  const [headerProps, tabProps] = getProps();

  await fillInput('Full name', 'Moussa');

  expect(getProps()[0]).toBe(headerProps);
  expect(getProps()[1]).toBe(tabProps);
});

test('a screen that throws is announced, and "Try again" returns to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = await startStubServer({
    'GET /home': HOME,
    'GET /projects/project-1': buildProject({ updates: null }),
  });
  await renderApp({ server, initialUrl: 'yiriwa://projects/project-1' });
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByText('Featured projects')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Something went wrong',
  );
});
