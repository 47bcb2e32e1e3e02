import { screen, waitFor } from '@testing-library/react-native';

import { configKeys } from '../../../src/hooks/useConfig';
import { renderWithRoutes } from '../../support/accountSteps';
import { setAppState } from '../../support/appState';
import { buildErrorResponse } from '../../support/startStubServer';
import { expectText, fillFields, pressButton } from '../../support/steps';

const openProfile = async routes => {
  const { app, server } = await renderWithRoutes(routes);
  await pressButton('Profile');
  // The photo size limit comes from /config.
  await waitFor(() =>
    expect(app.runtime.queryClient.getQueryData(configKeys.all)).toBeDefined(),
  );
  return { ...app.adapters, server };
};

const takePhoto = async () => {
  await pressButton('Change photo');
  await pressButton('Take a photo');
};

test('only the chosen source is asked for, and refusing it is explained', async () => {
  const { permissions } = await openProfile();
  permissions.setPromptResult('camera', 'denied');

  await takePhoto();

  await expectText('Camera access is off');
  expect(permissions.promptedNames).toEqual(['camera']);
});

test('a permission granted in settings applies on return', async () => {
  const { permissions } = await openProfile();
  permissions.setStatus('gallery', 'denied');
  await pressButton('Change photo');
  await pressButton('Open settings');

  await setAppState('background');
  permissions.setStatus('gallery', 'granted');
  await setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Choose from gallery' }),
  ).toBeOnTheScreen();
});

test.each([
  ['permission_denied', 'Camera access is off'],
  ['camera_unavailable', /camera is not available/],
  ['picker_failed', /could not be opened/],
])('the picker error %s is explained', async (errorCode, message) => {
  const { imagePicker } = await openProfile();
  imagePicker.setNextError(errorCode);

  await takePhoto();

  await expectText(message);
});

test('a photo above the limit is refused before the upload', async () => {
  const { imagePicker, server } = await openProfile();
  imagePicker.setNextPhoto(new Blob([new Uint8Array(5_000_001)]));

  await takePhoto();

  await expectText(/file is too large/);
  expect(server.getRequests('POST /me/photo')).toEqual([]);
});

test('a failed upload is retried without picking again, and typed text stays', async () => {
  const { imagePicker, server } = await openProfile({
    'POST /me/photo': buildErrorResponse(500, 'internal_error'),
  });
  await fillFields({ City: 'Thiès' });
  imagePicker.setNextPhoto(new Blob(['photo']));
  await takePhoto();
  await expectText('Your photo was not changed');

  server.setRoutes({
    'POST /me/photo': { photoUrl: `${server.url}/media/photo-1/large.webp` },
  });
  await pressButton('Try again');

  await expectText('Photo saved');
  expect(imagePicker.requestedSources).toEqual(['camera']);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Thiès');
});
