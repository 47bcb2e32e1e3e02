import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  buildImage,
  expectFieldErrors,
  getProfile,
  postPhoto,
} from './support.js';

const server = useTestServer();

const JPEG_BYTES = await buildImage().jpeg().toBuffer();
const SVG_BYTES = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
);
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

let user;
let firstPhotoUrl;

beforeEach(async () => {
  user = await createUser(server);
  firstPhotoUrl = (await postPhoto(server, user, JPEG_BYTES)).body.photoUrl;
});

const getFile = url => server.api.get(new URL(url).pathname);
const getPhotoUrl = async () => (await getProfile(server, user)).body.photoUrl;

test('a new photo replaces the previous one and its files', async () => {
  const bytes = await buildImage().png().toBuffer();

  const { body } = await postPhoto(server, user, bytes, 'image/png');

  expect(await getPhotoUrl()).toBe(body.photoUrl);
  await getFile(body.photoUrl).expect(200);
  await getFile(firstPhotoUrl).expect(404);
});

test('a JPEG declared image/jpg is accepted', async () => {
  await postPhoto(server, user, JPEG_BYTES, 'image/jpg').expect(200);
});

test.each([
  ['SVG', SVG_BYTES, 'unsupported_image'],
  ['HEIC', HEIC_BYTES, 'unsupported_image'],
  ['more than 5 MB of', Buffer.alloc(5 * 1024 * 1024 + 1), 'file_too_large'],
])('%s bytes are refused, and the old photo stays', async (_, bytes, code) => {
  expectFieldErrors(await postPhoto(server, user, bytes), { photo: code });

  expect(await getPhotoUrl()).toBe(firstPhotoUrl);
  await getFile(firstPhotoUrl).expect(200);
});

test('a photo is stored upright and without metadata', async () => {
  const bytes = await buildImage()
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { body } = await postPhoto(server, user, bytes);

  const metadata = await sharp((await getFile(body.photoUrl)).body).metadata();
  expect(metadata).toMatchObject({ width: 40, height: 60 });
  expect(metadata.exif).toBeUndefined();
});

test('removing the photo deletes its files', async () => {
  await server.api.delete('/me/photo').set(user.headers).expect(204);

  expect(await getPhotoUrl()).toBeNull();
  await getFile(firstPhotoUrl).expect(404);
});
