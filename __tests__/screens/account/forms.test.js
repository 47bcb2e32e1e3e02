import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderWithRoutes, submitSignIn } from '../../support/accountSteps';
import { buildSession } from '../../support/createTestDevice';
import {
  buildErrorResponse,
  buildResponse,
  createDeferredResponse,
} from '../../support/startStubServer';
import { expectText, fillFields, pressButton } from '../../support/steps';

const CREDENTIALS = {
  email: 'fatou.ba@example.org',
  password: 'a long passphrase',
};

const PRIVACY_PAGE = {
  slug: 'privacy',
  language: 'en',
  title: 'Your privacy',
  body: '<p>We collect little.</p>',
  updatedAt: '2027-01-04T09:00:00.000Z',
};

const openAsVisitor = async (routeName, routes) => {
  const { app, server } = await renderWithRoutes(routes, { session: null });
  await app.navigate(routeName);
  return { app, server };
};

test('invalid fields get their errors and nothing is sent', async () => {
  const { server } = await openAsVisitor('CreateAccount');
  await expectText('At least 10 characters');
  await fillFields({ 'E-mail': 'fatou@', Password: '123456789' });

  await pressButton('Create my account');

  await expectText('This field is required.');
  await expectText('Enter a valid e-mail address.');
  await expectText('Use at least 10 characters.');
  expect(server.getRequests('POST /auth/register')).toEqual([]);
});

test('the first invalid field takes focus', async () => {
  await openAsVisitor('CreateAccount');
  await fillFields({ 'Full name': 'Fatou Ba' });
  const { focus } = TextInput.prototype;
  focus.mockClear();

  await pressButton('Create my account');

  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  expect(focus.mock.contexts[0].props['aria-label']).toBe('E-mail');
});

test('Create account links to the privacy policy and keeps the typed text', async () => {
  const { app } = await openAsVisitor('CreateAccount', {
    'GET /pages/privacy': PRIVACY_PAGE,
  });
  await fillFields({ 'Full name': 'Fatou Ba' });

  await pressButton('Privacy policy');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'PageDetail',
    params: { slug: 'privacy' },
  });
  await pressButton('Back');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Fatou Ba');
});

test('an unpublished legal page gets no link', async () => {
  await openAsVisitor('CreateAccount', { 'GET /pages/privacy': PRIVACY_PAGE });

  await waitFor(() =>
    expect(screen.queryByText(/^Terms/)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
});

test('a code received earlier is entered without requesting another', async () => {
  const { server } = await openAsVisitor('ResetPassword');
  await pressButton('I already have a code');
  await expectText('This field is required.');
  await fillFields({ 'E-mail': CREDENTIALS.email });

  await pressButton('I already have a code');

  expect(await screen.findByLabelText('8-digit code')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/reset')).toEqual([]);
});

test('a refusal that names no field shows above the button, and the values stay', async () => {
  await openAsVisitor('SignIn', {
    'POST /auth/login': buildErrorResponse(429, 'rate_limited'),
  });

  await submitSignIn(CREDENTIALS);

  await expectText(/Too many attempts/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(
    CREDENTIALS.password,
  );
});

test('the return key does not submit again while the button is busy', async () => {
  const response = createDeferredResponse();
  const { server } = await openAsVisitor('SignIn', {
    'POST /auth/login': response,
  });
  await submitSignIn(CREDENTIALS);
  await screen.findByRole('button', { name: 'Sign in', busy: true });

  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
  response.resolve(buildSession());

  await expectText('Fatou Ba');
  expect(server.getRequests('POST /auth/login')).toHaveLength(1);
});

test('a form cannot be submitted offline', async () => {
  const { app } = await openAsVisitor('SignIn');

  await app.setAirplaneMode(true);

  await expectText('Offline');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('the code step starts without errors and can send another code', async () => {
  const { server } = await openAsVisitor('ResetPassword', {
    'POST /auth/reset': buildResponse(204),
  });
  await fillFields({ 'E-mail': CREDENTIALS.email });
  await pressButton('Send me a code');

  await pressButton('Send a new code');

  await expectText('A new code is on its way');
  expect(server.getRequests('POST /auth/reset')).toHaveLength(2);
  expect(screen.queryByText('This field is required.')).toBeNull();
});

describe('leaving an edited profile', () => {
  const editAndLeave = async () => {
    const { app } = await renderWithRoutes();
    await pressButton('Profile');
    await fillFields({ City: 'Thiès' });
    await pressButton('Back');
    return app;
  };

  test('keeps the text when the user stays', async () => {
    await editAndLeave();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('City')).toHaveDisplayValue('Thiès');
  });

  test('closes the screen when the user confirms', async () => {
    const app = await editAndLeave();

    await pressButton('Leave');

    await waitFor(() => expect(app.getCurrentRoute().name).toBe('Account'));
  });
});

test('a 401 on a private screen signs out and offers to sign in', async () => {
  await renderWithRoutes({
    'GET /me/payments': buildErrorResponse(401, 'unauthenticated'),
  });

  await pressButton('Payments');

  await expectText('Sign in to continue');
});

test('signing out works offline', async () => {
  const { app } = await renderWithRoutes({}, { isOffline: true });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await expectText('Your place in the foundation');
  await waitFor(async () =>
    expect(await app.adapters.tokenStore.getToken()).toBeNull(),
  );
});
