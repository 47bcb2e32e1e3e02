import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDatabaseName } from './postgres.js';
import { generateSigningKey } from './signingKey.js';

const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

function loadSigningKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'card-signing-key.pem');
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, generateSigningKey(), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

/** Returns the development defaults, which the environment overrides. */
export function getDefaultSettings({ port, databaseUrl }) {
  return {
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    LOG_LEVEL: 'warn',
    MAIL_FROM: 'Yiriwa <no-reply@example.org>',
    // purgeOrphanedMedia deletes the files that its own database does not reference.
    MEDIA_DIRECTORY: path.join(
      DATA_DIRECTORY,
      'media',
      getDatabaseName(databaseUrl),
    ),
    CARD_SIGNING_KEY: loadSigningKey(),
    STAFF_TOTP_REQUIRED: 'false',
  };
}
