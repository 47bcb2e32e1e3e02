import { inspect } from 'node:util';
import { expect, it } from 'vitest';
import { startCheckout } from '../../payments/paymentClient.js';
import {
  createDeployment,
  expectCleanExit,
  startInstance,
} from '../support/deployment.js';
import { mapConcurrently } from '../support/concurrency.js';
import { listBadFiles, listBadValues, MALFORMED_BODIES } from './badValues.js';
import { listOperations, WEB_OPERATIONS } from './contract.js';
import { sendRequest } from './sendRequest.js';
import {
  buildValidValue,
  createOperationValues,
  createSharedValues,
} from './validValues.js';

const CONCURRENCY = 3;
// These statuses mean that the request stopped before the handler's own rules.
const UNREACHED_STATUSES = [401, 403, 404, 405, 415, 429];
// Optional in the contract, but required by one kind of request.
const CONDITIONAL_FIELD_NAMES = [
  'amountMinor',
  'anonymous',
  'payerName',
  'guestName',
  'guestEmail',
  'email',
  'file',
  'photo',
  'image',
  'body',
  'q',
];

const getOperationName = ({ method, path }) => `${method} ${path}`;

/** Lists one valid request, then each way to spoil one field of it, or its whole body. */
function listCases(operation, getValidValue) {
  const fieldCases = operation.fields.flatMap(field =>
    (field.schema.format === 'binary'
      ? listBadFiles(getValidValue(field))
      : listBadValues(field, getOperationName(operation))
    ).map(value => ({ field, value })),
  );
  const bodyCases =
    operation.method === 'GET'
      ? []
      : MALFORMED_BODIES.map(rawBody => ({ rawBody }));
  return [{}, ...fieldCases, ...bodyCases];
}

/** Returns the `{ status, text, description }` of every case of `operation`. */
async function sendCases({ deployment, instance, sharedValues }, operation) {
  const createValues = () =>
    createOperationValues(deployment, sharedValues, operation.path);
  let values = await createValues();
  const getValidValue = field => buildValidValue(deployment, field, values);
  const baseFields = operation.fields.filter(
    ({ required, name }) => required || CONDITIONAL_FIELD_NAMES.includes(name),
  );

  async function sendCase({ field, value, rawBody }) {
    const valueByField = new Map(
      baseFields.map(baseField => [baseField, getValidValue(baseField)]),
    );
    if (field) {
      valueByField.set(field, value);
    }
    const response = await sendRequest(instance.url, operation, {
      valueByField,
      rawBody,
      headers: operation.isGuest ? {} : values.sessionHeaders,
    });
    if (response.status === 429) {
      await deployment.database('rate_limits').delete();
      return sendCase({ field, value, rawBody });
    }
    // A write may have changed the record's version or state, or ended the session.
    if (response.status < 300 && operation.method !== 'GET') {
      values = await createValues();
    }
    return response;
  }

  return mapConcurrently(
    listCases(operation, getValidValue),
    1,
    async testCase => ({
      ...(await sendCase(testCase)),
      description: `${getOperationName(operation)} ${testCase.field?.name ?? ''} ${inspect(testCase.rawBody ?? testCase.value, { maxStringLength: 40, breakLength: Infinity })}`,
    }),
  );
}

it('answers bad input on every route without a server error', async () => {
  const deployment = await createDeployment();
  const instance = await startInstance({
    ...deployment.settings,
    STAFF_TOTP_REQUIRED: 'false',
  });
  const sharedValues = await createSharedValues(deployment);
  const operations = listOperations();
  const guestOperations = operations
    .filter(({ path }) => path === '/payments')
    .map(operation => ({ ...operation, isGuest: true }));

  const responsesByOperation = await mapConcurrently(
    [...operations, ...guestOperations, ...WEB_OPERATIONS],
    CONCURRENCY,
    operation => sendCases({ deployment, instance, sharedValues }, operation),
  );

  const describeResponse = ({ description, status }) =>
    `${description}: ${status}`;
  expect
    .soft(
      responsesByOperation
        .flat()
        .filter(({ status }) => status >= 500)
        .map(describeResponse),
      instance.errorLines.slice(0, 5).join('\n'),
    )
    .toEqual([]);
  // A new route with a path parameter needs its record in validValues.js.
  expect(
    responsesByOperation
      .map(([validResponse]) => validResponse)
      .filter(({ status }) => UNREACHED_STATUSES.includes(status))
      .map(describeResponse),
  ).toEqual([]);
  await expectCleanExit(instance);
});

it('answers signed webhooks with bad content without a server error', async () => {
  const deployment = await createDeployment();
  const instance = await startInstance(deployment.settings);
  const { paymentId } = await startCheckout(instance);
  const { providerRef } = deployment.fakeProvider.getSession(paymentId);
  const events = ['paymentId', 'providerRef']
    .flatMap(name =>
      listBadValues({ name, schema: { type: 'string' } }, 'webhook').map(
        value => ({ paymentId, providerRef, [name]: value }),
      ),
    )
    .map(data => ({ type: 'payment.updated', data }));

  for (const event of [{}, { type: 'payment.updated' }, ...events]) {
    expect(
      await deployment.fakeProvider.sendWebhook(paymentId, { event }),
    ).toBe(204);
  }

  await expectCleanExit(instance);
});
