import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/lib/requestValidation.js';
import { dumpDatabase, listPersonalTables } from '../erasure/inspection.js';
import { createMember } from '../fixtures/memberships.js';
import { createUserWithAllRecords } from '../fixtures/personalData.js';
import {
  createStaffUser,
  createUser,
  TEST_PASSWORD,
} from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const OPERATIONS = Object.entries(
  parse(readFileSync(OPENAPI_PATH, 'utf8')).paths,
).flatMap(([path, pathItem]) =>
  Object.entries(pathItem)
    .filter(([, operation]) => operation.operationId)
    .map(([method, { operationId, security }]) => ({
      method,
      path,
      operationId,
      isPublic: security.length === 0,
      isForUsers: security.some(scheme => scheme.userSession),
      admitsGuests: security.length > 1,
      hasId: path.includes('{'),
    })),
);
const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);
const USER_OPERATIONS = OPERATIONS.filter(({ isForUsers }) => isForUsers);

// Maps a path's first segment to the field of the owner that holds its {id}.
const ID_FIELD_BY_RESOURCE = { payments: 'paymentId', messages: 'messageId' };

const BODY_BY_OPERATION = {
  changePassword: {
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
  },
  deleteCurrentUser: { password: TEST_PASSWORD },
  updateCurrentUser: { city: 'Kayes' },
  updateNotificationPrefs: { news: true },
};

function sendRequest(
  { method, path, operationId },
  headers,
  id = randomUUID(),
) {
  const request = server.api[method](path.replace(/\{\w+\}/g, id)).set(headers);
  return method === 'get'
    ? request
    : request.send(BODY_BY_OPERATION[operationId] ?? {});
}

async function dumpPersonalRows() {
  const rowsByTable = await dumpDatabase(server.database);
  const tableNames = await listPersonalTables(server.database);
  return tableNames.flatMap(tableName => rowsByTable[tableName]);
}

test('every /me and /staff operation but staff sign-in declares a session', () => {
  const exposedOperations = OPERATIONS.filter(
    ({ path, isPublic, admitsGuests }) =>
      /^\/(me\b|staff\/(?!auth\/))/.test(path) && (isPublic || admitsGuests),
  );

  expect(exposedOperations).toEqual([]);
});

test.each(
  PRIVATE_OPERATIONS.filter(
    ({ admitsGuests, hasId }) => !admitsGuests || hasId,
  ),
)('$method $path refuses a missing session', async operation => {
  await sendRequest(operation, {}).expect(401);
});

test.each(PRIVATE_OPERATIONS)(
  '$method $path refuses a token of the other kind',
  async operation => {
    const user = await createUser(server);
    const staffUser = await createStaffUser(server);
    const headers = operation.isForUsers
      ? { Authorization: `Bearer ${staffUser.token}`, ...staffUser.headers }
      : { Cookie: `yiriwa_staff=${user.token}`, ...user.headers };

    await sendRequest(operation, headers).expect(401);
  },
);

describe('with another user’s session', () => {
  let owner;

  beforeEach(async () => {
    owner = await createUserWithAllRecords(server);
  });

  test.each(USER_OPERATIONS.filter(({ hasId }) => hasId))(
    '$method $path does not find a record that its owner finds',
    async operation => {
      const id = owner[ID_FIELD_BY_RESOURCE[operation.path.split('/')[1]]];
      const otherUser = await createUser(server);
      expect(id, 'ID_FIELD_BY_RESOURCE lacks this path').toBeDefined();

      await sendRequest(operation, otherUser.headers, id).expect(404);

      const ownerResponse = await sendRequest(operation, owner.headers, id);
      expect([401, 403, 404]).not.toContain(ownerResponse.status);
    },
  );

  test.each(USER_OPERATIONS.filter(({ hasId }) => !hasId))(
    '$method $path neither shows nor changes the owner’s records',
    async operation => {
      const ownerRows = await dumpPersonalRows();
      const otherUser = await createMember(server);

      const { status, text } = await sendRequest(operation, otherUser.headers);

      const traces = [...owner.personalValues, owner.id, owner.paymentId];
      expect(status).toBeLessThan(operation.method === 'get' ? 300 : 500);
      expect(traces.filter(trace => text.includes(trace))).toEqual([]);
      expect(await dumpPersonalRows()).toEqual(
        expect.arrayContaining(ownerRows),
      );
    },
  );
});
