import { expect, test } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { createUserWithPhoto } from '../fixtures/personalData.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('no public response identifies an anonymous donor who has a photo', async () => {
  const user = await createUserWithPhoto(server);
  const project = await createProject(server, { featured: true });
  const payment = await createDonation(server, {
    userId: user.id,
    projectId: project.id,
    anonymous: true,
    publicMessage: 'Courage',
  });

  const responses = await Promise.all(
    [
      '/home',
      '/projects',
      `/projects/${project.id}`,
      '/donations/wall',
      `/donations/wall?projectId=${project.id}`,
    ].map(path => server.api.get(path).expect(200)),
  );

  const publicText = responses.map(response => response.text).join();
  const traces = [user.fullName, user.email, user.id, user.photoId, payment.id];
  expect(publicText).toContain('Courage');
  expect(traces.filter(trace => publicText.includes(trace))).toEqual([]);
});
