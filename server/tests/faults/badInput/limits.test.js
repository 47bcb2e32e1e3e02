import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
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

/** Declares a body of 1 GB and sends none of it, so a response proves that the server did not wait. */
async function sendHeadersOnly(url, headers) {
  const request = createRequest(url, {
    method: 'POST',
    headers: { ...headers, 'Content-Length': DECLARED_BYTES },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const body = await text(response);
  request.destroy();
  return { status: response.statusCode, body };
}

/** Streams 400 MB without a Content-Length. */
async function sendChunkedBody(url, headers, prefix) {
  const chunks = [
    Buffer.from(prefix),
    ...Array(MAX_PEAK_MEGABYTES).fill(Buffer.alloc(MEGABYTE, ' ')),
  ];
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: Readable.from(chunks),
    duplex: 'half',
  });
  return response.json();
}

it('refuses an oversized JSON or form body before it has arrived', async () => {
  const { instance, headers } = await startMeasuredInstance();

  for (const [path, mediaType] of [
    ['/auth/login', 'application/json'],
    ['/staff/news', 'application/json'],
    ['/web/erasure', 'application/x-www-form-urlencoded'],
  ]) {
    const response = await sendHeadersOnly(instance.url + path, {
      ...headers,
      'Content-Type': mediaType,
    });
    expect(response.status, path).toBe(413);
  }

  await expectBoundedMemory(instance);
});

it('refuses an oversized upload before it has arrived', async () => {
  const { deployment, user, instance, headers } = await startMeasuredInstance();
  const { conversationId } = await createUserMessage(deployment, user.id);

  for (const [path, field] of [
    ['/me/photo', 'photo'],
    ['/staff/images', 'file'],
    [`/staff/conversations/${conversationId}/messages`, 'image'],
    ['/staff/members/import', 'file'],
    ['/staff/report-files', 'file'],
  ]) {
    const { body } = await sendHeadersOnly(instance.url + path, {
      ...headers,
      'Content-Type': 'multipart/form-data; boundary=b',
    });
    expect(JSON.parse(body).fieldErrors, path).toEqual({
      [field]: 'file_too_large',
    });
  }

  await expectBoundedMemory(instance);
});

it('refuses a long body of undeclared length, in bounded memory', async () => {
  const { instance, headers } = await startMeasuredInstance();

  const jsonError = await sendChunkedBody(
    `${instance.url}/auth/login`,
    { 'Content-Type': 'application/json' },
    '{',
  );
  const uploadError = await sendChunkedBody(
    `${instance.url}/staff/report-files`,
    { ...headers, 'Content-Type': 'multipart/form-data; boundary=b' },
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );

  expect(jsonError.code).toBe('payload_too_large');
  expect(uploadError.fieldErrors).toEqual({ file: 'file_too_large' });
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
