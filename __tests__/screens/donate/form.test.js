import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildSession } from '../../support/createTestDevice';
import { buildProject } from '../../support/donationBuilders';
import {
  fillGuestDetails,
  renderDonateScreen,
  submitDonation,
} from '../../support/donationSteps';
import { buildErrorResponse, buildPage } from '../../support/startStubServer';
import {
  fillInput,
  getInput,
  pressButton,
  pressControl,
} from '../../support/steps';

const MESSAGE_LABEL = 'Public message (optional)';

const submitAndGetPayment = async paymentGateway => {
  await submitDonation();
  await screen.findByText('Your donation has been received.');
  return paymentGateway.listPayments()[0];
};

test('a guest must give a name and a valid address', async () => {
  await renderDonateScreen();
  await fillInput('E-mail, for your receipt', 'moussa@');

  await pressButton(/^Pay /);

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
});

test('the form shows the name that the wall will show', async () => {
  await renderDonateScreen({ session: buildSession() });

  expect(
    screen.getByText('The donation wall will show “Fatou Ba”'),
  ).toBeOnTheScreen();
});

test('the message is counted in code points after NFC', async () => {
  await renderDonateScreen();

  await fillInput(MESSAGE_LABEL, 'e\u0301'.repeat(70) + '💧'.repeat(70));

  expect(screen.getByText('140/140')).toBeOnTheScreen();
  expect(screen.queryByText(/Keep your message/)).not.toBeOnTheScreen();
});

test('a message over the limit is refused and never cut', async () => {
  await renderDonateScreen({ session: buildSession() });

  await fillInput(MESSAGE_LABEL, 'a'.repeat(141));
  await pressButton(/^Pay /);

  await screen.findByText('Keep your message to 140 characters.');
  expect(getInput(MESSAGE_LABEL)).toHaveDisplayValue('a'.repeat(141));
  expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
});

test('a half-filled form survives signing in, and pays without the guest fields', async () => {
  const { app, paymentGateway } = await renderDonateScreen();
  await fillInput('Amount', '42');
  await fillInput('Full name', 'Fatou');
  await fillInput(MESSAGE_LABEL, 'Courage');

  await pressButton('Sign in');
  expect(app.getCurrentRoute().name).toBe('SignIn');
  await act(() =>
    app.runtime.sessionStore.getState().startSession(buildSession()),
  );
  await app.navigate('Tabs');

  const payment = await submitAndGetPayment(paymentGateway);
  expect(payment).toMatchObject({
    amountMinor: 4200,
    publicMessage: 'Courage',
  });
  expect(payment).not.toHaveProperty('guestName');
});

test('signing out clears the form', async () => {
  const { app } = await renderDonateScreen({ session: buildSession() });
  await fillInput(MESSAGE_LABEL, 'Courage');

  await act(() => app.runtime.sessionStore.getState().endSession());

  expect(getInput(MESSAGE_LABEL)).toHaveDisplayValue('');
});

test('the picker selects the project that is paid', async () => {
  const { server, paymentGateway } = await renderDonateScreen({
    session: buildSession(),
    routes: {
      'GET /projects': buildPage([buildProject()]),
      'GET /projects/project-1': buildProject(),
    },
  });

  await pressButton('You are supporting General fund. Change');
  await pressControl(/^Solar wells for Podor/, 'radio');

  expect((await submitAndGetPayment(paymentGateway)).projectId).toBe(
    'project-1',
  );
  expect(server.getRequests('GET /projects')[0].query).toEqual({
    acceptsDonations: 'true',
  });
});

test.each([
  ['completed', buildProject({ status: 'completed', acceptsDonations: false })],
  ['withdrawn', buildErrorResponse(404, 'not_found')],
])(
  'a %s project is replaced by the general fund, with a notice',
  async (_state, response) => {
    const { paymentGateway } = await renderDonateScreen({
      session: buildSession(),
      routes: { 'GET /projects/project-1': response },
      params: { projectId: 'project-1' },
    });

    await screen.findByText(/no longer takes donations/);

    expect((await submitAndGetPayment(paymentGateway)).projectId).toBeNull();
  },
);

test('a project that fails to load disables Pay', async () => {
  await renderDonateScreen({
    routes: {
      'GET /projects/project-1': buildErrorResponse(500, 'internal_error'),
    },
    params: { projectId: 'project-1' },
  });

  await screen.findByText('The project could not be loaded.');

  expect(screen.getByRole('button', { name: 'Pay €25' })).toBeDisabled();
});

const submitRefusedEmail = async () => {
  await renderDonateScreen({
    routes: {
      'POST /payments': buildErrorResponse(422, 'validation_failed', {
        guestEmail: 'invalid_email',
      }),
    },
  });
  await fillGuestDetails();
  await submitDonation();
  await screen.findByText('Enter a valid e-mail address.');
};

test('a field error from the server stays when the focus moves', async () => {
  await submitRefusedEmail();

  await fireEventAsync(getInput('Full name'), 'blur');

  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
});

test('a field error from the server shows beside its field', async () => {
  await submitRefusedEmail();

  expect(screen.queryByText('Confirm payment')).not.toBeOnTheScreen();
  expect(getInput('Full name')).toHaveDisplayValue('Moussa Sow');
});
