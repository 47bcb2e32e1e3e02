import { screen, waitFor } from '@testing-library/react-native';

import { buildSession } from '../../support/createTestDevice';
import { buildPayment } from '../../support/donationBuilders';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  buildResponse,
  startStubServer,
} from '../../support/startStubServer';
import { pressButton } from '../../support/steps';

const PDF_ROUTE = 'GET /payments/payment-1/receipt';
const FILE_NAME = 'account/receipts/R-2027-000128.pdf';

const renderReceipt = async overrides => {
  const server = await startStubServer({
    'GET /payments/payment-1': buildPayment(overrides),
    [PDF_ROUTE]: buildResponse(200, '%PDF-1.4', {
      'Content-Type': 'application/pdf',
    }),
  });
  const app = await renderApp({ server, session: buildSession() });
  await app.navigate('Receipt', { paymentId: 'payment-1' });
  await screen.findByText('€25.00');
  return { app, server };
};

test('the Receipt says where its copy was mailed', async () => {
  await renderReceipt();

  expect(
    screen.getByText('A copy was sent to fatou.ba@example.org'),
  ).toBeOnTheScreen();
});

test.each([
  ['pending', 'Payment pending'],
  ['failed', 'Payment failed'],
])('a %s payment offers no PDF', async (status, title) => {
  await renderReceipt({ status, paidAt: null, receiptNumber: null });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText('Receipt as PDF')).not.toBeOnTheScreen();
});

test('a partly refunded donation shows the refund and no wall name', async () => {
  await renderReceipt({ refundedMinor: 2000 });

  expect(screen.getByText('€20.00')).toBeOnTheScreen();
  expect(screen.queryByText('On the wall as')).not.toBeOnTheScreen();
});

test('a membership Receipt names the plan and links to the card', async () => {
  await renderReceipt({ kind: 'membership', planName: 'Standard annual' });

  expect(screen.getByText('Standard annual')).toBeOnTheScreen();
  expect(screen.getByText('See my membership card')).toBeOnTheScreen();
});

test('a user’s PDF is saved in the account directory and shared', async () => {
  const { app, server } = await renderReceipt();

  await pressButton('Share');

  await waitFor(() =>
    expect(app.adapters.sharing.sharedPdfs).toEqual([
      { title: 'Receipt R-2027-000128', fileName: FILE_NAME },
    ]),
  );
  expect(server.getRequests(PDF_ROUTE)[0].headers).toMatchObject({
    authorization: 'Bearer token-of-user-1',
    'accept-language': 'en',
  });
});

test('a phone without a PDF viewer opens the app’s own', async () => {
  const { app } = await renderReceipt();
  app.adapters.documentViewer.hasPdfViewer = false;

  await pressButton('Receipt as PDF');

  await waitFor(() =>
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'PdfViewer',
      params: { fileName: FILE_NAME },
    }),
  );
});

test('a failed download is reported', async () => {
  const { server } = await renderReceipt();
  server.setRoutes({ [PDF_ROUTE]: buildErrorResponse(500, 'internal_error') });

  await pressButton('Receipt as PDF');

  expect(await screen.findByText(/could not get the PDF/)).toBeOnTheScreen();
});

test('a Receipt and its PDF open offline once seen', async () => {
  const { app } = await renderReceipt();
  const { openedFileNames } = app.adapters.documentViewer;
  await pressButton('Receipt as PDF');
  await waitFor(() => expect(openedFileNames).toHaveLength(1));

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.navigate('Receipt', { paymentId: 'payment-1' });
  await pressButton('Receipt as PDF');

  await waitFor(() => expect(openedFileNames).toEqual([FILE_NAME, FILE_NAME]));
});
