import { createPrivateKey } from 'node:crypto';
import path from 'node:path';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { CommandError } from './lib/command.js';

const PROVIDER_SETTING_NAMES = [
  'PAYMENT_PROVIDER_URL',
  'PAYMENT_PROVIDER_API_KEY',
  'PAYMENT_WEBHOOK_SECRET',
];

function isP256PrivateKey(pem) {
  try {
    return (
      createPrivateKey(pem).asymmetricKeyDetails.namedCurve === 'prime256v1'
    );
  } catch {
    return false;
  }
}

const httpUrl = z
  .url({ protocol: /^https?$/ })
  .transform(url => url.replace(/\/+$/, ''));

const databaseSettings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const serverSettings = databaseSettings
  .extend({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PUBLIC_URL: httpUrl,
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    MEDIA_DIRECTORY: z.string(),
    CARD_SIGNING_KEY: z
      .string()
      .refine(isP256PrivateKey, 'expected a P-256 private key in PKCS #8 PEM'),
    FOUNDATION_TIME_ZONE: z
      .string()
      .refine(IANAZone.isValidZone, 'expected an IANA time zone')
      .default('Africa/Dakar'),
    PAYMENT_PROVIDER_URL: httpUrl.optional(),
    PAYMENT_PROVIDER_API_KEY: z.string().optional(),
    PAYMENT_WEBHOOK_SECRET: z
      .string()
      .regex(
        /^(whsec_)?[A-Za-z0-9+/]+={0,2}$/,
        'expected base64, optionally prefixed with whsec_',
      )
      .optional(),
    STAFF_TOTP_REQUIRED: z.stringbool().default(true),
  })
  .superRefine((settings, validation) => {
    const missingNames = PROVIDER_SETTING_NAMES.filter(name => !settings[name]);
    if (missingNames.length < PROVIDER_SETTING_NAMES.length) {
      for (const name of missingNames) {
        validation.addIssue({
          path: [name],
          message: 'required when any payment provider setting is present',
        });
      }
    }
  });

function parseSettings(schema, environment) {
  const presentEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = schema.safeParse(Object.fromEntries(presentEntries), {
    error: issue => (issue.input === undefined ? 'required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path[0]}: ${issue.message}`,
    );
    throw new CommandError(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}

export function loadDatabaseUrl(environment) {
  return parseSettings(databaseSettings, environment).DATABASE_URL;
}

export function loadConfig(environment) {
  const settings = parseSettings(serverSettings, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    logLevel: settings.LOG_LEVEL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    cardSigningKey: settings.CARD_SIGNING_KEY,
    timeZone: settings.FOUNDATION_TIME_ZONE,
    staffTotpRequired: settings.STAFF_TOTP_REQUIRED,
    paymentProvider: settings.PAYMENT_PROVIDER_URL
      ? {
          url: settings.PAYMENT_PROVIDER_URL,
          apiKey: settings.PAYMENT_PROVIDER_API_KEY,
          webhookSecret: settings.PAYMENT_WEBHOOK_SECRET,
        }
      : null,
  };
}
