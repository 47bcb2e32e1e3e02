import { act, waitFor } from '@testing-library/react-native';

import { renderWithRoutes } from '../../support/accountSteps';
import { buildSession } from '../../support/createTestDevice';
import {
  buildResponse,
  createDeferredResponse,
} from '../../support/startStubServer';
import { expectText, fillFields, pressButton } from '../../support/steps';

const PASSWORD = 'a long passphrase';
const CODE = '12345678';
const NO_CONTENT = buildResponse(204);

/** Returns the app, and a function that signs out as the socket would before it answers `route`. */
const renderWithDeferredRoute = async route => {
  const deferredResponse = createDeferredResponse();
  const { app, server } = await renderWithRoutes({
    'POST /auth/reset': NO_CONTENT,
    'POST /erasure-requests': NO_CONTENT,
    [route]: deferredResponse,
  });
  const respondAfterSignOut = async response => {
    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
    await act(() => app.runtime.sessionStore.getState().endSession());
    deferredResponse.resolve(response);
  };
  return { app, respondAfterSignOut };
};

test('a deletion is confirmed when its response arrives after the sign-out', async () => {
  const { respondAfterSignOut } = await renderWithDeferredRoute('DELETE /me');
  await pressButton('Delete account');
  await fillFields({ Password: PASSWORD, 'Type DELETE to confirm': 'DELETE' });
  await pressButton('Delete my account');

  await respondAfterSignOut(NO_CONTENT);

  await expectText('Your account has been deleted');
});

test('an erasure is confirmed when its response arrives after the sign-out', async () => {
  const { respondAfterSignOut } = await renderWithDeferredRoute(
    'POST /erasure-requests/confirm',
  );
  await pressButton('Privacy and my data');
  await pressButton('Send me a code');
  await fillFields({ '8-digit code': CODE });
  await pressButton('Erase my data for good');

  await respondAfterSignOut(NO_CONTENT);

  await expectText('Your data is erased');
});

test('a reset signs in when its response arrives after the sign-out', async () => {
  const session = { ...buildSession(), token: 'token-after-reset' };
  const { app, respondAfterSignOut } = await renderWithDeferredRoute(
    'POST /auth/reset/confirm',
  );
  await app.navigate('ResetPassword', { email: session.user.email });
  await pressButton('Send me a code');
  await fillFields({ '8-digit code': CODE, 'New password': PASSWORD });
  await pressButton('Save new password');

  await respondAfterSignOut(session);

  await expectText('Password changed');
  expect(await app.adapters.tokenStore.getToken()).toBe(session.token);
});
