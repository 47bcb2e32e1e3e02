import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { buildSettings } from '../support/createTestServer.js';

describe('loadConfig', () => {
  it.each([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIRECTORY',
    'CARD_SIGNING_KEY',
  ])('names a missing %s', name => {
    expect(() => loadConfig(buildSettings({ [name]: '' }))).toThrow(
      `${name}: required`,
    );
  });

  it.each([
    ['PORT', 'eighty'],
    ['TRUST_PROXY', 'true'],
    ['PUBLIC_URL', 'ftp://example.org'],
    ['FOUNDATION_TIME_ZONE', 'Africa/Nowhere'],
    ['CARD_SIGNING_KEY', 'not a key'],
    ['STAFF_TOTP_REQUIRED', 'sometimes'],
  ])('names an invalid %s', (name, value) => {
    expect(() => loadConfig(buildSettings({ [name]: value }))).toThrow(name);
  });

  it('requires all payment provider settings when one is present', () => {
    const settings = buildSettings({
      PAYMENT_PROVIDER_URL: 'https://pay.example.org',
    });

    expect(() => loadConfig(settings)).toThrow(
      /PAYMENT_PROVIDER_API_KEY[^]*PAYMENT_WEBHOOK_SECRET/,
    );
  });

  it('defaults to TOTP, no proxy, no provider and Dakar time', () => {
    expect(loadConfig(buildSettings())).toMatchObject({
      staffTotpRequired: true,
      trustProxy: 0,
      paymentProvider: null,
      timeZone: 'Africa/Dakar',
    });
  });
});
