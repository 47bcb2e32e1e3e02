import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { buildUploadImage } from '../fixtures/staff.js';
import { useStaffApi } from '../staff/useStaffApi.js';
import { useTestServer } from '../support/useTestServer.js';

const TEXT = { title: 'Wells', body: '<p>Three wells</p>' };
const PROJECT = {
  ...TEXT,
  summary: 'Wells',
  domain: 'water',
  goalMinor: 1000,
  currency: 'EUR',
  locationText: 'Podor',
};

const server = useTestServer();
const editor = useStaffApi(server, { role: 'editor' });

async function uploadImage() {
  const response = await editor.api
    .post('/staff/images')
    .attach('file', await buildUploadImage(), 'image.png')
    .expect(201);
  return response.body.imageUrl;
}

const createDraft = (path, fields) =>
  editor.api.post(`/staff/${path}`).send(fields).expect(201);

async function fetchStatusAfterPurge(imageUrl, { days }) {
  server.clock.advance({ days });
  await server.runScheduledJob('purgeOrphanedMedia');
  return (await fetch(imageUrl, { method: 'HEAD' })).status;
}

it.each([
  ['projects', PROJECT],
  ['news', TEXT],
  ['pages', TEXT],
])('keeps every image in the text of %s', async (path, fields) => {
  const [firstUrl, secondUrl] = [await uploadImage(), await uploadImage()];
  await createDraft(path, {
    ...fields,
    body: `<img src="${firstUrl}"><img src="${secondUrl}">`,
  });
  expect(await fetchStatusAfterPurge(secondUrl, { days: 8 })).toBe(200);
});

it.each([
  ['projects', 'coverUrl', PROJECT],
  ['news', 'imageUrl', TEXT],
])('keeps the image that %s have as %s', async (path, field, fields) => {
  const imageUrl = await uploadImage();
  await createDraft(path, { ...fields, [field]: imageUrl });
  expect(await fetchStatusAfterPurge(imageUrl, { days: 8 })).toBe(200);
});

it("keeps a project update's images", async () => {
  const imageUrl = await uploadImage();
  const { id: projectId } = await createProject(server);
  await createDraft('project-updates', {
    ...TEXT,
    projectId,
    imageUrls: [imageUrl],
  });
  expect(await fetchStatusAfterPurge(imageUrl, { days: 8 })).toBe(200);
});

it('deletes an image a week after its last use, whatever its age', async () => {
  const imageUrl = await uploadImage();
  await createDraft('news', { ...TEXT, imageUrl });
  await fetchStatusAfterPurge(imageUrl, { days: 30 });
  await server.database('news_items').delete();

  expect(await fetchStatusAfterPurge(imageUrl, { days: 6 })).toBe(200);
  expect(await fetchStatusAfterPurge(imageUrl, { days: 2 })).toBe(404);
});
