import fc from 'fast-check';
import { createI18n } from '../../src/i18n/createI18n';
import { createDateFormatters } from '../../src/utils/dateFormatters';

const createFormatters = language =>
  createDateFormatters({
    t: createI18n(language).getFixedT(language, 'common'),
  });

const english = createFormatters('en');
const french = createFormatters('fr');

afterEach(() => jest.restoreAllMocks());

// Timestamps without an offset are local, so these cases hold in every time zone.
test.each([
  ['formatShortDate', '2027-01-10', '10 Jan', '10 janv.'],
  ['formatDate', '2028-02-29', '29 Feb 2028', '29 févr. 2028'],
  ['formatLongDate', '2027-08-01', '1 August 2027', '1er août 2027'],
  ['formatMonth', '2026-03-15', 'March 2026', 'mars 2026'],
  ['formatTime', '2027-01-10T09:05:00', '09:05', '09:05'],
  [
    'formatDateTime',
    '2027-01-10T14:32:00',
    '10 Jan 2027, 14:32',
    '10 janv. 2027, 14:32',
  ],
])(
  '%s formats %s as %s and %s',
  (name, value, expectedEnglish, expectedFrench) => {
    expect(english[name](value)).toBe(expectedEnglish);
    expect(french[name](value)).toBe(expectedFrench);
  },
);

test('formatMonth capitalises a French heading', () => {
  expect(french.formatMonth('2026-12-02', { capitalize: true })).toBe(
    'Décembre 2026',
  );
});

test('a calendar date is formatted without the local time zone', () => {
  const getLocalDay = jest.spyOn(Date.prototype, 'getDate');
  const reference = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

  fc.assert(
    fc.property(
      fc.date({
        min: new Date('1970-01-01'),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      }),
      date => {
        expect(english.formatLongDate(date.toISOString().slice(0, 10))).toBe(
          reference.format(date),
        );
      },
    ),
    { seed: 20270110 },
  );
  expect(getLocalDay).not.toHaveBeenCalled();
});

describe('relative to 10 January 2027 at 12:00', () => {
  const now = new Date('2027-01-10T12:00:00');

  test.each([
    ['2027-01-10T12:05:00', 'Just now', 'À l’instant'],
    ['2027-01-10T11:59:01', 'Just now', 'À l’instant'],
    ['2027-01-10T11:58:00', '2 min ago', 'Il y a 2 min'],
    ['2027-01-10T11:00:00', '1 h ago', 'Il y a 1 h'],
    ['2027-01-09T12:00:00', 'Yesterday', 'Hier'],
    ['2027-01-08T23:00:00', '8 Jan', '8 janv.'],
    ['2026-12-21T10:00:00', '21 Dec 2026', '21 déc. 2026'],
    ['2027-03-02T10:00:00', '2 Mar', '2 mars'],
  ])(
    'formatRelativeTime formats %s as %s and %s',
    (value, expectedEnglish, expectedFrench) => {
      expect(english.formatRelativeTime(value, now)).toBe(expectedEnglish);
      expect(french.formatRelativeTime(value, now)).toBe(expectedFrench);
    },
  );

  test('formatRelativeDay changes at local midnight', () => {
    expect(english.formatRelativeDay('2027-01-10T00:00:00', now)).toBe('Today');
    expect(english.formatRelativeDay('2027-01-09T23:59:59', now)).toBe(
      'Yesterday',
    );
  });
});
