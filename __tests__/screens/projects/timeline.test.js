import { screen } from '@testing-library/react-native';

import { buildProject } from '../../support/donationBuilders';
import { pressControl } from '../../support/donationSteps';
import { renderApp } from '../../support/renderApp';
import { startStubServer } from '../../support/startStubServer';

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

  await pressControl('Show earlier updates');

  expect(screen.getAllByText(/^Update \d+$/)).toHaveLength(12);
  expect(screen.queryByText('Show earlier updates')).toBeNull();
});
