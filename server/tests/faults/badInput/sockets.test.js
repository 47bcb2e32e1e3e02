import { expect, it } from 'vitest';
import { STAFF_COOKIE_NAME } from '../../../src/staff/sessions.js';
import {
  createStaffReply,
  createUserMessage,
} from '../../fixtures/messaging.js';
import { createStaffUser, createUser } from '../../fixtures/users.js';
import {
  connectSocket,
  connectUser,
  waitForEvent,
} from '../../messages/socketClient.js';
import {
  createDeployment,
  expectCleanExit,
  startInstance,
} from '../support/deployment.js';
import { listBadValues } from './badValues.js';

const SCHEMAS_BY_EVENT = {
  'message:send': {
    body: { type: 'string', maxLength: 4000 },
    clientMessageId: { type: 'string', maxLength: 100 },
  },
  'message:read': {
    sequence: { type: 'integer', minimum: 1, maximum: 2 ** 31 - 1 },
  },
};
const HANDSHAKE_SCHEMAS = {
  token: { type: 'string', maxLength: 512 },
  pushToken: { type: 'string', maxLength: 4096 },
};
const WRONG_PAYLOADS = [
  null,
  7,
  'text',
  [],
  Buffer.from('bytes'),
  { body: Buffer.from('bytes') },
];
const REFUSAL_CODES = ['validation_failed', 'unauthenticated'];

const listBadPayloads = (schemas, validPayload) =>
  Object.entries(schemas).flatMap(([name, schema]) =>
    listBadValues({ name, schema }, 'socket').map(value => ({
      ...validPayload,
      [name]: value,
    })),
  );

async function startInstanceWithUser() {
  const deployment = await createDeployment();
  const user = await createUser(deployment);
  await createUserMessage(deployment, user.id);
  await createStaffReply(deployment, user.id);
  return {
    deployment,
    user,
    instance: await startInstance(deployment.settings),
  };
}

it('accepts or refuses every bad event payload, and stays connected', async () => {
  const { deployment, user, instance } = await startInstanceWithUser();
  const socket = await connectUser(instance, user);

  for (const [eventName, schemas] of Object.entries(SCHEMAS_BY_EVENT)) {
    for (const payload of [
      ...WRONG_PAYLOADS,
      ...listBadPayloads(schemas, { body: 'Hello' }),
    ]) {
      await deployment.database('rate_limits').delete();
      socket.emit(eventName, payload, 'not an acknowledgement');
      const { error } = await socket.emitWithAck(eventName, payload);
      expect([undefined, 'validation_failed']).toContain(error?.code);
    }
  }

  expect(socket.connected).toBe(true);
  await expectCleanExit(instance);
});

it('accepts or refuses every bad handshake', async () => {
  const { user, instance } = await startInstanceWithUser();
  const attempts = [
    ...listBadPayloads(HANDSHAKE_SCHEMAS, { token: user.token }).map(auth => [
      instance.url,
      { auth },
    ]),
    ...['', '%', 'j:{}', 'j:[1]'].map(token => [
      `${instance.url}/staff`,
      { extraHeaders: { Cookie: `${STAFF_COOKIE_NAME}=${token}` } },
    ]),
  ];

  for (const [url, options] of attempts) {
    const refusalCode = await connectSocket(url, options).then(
      () => null,
      error => error.data?.code,
    );
    expect([null, ...REFUSAL_CODES]).toContain(refusalCode);
  }

  await expectCleanExit(instance);
});

it('ignores unknown events and closes a socket that sends a malformed or oversized packet', async () => {
  const { deployment, user, instance } = await startInstanceWithUser();
  const { headers } = await createStaffUser(deployment);
  const connectors = [
    () => connectUser(instance, user),
    () => connectSocket(`${instance.url}/staff`, { extraHeaders: headers }),
  ];

  for (const connect of connectors) {
    for (const packet of [
      '2[',
      '2[{"toString":1}]',
      '9',
      `2["message:send","${'a'.repeat(200_000)}"]`,
    ]) {
      const socket = await connect();
      socket.emit('error', {}).emit('__proto__', {});
      socket.io.engine.write(packet);
      expect(await waitForEvent(socket, 'disconnect')).toMatch(/^transport/);
    }
  }

  await expectCleanExit(instance);
});
