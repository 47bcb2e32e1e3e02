import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createStaffUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ settings: { STAFF_TOTP_REQUIRED: 'false' } });

const TEXT = { title: 'Wells', body: '<p>Three wells</p>', published: true };

async function signInEditor() {
  const { email, password } = await createStaffUser(server, { role: 'editor' });
  const client = supertest.agent(server.url);
  await client.post('/staff/auth/login').send({ email, password }).expect(200);
  return client;
}

it.each([
  [
    'projects',
    {
      ...TEXT,
      summary: 'Wells',
      domain: 'water',
      status: 'ongoing',
      goalMinor: 100_000,
      raisedMinor: 0,
      currency: 'EUR',
      locationText: 'Podor',
      coverUrl: null,
      startDate: '2026-03-01',
      featured: true,
    },
  ],
  ['news', { ...TEXT, imageUrl: null, publishedAt: '2026-03-01T10:00:00Z' }],
  ['pages', { ...TEXT, slug: 'wells' }],
])(
  'publishes %s with the sign-in cookie and the fields that the app reads',
  async (path, fields) => {
    const client = await signInEditor();
    await client.post(`/staff/${path}`).send(fields).expect(201);
    expect((await server.api.get(`/${path}`)).body.items).toMatchObject([
      { title: 'Wells' },
    ]);
  },
);

it.each([
  ['get', '/staff/users/'],
  ['get', '/STAFF/users'],
  ['get', '/staff/Users'],
  ['head', '/staff/users'],
])('refuses an editor %s %s', async (method, path) => {
  const client = await signInEditor();
  expect((await client[method](path)).status).toBeOneOf([401, 403, 404, 405]);
});
