import { randomUUID } from 'node:crypto';
import { getToday } from '../../../src/lib/dates.js';
import { getImageUrl, storeImage } from '../../../src/lib/images.js';
import { getUnsubscribeToken } from '../../../src/notifications/prefs.js';
import {
  createNewsItem,
  createPage,
  createProject,
  createProjectUpdate,
} from '../../fixtures/content.js';
import { createMemberWithCard } from '../../fixtures/members.js';
import { createMember, getStandardPlan } from '../../fixtures/memberships.js';
import {
  createStaffReply,
  createUserMessage,
} from '../../fixtures/messaging.js';
import { createDonation } from '../../fixtures/payments.js';
import { createPublishedReport } from '../../fixtures/reading.js';
import { buildUploadImage, buildUploadPdf } from '../../fixtures/staff.js';
import {
  BANK_ACCOUNT,
  createExpense,
  createTransfer,
  createTransferAccount,
} from '../../fixtures/treasury.js';
import { createStaffUser, TEST_PASSWORD } from '../../fixtures/users.js';

const MEMBERS_CSV = Buffer.from(
  'Full name,Email,End date\nAwa Sy,awa.sy@example.org,2030-01-31\n',
);

async function createReply(server, { user }, withImage) {
  await createUserMessage(server, user.id);
  return createStaffReply(server, user.id, { withImage });
}

/** The first pattern that matches a path creates the record that its `{id}` names. */
const RECORD_FACTORIES = [
  [
    /\/transfer\b(?!-)|\/receive$|\/cancel$/,
    (server, { user }) => createTransfer(server, { userId: user.id }),
  ],
  [
    /\/payments\//,
    (server, { user }) =>
      createDonation(server, { userId: user.id, method: 'cash' }),
  ],
  [
    /\/donations\//,
    async server => ({ id: (await createDonation(server)).donationId }),
  ],
  [/\/projects\//, server => createProject(server)],
  [
    /\/project-updates\//,
    (server, { projectId }) => createProjectUpdate(server, projectId),
  ],
  [/\/news\//, server => createNewsItem(server)],
  [/\/pages\//, server => createPage(server)],
  [/\/reports\//, server => createPublishedReport(server)],
  [/\/report-files\//, (server, { fileId }) => ({ id: fileId })],
  [
    /\/conversations\//,
    async (server, values) => ({
      id: (await createReply(server, values)).conversationId,
    }),
  ],
  [/\/messages\//, (server, values) => createReply(server, values, true)],
  [/\/users\//, server => createStaffUser(server)],
  [/\/members\//, server => createMember(server, { passwordHash: null })],
  [/\/plans\//, (server, { planId }) => ({ id: planId })],
  [/\/transfer-accounts\//, server => createTransferAccount(server)],
  [/\/expenses\//, server => createExpense(server)],
];

/** Creates the records that every operation may reference, and returns values by field name. */
export async function createSharedValues(server) {
  const { config } = server;
  const imageBytes = await buildUploadImage();
  const imageUrl = getImageUrl(
    config,
    'images',
    await storeImage(config, 'images', { bytes: imageBytes }),
  );
  const { fileId } = await createPublishedReport(server);
  const member = await createMemberWithCard(server);
  await createTransferAccount(server);
  return {
    ...BANK_ACCOUNT,
    kind: undefined,
    imageBytes,
    fileByPath: {
      '/staff/report-files': await buildUploadPdf(),
      '/staff/members/import': MEMBERS_CSV,
    },
    member,
    qrPayload: member.qrPayload,
    token: await getUnsubscribeToken(server.database, member.id),
    coverUrl: imageUrl,
    imageUrl,
    fileId,
    fileUrl: `${config.publicUrl}/staff/report-files/${fileId}`,
    photoId: await storeImage(config, 'photos', { bytes: imageBytes }),
    projectId: (await createProject(server)).id,
    planId: (await getStandardPlan(server)).id,
    amountMinor: 2500,
    password: TEST_PASSWORD,
    currentPassword: TEST_PASSWORD,
    newPassword: TEST_PASSWORD,
    phone: '+221771234567',
    country: 'SN',
    language: 'en',
    code: '12345678',
    mailedKind: 'reply',
  };
}

/** Adds to `sharedValues` a new caller of `path`, and a new record for its `{id}`. */
export async function createOperationValues(server, sharedValues, path) {
  const isStaffPath = path.startsWith('/staff');
  const caller = await (isStaffPath ? createStaffUser : createMember)(server);
  const user = isStaffPath ? sharedValues.member : caller;
  const values = {
    ...sharedValues,
    user,
    sessionHeaders: caller.headers,
    email: /login|enrolment|reset|erasure/.test(path)
      ? caller.email
      : undefined,
    file: sharedValues.fileByPath[path],
  };
  const [, createRecord] =
    RECORD_FACTORIES.find(([pattern]) => pattern.test(path)) ?? [];
  const { id, slug, version } =
    path.includes('{') && createRecord
      ? await createRecord(server, values)
      : {};
  return { ...values, id, slug, version };
}

/** Returns a value for `field` that its handler is likely to accept. */
export function buildValidValue(server, { name, schema }, values) {
  const knownValue = values[name];
  if (knownValue !== undefined || schema.enum) {
    return knownValue ?? schema.enum[0];
  }
  if (/email$/i.test(name)) {
    return `${randomUUID()}@example.org`;
  }
  const valueByType = {
    binary: values.imageBytes,
    date: getToday(server.context),
    'date-time': server.clock.now().toISOString(),
    integer: schema.minimum ?? 1,
    boolean: false,
    array: [],
  };
  return (
    valueByType[schema.format] ??
    valueByType[schema.type] ??
    randomUUID().slice(0, schema.maxLength)
  );
}
