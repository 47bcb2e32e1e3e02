import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  createHeavyHomeContent,
  storePhotographLikeImage,
} from '../fixtures/reading.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('Home is at most 10 kB compressed, however much is published', async () => {
  await createHeavyHomeContent(server, { withImages: false });

  const response = await server.api
    .get('/home')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');

  expect(gzipSync(response.text).length).toBeLessThanOrEqual(10_000);
});

test.each([
  ['landscape', false],
  ['portrait', true],
])(
  'two covers and three thumbnails of a %s photograph fit 150 kB, and are immutable',
  async (_, isPortrait) => {
    const imageId = await storePhotographLikeImage(server, 'cover', {
      isPortrait,
    });
    const fetchByteCount = async size => {
      const response = await server.api
        .get(`/media/images/${imageId}/${size}.webp`)
        .expect('Cache-Control', /immutable/);
      return response.body.length;
    };

    const mediumByteCount = await fetchByteCount('medium');
    const smallByteCount = await fetchByteCount('small');

    // Flat artwork would stay below this bound and prove nothing.
    expect(await fetchByteCount('large')).toBeGreaterThan(200_000);
    expect(2 * mediumByteCount + 3 * smallByteCount).toBeLessThanOrEqual(
      150_000,
    );
  },
);

test.each(['/home', '/projects', '/news', '/reports', '/pages'])(
  '%s costs a 304 while unchanged',
  async path => {
    const { headers } = await server.api.get(path).expect(200);
    await server.api.get(path).set('If-None-Match', headers.etag).expect(304);
  },
);
