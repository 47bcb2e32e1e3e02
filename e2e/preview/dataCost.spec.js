import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 390, height: 844 } });

test('Home loads with one API request and at most 150 kB of photographs', async ({
  server,
  page,
  openApp,
}) => {
  await server.runFixture('createHeavyHomeContent', { withImages: true });
  const requests = [];
  page.on('request', request => {
    if (request.url().startsWith(server.url) && request.method() === 'GET') {
      requests.push(request);
    }
  });
  const isArticleRequest = request => request.url().includes('/news/');

  // The articles are prefetched only after the first screen has rendered.
  await Promise.all([page.waitForRequest(isArticleRequest), openApp()]);

  const firstRequests = requests.filter(request => !isArticleRequest(request));
  const imageRequests = firstRequests.filter(
    request => request.resourceType() === 'image',
  );
  const apiRequests = firstRequests.filter(
    request => !imageRequests.includes(request),
  );
  const imageSizes = await Promise.all(
    imageRequests.map(request => request.sizes()),
  );
  const imageByteCount = imageSizes.reduce(
    (sum, { responseBodySize }) => sum + responseBodySize,
    0,
  );

  expect(apiRequests.map(request => request.url())).toEqual([
    `${server.url}/home`,
  ]);
  expect(imageByteCount).toBeGreaterThan(50_000);
  expect(imageByteCount).toBeLessThanOrEqual(150_000);
});
