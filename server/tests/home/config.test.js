import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { OPENAPI_PATH } from '../../src/lib/requestValidation.js';
import {
  buildDonationRequest,
  postPayment,
} from '../payments/paymentClient.js';
import { useTestServer } from '../support/useTestServer.js';

describe('GET /config', () => {
  const server = useTestServer();

  it('gives the limits, presets and methods of each currency', async () => {
    const { body } = await server.api.get('/config').expect(200);
    expect(body).toMatchObject({
      foundationName: 'Yiriwa',
      timeZone: 'Africa/Dakar',
      xofPerEur: 655.957,
      currencies: {
        EUR: {
          minAmountMinor: 100,
          maxAmountMinor: 1_000_000,
          presetAmountsMinor: [1000, 2500, 5000, 10_000],
          methods: ['card', 'wallet'],
        },
        XOF: {
          minAmountMinor: 500,
          maxAmountMinor: 5_000_000,
          presetAmountsMinor: [1000, 2500, 5000, 10_000],
          methods: ['card', 'wallet'],
        },
      },
    });
  });

  it('agrees with the limits that the contract enforces', async () => {
    const { schemas } = parse(readFileSync(OPENAPI_PATH, 'utf8')).components;
    const { body } = await server.api.get('/config');
    expect(body.limits).toMatchObject({
      passwordMinLength: schemas.NewPassword.minLength,
      nameMaxLength: schemas.FullName.maxLength,
    });
  });
});

describe('with no payment provider', () => {
  const server = useTestServer({ withProvider: false });

  it('offers no card or wallet', async () => {
    const { body } = await server.api.get('/config');
    expect(body.currencies).toMatchObject({
      EUR: { methods: [] },
      XOF: { methods: [] },
    });
  });

  it('refuses a card payment', async () => {
    const response = await postPayment(server, buildDonationRequest()).expect(
      422,
    );
    expect(response.body.fieldErrors).toEqual({ method: 'method_unavailable' });
  });

  it('has no webhook', async () => {
    const response = await server.api.post('/webhooks/payments').send({});
    expect(response.status).toBe(404);
  });
});
