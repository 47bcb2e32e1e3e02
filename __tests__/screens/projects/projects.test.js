import { fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  buildConfig,
  buildHome,
  buildProject,
  buildWallEntry,
} from '../../support/donationBuilders';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  buildPage,
  startStubServer,
} from '../../support/startStubServer';
import { pressButton, pressControl } from '../../support/steps';

const renderRoute = async (routes, ...navigation) => {
  const server = await startStubServer({
    'GET /config': buildConfig(),
    'GET /home': buildHome(),
    ...routes,
  });
  const app = await renderApp({ server });
  await app.navigate(...navigation);
  return { app, server };
};

const renderProjects = response =>
  renderRoute({ 'GET /projects': response }, 'Tabs', { screen: 'Projects' });

const renderProjectDetail = (overrides, routes) =>
  renderRoute(
    { 'GET /projects/project-1': buildProject(overrides), ...routes },
    'ProjectDetail',
    { projectId: 'project-1' },
  );

test('Home says when nothing is published', async () => {
  await renderRoute({}, 'Tabs');

  expect(await screen.findByText('Nothing published yet')).toBeOnTheScreen();
});

test('a featured project’s donate button preselects it', async () => {
  await renderRoute(
    {
      'GET /home': buildHome({ featuredProjects: [buildProject()] }),
      'GET /projects/project-1': buildProject(),
    },
    'Tabs',
  );

  await pressButton('Donate to Solar wells for Podor');

  expect(
    await screen.findByLabelText(/^You are supporting Solar wells for Podor/),
  ).toBeOnTheScreen();
});

test('the domain and status filters combine, and can be cleared', async () => {
  const { server } = await renderProjects(({ query }) =>
    buildPage(query.domain && query.status ? [] : [buildProject()]),
  );

  await pressControl('Health', 'radio');
  await pressControl('Planned', 'radio');
  await screen.findByText('No matching projects');
  expect(server.getRequests('GET /projects').at(-1).query).toEqual({
    domain: 'health',
    status: 'planned',
  });
  await pressButton('Show all projects');

  expect(await screen.findByText('Solar wells for Podor')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderProjects(({ query }) =>
    query.cursor
      ? buildPage([buildProject({ id: 'project-2', title: 'A clinic' })])
      : buildPage([buildProject()], 'next'),
  );
  await screen.findByText('Solar wells for Podor');

  await fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('A clinic')).toBeOnTheScreen();
});

test('a failed first load offers a retry, not the empty state', async () => {
  const { server } = await renderProjects(
    buildErrorResponse(500, 'internal_error'),
  );
  await screen.findByText('We could not load this');
  server.setRoutes({ 'GET /projects': buildPage([buildProject()]) });

  await pressButton('Try again');

  expect(await screen.findByText('Solar wells for Podor')).toBeOnTheScreen();
});

test('a project shows its description, updates and donors', async () => {
  await renderProjectDetail({
    updates: [
      {
        id: 'update-1',
        date: '2027-01-06',
        title: 'Water at 62 metres',
        body: '',
        imageUrls: ['http://127.0.0.1/large.webp'],
      },
    ],
    recentDonations: [buildWallEntry()],
  });

  expect(await screen.findByText('Three solar boreholes.')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('View full screen: Water at 62 metres'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Moussa Sow')).toBeOnTheScreen();
});

test('a wall message is shown without its line breaks', async () => {
  await renderProjectDetail({
    recentDonations: [buildWallEntry({ publicMessage: 'Bravo\n\n\nà tous' })],
  });

  expect(
    await screen.findByText('Bravo à tous', { normalizer: text => text }),
  ).toBeOnTheScreen();
});

test('a project’s wall lists that project only', async () => {
  const { server } = await renderProjectDetail(
    { recentDonations: [buildWallEntry()] },
    { 'GET /donations/wall': buildPage([]) },
  );

  await pressButton('See all: Recent donors');

  await screen.findByText('No donations yet');
  expect(server.getRequests('GET /donations/wall')[0].query).toEqual({
    projectId: 'project-1',
  });
});

test('a completed project offers the general fund', async () => {
  await renderProjectDetail({ status: 'completed', acceptsDonations: false });

  await pressButton('Give to the general fund');

  expect(
    await screen.findByLabelText(/^You are supporting General fund/),
  ).toBeOnTheScreen();
});
