import path from 'node:path';

import { buildErrorKeys } from '../../src/i18n/errorKeys';
import { resources } from '../../src/i18n/resources';
import { listFiles, scanSources } from './scanSources';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

const flattenTexts = (node, prefix) =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [[prefix + key, String(value)]]
      : flattenTexts(value, `${prefix}${key}.`),
  );

/** Returns ['namespace:key', text] pairs. */
const listTexts = language =>
  Object.entries(resources[language]).flatMap(([namespace, texts]) =>
    flattenTexts(texts, `${namespace}:`),
  );

const listKeys = language =>
  new Set(listTexts(language).map(([key]) => key.replace(PLURAL_SUFFIX, '')));

const listPlaceholders = language =>
  new Set(
    listTexts(language).flatMap(([key, text]) =>
      [...text.matchAll(/{{\s*(\w+)/g)].map(
        ([, name]) => `${key.replace(PLURAL_SUFFIX, '')} {{${name}}}`,
      ),
    ),
  );

const listServerKeys = language =>
  new Set(
    listFiles(`server/src/locales/${language}`, /\.json$/)
      .flatMap(filePath =>
        flattenTexts(require(filePath), `${path.parse(filePath).name}:`),
      )
      .map(([key]) => key.replace(PLURAL_SUFFIX, '')),
  );

const englishKeys = listKeys('en');
const scans = scanSources();
const serverErrorCodes = listFiles('server/src', /^errorCodes\.js$/)
  .map(filePath => require(filePath))
  .flatMap(({ ERROR_STATUSES = {}, FIELD_ERROR_CODES = [] }) => [
    ...Object.keys(ERROR_STATUSES),
    ...FIELD_ERROR_CODES,
  ]);

/** The full keys that `key` can denote in a file. A file that is handed `t` may use any namespace. */
const expandKey = (key, { keyPrefixes, namespaces }) =>
  key.includes(':')
    ? [key]
    : (namespaces.length > 0 ? namespaces : Object.keys(resources.en)).flatMap(
        namespace => keyPrefixes.map(prefix => `${namespace}:${prefix}${key}`),
      );

test('French has the same keys as English', () => {
  expect(listKeys('fr')).toEqual(englishKeys);
});

test('French has the same placeholders as English', () => {
  expect(listPlaceholders('fr')).toEqual(listPlaceholders('en'));
});

test('the server has the same keys in French and English', () => {
  expect(listServerKeys('en')).toContain('payments:receipt.title');
  expect(listServerKeys('fr')).toEqual(listServerKeys('en'));
});

test('every key passed to t() has a translation', () => {
  const missingKeys = scans.flatMap(scan =>
    scan.translatedKeys
      .filter(key => !expandKey(key, scan).some(full => englishKeys.has(full)))
      .map(key => `${key} in ${scan.fileName}`),
  );

  expect(missingKeys).toEqual([]);
});

test('every translation is used', () => {
  const strings = scans.flatMap(scan => scan.strings);
  const keyPatterns = scans.flatMap(scan => scan.keyPatterns);
  const usedKeys = new Set([
    ...[...serverErrorCodes, ...strings].flatMap(buildErrorKeys),
    ...scans.flatMap(scan =>
      scan.strings.flatMap(key => expandKey(key, { ...scan, namespaces: [] })),
    ),
  ]);
  const matchesTemplate = key =>
    !/^errors:|:errors\./.test(key) &&
    keyPatterns.some(
      pattern => pattern.test(key) || pattern.test(key.split(':')[1]),
    );

  const unusedKeys = [...englishKeys].filter(
    key => !usedKeys.has(key) && !matchesTemplate(key),
  );

  expect(unusedKeys).toEqual([]);
});

test('every server error code has a translation', () => {
  const untranslatedCodes = serverErrorCodes.filter(
    code => !buildErrorKeys(code).some(key => englishKeys.has(key)),
  );

  expect(serverErrorCodes).toContain('not_found');
  expect(untranslatedCodes).toEqual([]);
});
