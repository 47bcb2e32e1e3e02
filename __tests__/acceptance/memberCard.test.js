import { createPublicKey, verify } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { fetchJson, renderAsUser } from '../support/accountSteps';
import { decodeQrCode } from '../support/decodeQrCode';
import { setUpRealServer } from '../support/setUpRealServer';
import { expectText, pressButton } from '../support/steps';

const server = setUpRealServer();

afterEach(() => Date.now.mockRestore?.());

const findQrCode = () => screen.findByRole('img', { name: /QR code/ });
const parseSegment = segment => JSON.parse(Buffer.from(segment, 'base64url'));

const openCard = async member => {
  const app = await renderAsUser(server, member);
  await pressButton('Membership card');
  await findQrCode();
  return app;
};

const reopenCardOffline = async app => {
  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.navigate('MemberCard');
};

test('a card viewed once shows in airplane mode, after a cold start', async () => {
  const member = await server.runFixture('createMember');
  const app = await openCard(member);
  const { text: payload } = decodeQrCode(await findQrCode());

  await reopenCardOffline(app);

  expect(decodeQrCode(await findQrCode()).text).toBe(payload);
  await expectText(member.memberNumber);
  await expectText('Offline');
});

test('the offline card shows the photo from the phone', async () => {
  const member = await server.runFixture('createUserWithPhoto');
  await server.runFixture('createMembershipPayment', { userId: member.id });
  const app = await renderAsUser(server, member);
  const { files } = app.adapters;
  await expectText('Active');
  await waitFor(() => expect(files.blobsByFileName.size).toBe(1));

  await reopenCardOffline(app);

  await findQrCode();
  const [fileName] = files.blobsByFileName.keys();
  await waitFor(() =>
    expect(
      screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri),
    ).toContain(files.getFileUri(fileName)),
  );
});

test('the rendered code verifies with the published public key alone', async () => {
  const member = await server.runFixture('createMember', {
    endDate: '2098-07-10',
  });
  await openCard(member);

  const [header, claims, signature] = decodeQrCode(
    await findQrCode(),
  ).text.split('.');
  const { keys } = await fetchJson(server, '/.well-known/jwks.json');
  const publicKey = createPublicKey({
    format: 'jwk',
    key: keys.find(({ kid }) => kid === parseSegment(header).kid),
  });
  const isSigned = text =>
    verify(
      'sha256',
      Buffer.from(text),
      { key: publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );

  expect(isSigned(`${header}.${claims}`)).toBe(true);
  expect(isSigned(`${header}.${claims}A`)).toBe(false);
  expect(parseSegment(claims)).toEqual({
    memberNumber: member.memberNumber,
    validUntil: '2098-07-10',
  });
});

test('the code is black on white with a margin of four modules', async () => {
  await openCard(await server.runFixture('createMember'));

  const code = decodeQrCode(await findQrCode());

  expect(code).toMatchObject({ color: '#000000', backgroundColor: '#FFFFFF' });
  expect(code.marginModuleCount).toBeGreaterThanOrEqual(4);
});

test('a cached card that passes validUntil while offline shows Expired', async () => {
  const app = await openCard(
    await server.runFixture('createMember', { endDate: '2098-07-10' }),
  );
  await expectText('Active');
  await app.setAirplaneMode(true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2098-07-11T00:00:00Z'));

  await reopenCardOffline(app);

  expect(
    await screen.findByRole('alert', { name: 'Expired' }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Renew' })).toBeDisabled(),
  );
});
