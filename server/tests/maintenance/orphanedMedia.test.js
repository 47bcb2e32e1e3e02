import { existsSync } from 'node:fs';
import { expect, it } from 'vitest';
import { getImagePath, storeImage } from '../../src/lib/images.js';
import { getReportPath, storeReportFile } from '../../src/reports/files.js';
import { createMessagingRecords } from '../fixtures/messaging.js';
import { createUserWithPhoto } from '../fixtures/personalData.js';
import { createPublishedReport } from '../fixtures/reading.js';
import { buildUploadImage, buildUploadPdf } from '../fixtures/staff.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function storeOrphanedImage(collection) {
  const imageId = await storeImage(server.config, collection, {
    bytes: await buildUploadImage(),
    field: 'file',
  });
  return getImagePath(server.config, collection, imageId);
}

async function storeOrphanedFiles() {
  const { fileId } = await storeReportFile(
    server.config,
    await buildUploadPdf(),
  );
  return [
    await storeOrphanedImage('images'),
    await storeOrphanedImage('photos'),
    await storeOrphanedImage('attachments'),
    getReportPath(server.config, fileId),
  ];
}

async function listFilesAfterPurge(filePaths, { days }) {
  server.clock.advance({ days });
  await server.runScheduledJob('purgeOrphanedMedia');
  return filePaths.filter(existsSync);
}

it('deletes files that no row has referenced for a week', async () => {
  const filePaths = await storeOrphanedFiles();

  expect(await listFilesAfterPurge(filePaths, { days: 8 })).toEqual([]);
});

it('keeps recent uploads', async () => {
  const filePaths = await storeOrphanedFiles();

  expect(await listFilesAfterPurge(filePaths, { days: 6 })).toEqual(filePaths);
});

it('keeps referenced files', async () => {
  const user = await createUserWithPhoto(server);
  const { attachmentId } = await createMessagingRecords(server, user.id);
  const { fileId } = await createPublishedReport(server);
  const filePaths = [
    getImagePath(server.config, 'photos', user.photoId),
    getImagePath(server.config, 'attachments', attachmentId),
    getReportPath(server.config, fileId),
  ];

  expect(await listFilesAfterPurge(filePaths, { days: 8 })).toEqual(filePaths);
});
