import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { useStaffApi } from '../staff/useStaffApi.js';
import { useTestServer } from '../support/useTestServer.js';

export const TODAY = '2027-05-20';

export const buildCashRequest = overrides => ({
  idempotencyKey: randomUUID(),
  kind: 'donation',
  currency: 'XOF',
  amountMinor: 25_000,
  date: TODAY,
  payerName: 'Aïssatou Traoré',
  ...overrides,
});

/** Starts a test server whose date is TODAY, with a signed-in admin. */
export function useTreasury(options) {
  const server = useTestServer(options);
  beforeEach(() => server.clock.set(`${TODAY}T10:00:00Z`));
  const staff = useStaffApi(server, { fullName: 'Mariama Diallo' });
  return {
    server,
    staff,
    postAction: (paymentId, action, body) =>
      staff.api.post(`/staff/payments/${paymentId}/${action}`).send(body),
    postCash: overrides =>
      staff.api.post('/staff/payments').send(buildCashRequest(overrides)),
    fetchStaffBody: async (path, query = {}) =>
      (await staff.api.get(`/staff/${path}`).query(query).expect(200)).body,
    findUser: id => server.database('users').where({ id }).first(),
  };
}
