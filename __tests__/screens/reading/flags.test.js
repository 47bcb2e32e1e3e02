import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { setUpRealServer } from '../../support/setUpRealServer';
import { pressButton } from '../../support/steps';

const server = setUpRealServer();

const openFlagSheet = async () => {
  await server.runFixture('createDonation', { payerName: 'Awa Diop' });
  await server.runFixture('createDonation', { publicMessage: 'Cheap watches' });
  const app = await renderApp({ server });
  await app.navigate('DonationWall');
  await pressButton('Report the entry from Moussa Sow');
  return app;
};

test('a flagged entry is hidden on the wall, and on Home after a relaunch', async () => {
  const app = await openFlagSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Report and hide' }));

  await screen.findByText('Thank you. Our team will review this entry.');
  expect(screen.queryByText('Moussa Sow')).toBeNull();

  await app.relaunch();
  await screen.findByText('Awa Diop');
  expect(screen.queryByText('Moussa Sow')).toBeNull();
});

test('offline, flagging is disabled and says why', async () => {
  const app = await openFlagSheet();
  await app.setAirplaneMode(true);

  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Report and hide' }),
  ).toBeDisabled();
});
