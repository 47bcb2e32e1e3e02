import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { fetchJson, renderAsUser } from '../support/accountSteps';
import { setUpRealServer } from '../support/setUpRealServer';
import {
  expectText,
  fillFields,
  pressButton,
  pressControl,
} from '../support/steps';

const server = setUpRealServer();

const openProfile = async (fixtureName = 'createUser') => {
  const user = await server.runFixture(fixtureName);
  const { adapters } = await renderAsUser(server, user);
  await pressButton('Profile');
  return {
    adapters,
    headers: user.headers,
    fetchProfile: () => fetchJson(server, '/me', user.headers),
  };
};

const choosePhoto = async (adapters, bytes, type) => {
  adapters.imagePicker.setNextPhoto(new Blob([bytes], { type }));
  await pressButton('Change photo');
  await pressButton('Choose from gallery');
};

test('a denied gallery permission is explained, with a link to settings', async () => {
  const { adapters } = await openProfile();
  adapters.permissions.setStatus('gallery', 'denied');

  await pressButton('Change photo');

  await expectText('Photo access is off');
  await pressButton('Open settings');
  expect(adapters.permissions.openSettingsCount).toBe(1);
  expect(adapters.imagePicker.requestedSources).toEqual([]);
});

test('the profile saves a name, a country found by search and a local phone number', async () => {
  const { fetchProfile } = await openProfile();
  await fillFields({
    'Full name': 'Ɗemba Kɔnɛ',
    Phone: '77 123 45 67',
    City: 'Thiès',
  });
  await pressButton(/^Country/);
  await fillFields({ 'Search for a country': 'séné' });
  await pressButton('Senegal');

  await pressButton('Save');

  await expectText('Profile saved');
  expect(await fetchProfile()).toMatchObject({
    fullName: 'Ɗemba Kɔnɛ',
    phone: '+221771234567',
    country: 'SN',
    city: 'Thiès',
  });
  await pressButton('Back');
  await expectText('Ɗemba Kɔnɛ');
});

test('saving one field keeps what another device changed meanwhile', async () => {
  const { headers, fetchProfile } = await openProfile();
  await fetch(`${server.url}/me`, {
    method: 'PATCH',
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone: '+221771234567' }),
  });
  await fillFields({ City: 'Thiès' });

  await pressButton('Save');

  await expectText('Profile saved');
  expect(await fetchProfile()).toMatchObject({
    phone: '+221771234567',
    city: 'Thiès',
  });
});

test('a phone number that the server refuses keeps its text, with the error', async () => {
  await openProfile();
  await fillFields({ Phone: '12' });

  await pressButton('Save');

  await expectText(/number with its country code/);
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12');
});

test('a new photo replaces the old one, on the server and on the phone', async () => {
  const { adapters, fetchProfile } = await openProfile('createUserWithPhoto');
  const { photoUrl: oldUrl } = await fetchProfile();

  await choosePhoto(
    adapters,
    readFileSync(`${__dirname}/../../src/assets/logo.png`),
    'image/png',
  );

  await expectText('Photo saved');
  const { photoUrl } = await fetchProfile();
  expect(photoUrl).not.toBe(oldUrl);
  await waitFor(() =>
    expect([...adapters.files.blobsByFileName.keys()]).toEqual([
      expect.stringContaining(photoUrl.split('/').at(-2)),
    ]),
  );
});

test('SVG bytes declared as a JPEG are refused, and the old photo stays', async () => {
  const { adapters, fetchProfile } = await openProfile('createUserWithPhoto');
  const { photoUrl } = await fetchProfile();

  await choosePhoto(
    adapters,
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    'image/jpeg',
  );

  await expectText('Choose a JPEG or PNG picture.');
  expect(await fetchProfile()).toMatchObject({ photoUrl });
});

test('a removed photo leaves the server and the phone', async () => {
  const { adapters, fetchProfile } = await openProfile('createUserWithPhoto');
  await waitFor(() => expect(adapters.files.blobsByFileName.size).toBe(1));

  await pressButton('Change photo');
  await pressButton('Remove photo');

  await waitFor(() => expect(adapters.files.blobsByFileName.size).toBe(0));
  expect(await fetchProfile()).toMatchObject({ photoUrl: null });
});

test('the chosen language applies at once and is stored for mail', async () => {
  const { fetchProfile } = await openProfile();
  await pressButton('Language');

  await pressControl('Français', 'radio');

  await expectText('Langue du téléphone');
  await waitFor(async () =>
    expect(await fetchProfile()).toMatchObject({ language: 'fr' }),
  );
});

test('the yearly total counts succeeded donations, per currency', async () => {
  const user = await server.runFixture('createUser');
  for (const donation of [
    { amountMinor: 13_500 },
    { amountMinor: 5000, currency: 'XOF' },
    { status: 'pending' },
  ]) {
    await server.runFixture('createDonation', { userId: user.id, ...donation });
  }

  await renderAsUser(server, user);

  await expectText('€135');
  await expectText(/^5,000\sF\sCFA$/);
});

test.each([
  ['Payments', /^Donation, General fund/],
  ['My donations', /^General fund/],
])('a row of %s opens its receipt', async (title, rowName) => {
  const user = await server.runFixture('createUser');
  const payment = await server.runFixture('createDonation', {
    userId: user.id,
  });
  await renderAsUser(server, user);
  await pressButton(title);

  await pressButton(rowName);

  await expectText(payment.receiptNumber);
});
