import { expect, it } from 'vitest';

const catalogsByLanguage = {
  en: import.meta.glob('../**/en.json', { eager: true, import: 'default' }),
  fr: import.meta.glob('../**/fr.json', { eager: true, import: 'default' }),
};
const errorCodeModules = import.meta.glob(
  ['../../../src/lib/errorCodes.js', '../../../src/*/staffErrorCodes.js'],
  { eager: true },
);

const flattenKeys = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : flattenKeys(value, `${prefix}${key}.`),
  );

const listKeys = language =>
  Object.values(catalogsByLanguage[language])
    .flatMap(catalog => flattenKeys(catalog))
    .sort();

it('has the same messages in English and French', () => {
  expect(listKeys('fr')).toEqual(listKeys('en'));
});

it('translates every error code that staff can receive', () => {
  const expectedKeys = Object.values(errorCodeModules).flatMap(
    ({ ERROR_STATUSES = {}, FIELD_ERROR_CODES = [] }) => [
      ...Object.keys(ERROR_STATUSES).map(code => `errors.${code}`),
      ...FIELD_ERROR_CODES.map(code => `fieldErrors.${code}`),
    ],
  );
  const keys = listKeys('en');
  expect(expectedKeys).toContain('errors.version_conflict');
  expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
});
