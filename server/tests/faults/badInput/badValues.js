import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { encodeCursor } from '../../../src/lib/pagination.js';
import { SEED } from '../../support/properties.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPE_VALUES = [
  null,
  true,
  0,
  -1.5,
  'text',
  [],
  ['a', 'b'],
  [null],
  {},
  { toString: 1 },
];
const TEXT_VALUES = [
  '',
  ' \t\n',
  '\ud800',
  '\' " \\ % _ ? :name $1',
  'a & | ! (:*',
  '<b>{{x}}</b> $t(x)',
  '__proto__',
  '../x',
  '\u202e\u200b',
];
const VALUES_BY_FORMAT = {
  uuid: [UNKNOWN_ID, `urn:uuid:${UNKNOWN_ID}`],
  date: ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-31'],
  'date-time': [
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2016-12-31T23:59:60Z',
    '2027-01-01 10:00:00+01',
  ],
};
const CURSOR_ELEMENTS = ['x', '', 1e308, true, UNKNOWN_ID, '9999999-01-01'];

// Compressible text would stay under PostgreSQL's size limit for an index entry.
const buildIncompressibleText = length =>
  createHash('shake256', { outputLength: length })
    .digest('base64url')
    .slice(0, length);

/** Returns `count` of `values`, the same for the same `key` on every run. */
function sampleValues(values, count, key) {
  const seed = SEED + createHash('sha256').update(key).digest().readInt32BE();
  const length = Math.min(count, values.length);
  return fc.sample(
    fc.subarray(values, { minLength: length, maxLength: length }),
    { seed, numRuns: 1 },
  )[0];
}

function listStringValues({ format, maxLength = 5000 }, key) {
  return (
    VALUES_BY_FORMAT[format] ?? [
      'a\0b',
      buildIncompressibleText(maxLength),
      '\u{1F9D1}'.repeat(maxLength),
      'a'.repeat(maxLength + 1),
      ...sampleValues(TEXT_VALUES, 4, key),
    ]
  );
}

function listTypedValues(schema, key) {
  const { type, minimum = 0, maximum = 2 ** 31, items } = schema;
  if (schema.enum) {
    return [...schema.enum, 'constructor'];
  }
  if (type === 'integer') {
    return [minimum - 1, minimum, maximum, maximum + 1, 1e21];
  }
  if (type === 'array') {
    return listTypedValues(items, key).map(value => [value, value]);
  }
  return type === 'string' ? listStringValues(schema, key) : [];
}

/** Lists values at and past the limits of `field`. `undefined` omits the field. */
export function listBadValues({ name, schema }, operationName) {
  const key = `${operationName} ${name}`;
  if (name === 'cursor') {
    const cursors = CURSOR_ELEMENTS.flatMap(element => [
      [element],
      [element, UNKNOWN_ID],
    ]);
    return ['%%', ...sampleValues(cursors, 6, key).map(encodeCursor)];
  }
  return [
    undefined,
    null,
    ...sampleValues(WRONG_TYPE_VALUES, 2, key),
    ...listTypedValues(schema, key),
  ];
}

/** Lists empty, truncated and foreign content for an upload that accepts `validBytes`. */
export const listBadFiles = validBytes => [
  undefined,
  'text',
  Buffer.alloc(0),
  validBytes.subarray(0, validBytes.length / 2),
  Buffer.from(buildIncompressibleText(2000), 'base64url'),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  Buffer.from('name,email\n"a\0,\n\xff', 'latin1'),
];

const buildBody = (mediaType, body, headers) => ({
  body,
  headers: { 'Content-Type': mediaType, ...headers },
});

export const MALFORMED_BODIES = [
  {},
  buildBody('application/json', ''),
  buildBody('application/json', '{"a":'),
  buildBody('application/json', '[]'),
  buildBody(
    'application/json',
    `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
  ),
  buildBody('application/json', '{"__proto__":{"a":1},"constructor":1}'),
  buildBody('application/json', '{}', { 'Content-Encoding': 'gzip' }),
  buildBody('application/json; charset=x', '{}'),
  buildBody('application/x-www-form-urlencoded', 'a[b]=%ff&%'),
  buildBody('multipart/form-data', 'x'),
  buildBody(
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx',
  ),
  buildBody(';', 'x'),
];
