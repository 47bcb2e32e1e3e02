import supertest from 'supertest';
import { beforeEach } from 'vitest';
import { createStaffUser } from '../fixtures/users.js';

/** Before each test, creates `staff.user` and `staff.api`, a supertest client with that user's session. */
export function useStaffApi(server, overrides) {
  const staff = {};
  beforeEach(async () => {
    staff.user = await createStaffUser(server, overrides);
    staff.api = supertest.agent(server.url).set(staff.user.headers);
  });
  return staff;
}
