import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

it('treats an empty query parameter as absent', async () => {
  const project = await createProject(server);

  const response = await server.api
    .get('/projects?domain=&status=&cursor=')
    .expect(200);

  expect(response.body.items).toMatchObject([{ id: project.id }]);
});

it('answers HEAD with the headers of GET', async () => {
  const { headers } = await server.api.get('/projects');

  await server.api.head('/projects').expect(200).expect('ETag', headers.etag);
});
