// Gradle and Xcode run this script before they bundle a release.
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const { serverUrl } = require('../app.json');
const { parseServerUrl } = require('../src/native/parseServerUrl');

try {
  console.log(`Release server: ${parseServerUrl(serverUrl)}`);
} catch (error) {
  // Xcode shows lines with this prefix as build errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
