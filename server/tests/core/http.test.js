import { beforeEach, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/lib/logger.js';
import { createProject } from '../fixtures/content.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const logLines = [];
const server = useTestServer({
  adapters: {
    logger: createLogger('info', { write: line => logLines.push(line) }),
  },
});

describe('health', () => {
  it.each(['/health/live', '/health/ready'])('answers %s', async path => {
    await server.api.get(path).expect(200, { status: 'ok' });
  });
});

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    const { body } = await server.api.get('/unknown').expect(404);

    expect(body.code).toBe('not_found');
  });

  it('answers a malformed id with not_found', async () => {
    const { body } = await server.api.get('/projects/1').expect(404);

    expect(body.code).toBe('not_found');
  });

  it('answers malformed JSON with bad_request', async () => {
    const { body } = await server.api
      .post('/auth/login')
      .type('json')
      .send('{"email')
      .expect(400);

    expect(body.code).toBe('bad_request');
  });

  it('refuses a JSON body above 100 kB', async () => {
    const { body } = await server.api
      .post('/auth/login')
      .send({ email: 'a'.repeat(103_000) })
      .expect(413);

    expect(body.code).toBe('payload_too_large');
  });

  it('lists every invalid field', async () => {
    const { body } = await server.api
      .get('/projects?limit=101&domain=space')
      .expect(422);

    expect(body.fieldErrors).toEqual({ limit: 'too_large', domain: 'invalid' });
  });

  it.each(['not-base64', btoa('[1]'), btoa('["yesterday","x"]')])(
    'refuses the cursor %s',
    async cursor => {
      await server.api.get('/projects').query({ cursor }).expect(422);
    },
  );

  it('answers an unknown web page in the requested language', async () => {
    const { text } = await server.api
      .get('/web/unknown')
      .set('Accept-Language', 'fr-SN')
      .expect(404);

    expect(text).toContain('Page introuvable');
  });
});

describe('transfer size', () => {
  it('answers an unchanged list with 304', async () => {
    await createProject(server);
    const { headers } = await server.api.get('/projects');

    await server.api
      .get('/projects')
      .set('If-None-Match', headers.etag)
      .expect(304);
  });

  it('compresses a long list', async () => {
    await Promise.all(Array.from({ length: 10 }, () => createProject(server)));

    await server.api
      .get('/projects')
      .set('Accept-Encoding', 'gzip')
      .expect('Content-Encoding', 'gzip');
  });
});

describe('request log', () => {
  beforeEach(() => {
    logLines.length = 0;
  });

  it('holds the path and status, without the token, query or client address', async () => {
    const user = await createUser(server);

    await server.api.get('/me/payments?kind=membership').set(user.headers);

    await expect
      .poll(() => logLines.join(''))
      .toContain('"path":"/me/payments"');
    expect(logLines.join('')).not.toMatch(
      new RegExp(`${user.token}|kind=|127\\.0\\.0\\.1`),
    );
  });
});
