import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { MEGABYTE } from '../../../src/lib/uploads.js';
import { createUserMessage } from '../../fixtures/messaging.js';
import { createStaffUser, createUser } from '../../fixtures/users.js';
import {
  createDeployment,
  expectCleanExit,
  startInstance,
} from '../support/deployment.js';

const MAX_PEAK_MEGABYTES = 400;
const DECLARED_BYTES = 1024 * MEGABYTE;
const MEMORY_REPORTER_URL = new URL(
  '../support/reportPeakMemory.js',
  import.meta.url,
);

async function startMeasuredInstance() {
  const deployment = await createDeployment();
  const user = await createUser(deployment);
  const staffUser = await createStaffUser(deployment);
  const instance = await startInstance(deployment.settings, {
    nodeArguments: ['--import', MEMORY_REPORTER_URL.href],
  });
  return {
    deployment,
    user,
    instance,
    headers: { ...user.headers, ...staffUser.headers },
  };
}

async function expectBoundedMemory(instance) {
  await expectCleanExit(instance);
  const report = instance.logLines.find(line => line.includes('peakMegabytes'));
  expect(JSON.parse(report).peakMegabytes).toBeLessThan(MAX_PEAK_MEGABYTES);
}

/** Declares a body of 1 GB and sends only `chunks`, so a response proves that the server did not wait for the rest. */
async function sendUnfinishedBody(url, headers, chunks) {
  const request = createRequest(url, {
    method: 'POST',
    agent: false,
    headers: {
      Connection: 'keep-alive',
      ...headers,
      'Content-Length': DECLARED_BYTES,
    },
  });
  chunks.forEach(chunk => request.write(chunk));
  const [response] = await once(request, 'response');
  const body = await text(response);
  request.destroy();
  return { status: response.statusCode, body };
}

it('refuses an oversized JSON or form body before it has arrived', async () => {
  const { instance, headers } = await startMeasuredInstance();

  for (const [path, mediaType] of [
    ['/auth/login', 'application/json'],
    ['/staff/news', 'application/json'],
    ['/web/erasure', 'application/x-www-form-urlencoded'],
  ]) {
    const response = await sendUnfinishedBody(
      instance.url + path,
      { ...headers, 'Content-Type': mediaType },
      [Buffer.alloc(2 * MEGABYTE, ' ')],
    );
    expect(response.status, path).toBe(413);
  }

  await expectBoundedMemory(instance);
});

it('refuses an oversized upload before it has arrived', async () => {
  const { deployment, user, instance, headers } = await startMeasuredInstance();
  const { conversationId } = await createUserMessage(deployment, user.id);

  for (const [path, field, maxMegabytes] of [
    ['/me/photo', 'photo', 5],
    ['/staff/images', 'file', 20],
    [`/staff/conversations/${conversationId}/messages`, 'image', 20],
    ['/staff/members/import', 'file', 30],
    ['/staff/report-files', 'file', 50],
  ]) {
    const { body } = await sendUnfinishedBody(
      instance.url + path,
      { ...headers, 'Content-Type': 'multipart/form-data; boundary=b' },
      [
        `--b\r\nContent-Disposition: form-data; name="${field}"; filename="a"\r\n\r\n`,
        Buffer.alloc((maxMegabytes + 1) * MEGABYTE),
      ],
    );
    expect(JSON.parse(body).fieldErrors, path).toEqual({
      [field]: 'file_too_large',
    });
  }

  await expectBoundedMemory(instance);
});

it('refuses small inputs that expand past a limit, in bounded memory', async () => {
  const { instance, headers } = await startMeasuredInstance();
  const post = path => instance.api.post(path).set(headers);
  const gzipMember = gzipSync(Buffer.alloc(10 * MEGABYTE, ' '));
  const largeImage = await sharp({
    create: { width: 10_001, height: 10_000, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
  const longTable = Buffer.from(
    `Full name,Email,End date\n${'Awa Sy,,2030-01-31\n'.repeat(100_001)}`,
  );

  const gzipResponse = await fetch(`${instance.url}/staff/news`, {
    method: 'POST',
    headers: {
      ...headers,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    },
    body: Buffer.concat(Array(90).fill(gzipMember)),
  });
  const imageResponse = await post('/me/photo').attach(
    'photo',
    largeImage,
    'photo.png',
  );
  const importResponse = await post('/staff/members/import').attach(
    'file',
    longTable,
    'members.csv',
  );

  expect(gzipResponse.status).toBe(413);
  expect(imageResponse.body.fieldErrors).toEqual({ photo: 'image_too_large' });
  expect(importResponse.body.fieldErrors).toEqual({ file: 'too_many_rows' });
  await expectBoundedMemory(instance);
});
