import { screen, waitFor, within } from '@testing-library/react-native';

import {
  fillGuestDetails,
  getPayButton,
  openDonateTab,
  submitDonation,
} from '../support/donationSteps';
import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';
import { fillInput, pressButton, pressControl } from '../support/steps';

const server = setUpRealServer();

const startPayment = async () => {
  await submitDonation();
  await screen.findByText('Payment pending');
};

const approvePayment = async () => {
  await startPayment();
  await server.runFixture('approveCheckout');
  await screen.findByText('Your donation has been received.');
};

const findWallRow = async () => {
  await pressButton('See the donation wall');
  return within(await screen.findByTestId('wall-row'));
};

test('Projects says that nothing is published', async () => {
  const app = await renderApp({ server });

  await app.navigate('Tabs', { screen: 'Projects' });

  await screen.findByText(/projects will appear here/);
  expect(screen.getByText('Nothing published yet')).toBeOnTheScreen();
});

test('250 EUR of a 1,000 EUR goal reads 25%', async () => {
  const { id: projectId } = await server.runFixture('createProject');
  await server.runFixture('createDonation', { projectId, amountMinor: 25_000 });
  await server.runFixture('createDonation', { projectId, status: 'pending' });
  await renderApp({ server });

  await pressButton(/^Solar wells for Podor/);

  await screen.findByText('Goal €1,000');
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test('a guest’s 10 EUR leads to the Receipt and the wall', async () => {
  await server.runFixture('createProject');
  await renderApp({ server });
  await pressButton(/^Solar wells for Podor/);
  await pressButton('Donate to this project');
  await pressControl('€10', 'radio');
  await fillGuestDetails();

  await approvePayment();

  expect(screen.getByText('€10.00')).toBeOnTheScreen();
  expect(screen.getByText(/^R-\d{4}-000001$/)).toBeOnTheScreen();
  const row = await findWallRow();
  expect(row.getByText('Moussa Sow')).toBeOnTheScreen();
  expect(row.getByText('€10')).toBeOnTheScreen();
  expect(row.getByText(/^Solar wells for Podor/)).toBeOnTheScreen();
});

test('an anonymous donation shows "Anonymous", the amount and the message', async () => {
  await openDonateTab(
    await renderApp({ server, session: await server.createSession() }),
  );
  await pressControl('Give anonymously', 'switch');
  await fillInput('Public message (optional)', 'Courage');

  await approvePayment();

  const row = await findWallRow();
  expect(row.getByText('Anonymous')).toBeOnTheScreen();
  expect(row.getByText('€25')).toBeOnTheScreen();
  expect(row.getByText('Courage')).toBeOnTheScreen();
});

test('0.50 EUR disables Pay and shows the minimum', async () => {
  await openDonateTab(await renderApp({ server }));

  await fillInput('Amount', '0.50');

  expect(getPayButton()).toBeDisabled();
  expect(screen.getByText('The minimum donation is €1')).toBeOnTheScreen();
});

test('"25.000" francs are 25,000 F CFA on the Receipt and the wall', async () => {
  await openDonateTab(await renderApp({ server }));
  await pressControl('F CFA', 'radio');
  await fillInput('Amount', '25.000');
  await fillGuestDetails();

  await approvePayment();

  expect(screen.getByText('25,000 F CFA')).toBeOnTheScreen();
  expect((await findWallRow()).getByText('25,000 F CFA')).toBeOnTheScreen();
});

test('a guest’s payment that succeeds while the app is closed leads to its Receipt and PDF', async () => {
  const app = await renderApp({ server });
  await openDonateTab(app);
  await fillGuestDetails();
  await startPayment();

  await app.relaunch({
    whileClosed: () => server.runFixture('approveCheckout'),
  });
  await screen.findByText('Thank you, Moussa');
  await pressButton('Receipt as PDF');

  await waitFor(() =>
    expect(app.adapters.documentViewer.openedFileNames).toEqual([
      expect.stringMatching(/^receipts\/R-\d{4}-000001\.pdf$/),
    ]),
  );
});
