import { screen } from '@testing-library/react-native';

import { buildProject } from '../../support/donationBuilders';
import { renderApp } from '../../support/renderApp';
import { startStubServer } from '../../support/startStubServer';
import { pressButton } from '../../support/steps';

const buildUpdate = (_value, index) => ({
  id: `update-${index}`,
  date: '2027-01-06',
  title: `Update ${index}`,
  body: '',
  imageUrls: [],
});

test('a long timeline mounts earlier updates on request', async () => {
  const updates = Array.from({ length: 12 }, buildUpdate);
  const server = await startStubServer({
    'GET /projects/project-1': buildProject({ updates }),
  });
  await renderApp({ server, initialUrl: 'yiriwa://projects/project-1' });
  expect(await screen.findAllByText(/^Update \d+$/)).toHaveLength(10);

  await pressButton('Show earlier updates');

  expect(screen.getAllByText(/^Update \d+$/)).toHaveLength(12);
  expect(screen.queryByText('Show earlier updates')).toBeNull();
});
