import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { setUpRealServer } from '../../support/setUpRealServer';

const server = setUpRealServer();

const openProject = async adapters => {
  const project = await server.runFixture('createProject');
  const app = await renderApp({
    server,
    adapters,
    initialUrl: `yiriwa://projects/${project.id}`,
  });
  const shareButton = await screen.findByRole('button', { name: 'Share' });
  return { app, project, shareButton };
};

test('a project shares the link of its public page', async () => {
  const { app, project, shareButton } = await openProject();
  fireEvent.press(shareButton);

  expect(app.adapters.sharing.sharedLinks).toEqual([
    { title: project.title, url: `${server.url}/web/projects/${project.id}` },
  ]);
});

test('a failure of the share sheet is shown', async () => {
  const shareLink = () => Promise.reject(new Error('No activity found'));
  const { shareButton } = await openProject({ sharing: { shareLink } });
  fireEvent.press(shareButton);

  expect(
    await screen.findByText('This could not be shared.'),
  ).toBeOnTheScreen();
});
