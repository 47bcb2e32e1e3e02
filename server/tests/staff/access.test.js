import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/lib/requestValidation.js';
import { createStaffUser, createUser } from '../fixtures/users.js';
import { createTestServer } from '../support/createTestServer.js';

const SIGN_IN_PATHS = ['/staff/auth/login', '/staff/auth/totp-enrolment'];
// Kept apart from openapi.yaml, so that a route that declares too low a role fails.
const EDITOR_PATH_PATTERN =
  /^\/staff\/(auth|dashboard|projects|project-updates|news|reports|report-files|pages|images|donations|conversations|messages|card-checks?|cards)(\/|$)/;

const operations = Object.entries(
  parse(readFileSync(OPENAPI_PATH, 'utf8')).paths,
)
  .filter(
    ([path]) => path.startsWith('/staff') && !SIGN_IN_PATHS.includes(path),
  )
  .flatMap(([path, pathItem]) =>
    Object.keys(pathItem)
      .filter(method => method !== 'parameters')
      .map(method => ({ method: method.toUpperCase(), path })),
  );

let server, user, editor;

// A refused request changes nothing, so all tests share the database's state.
beforeAll(async () => {
  server = await createTestServer();
  user = await createUser(server);
  editor = await createStaffUser(server, { role: 'editor' });
  return () => server.stop();
});

async function requestStatus({ method, path }, headers) {
  const url = server.url + path.replace(/\{\w+\}/g, randomUUID());
  return (await fetch(url, { method, headers })).status;
}

it('finds the staff routes in the contract', () => {
  expect(operations).toContainEqual({
    method: 'POST',
    path: '/staff/projects',
  });
});

describe.each(operations)('$method $path', operation => {
  it('refuses a visitor', async () => {
    expect(await requestStatus(operation)).toBe(401);
  });

  it("refuses a user's token, as a header and as the cookie", async () => {
    const headers = { ...user.headers, Cookie: `yiriwa_staff=${user.token}` };
    expect(await requestStatus(operation, headers)).toBe(401);
  });

  if (!EDITOR_PATH_PATTERN.test(operation.path)) {
    it('refuses an editor', async () => {
      expect(await requestStatus(operation, editor.headers)).toBe(403);
    });
  }
});
