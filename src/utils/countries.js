import isoCountries from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

// Hermes has no Intl.DisplayNames.
isoCountries.registerLocale(englishNames);
isoCountries.registerLocale(frenchNames);

// The server refuses these territories, which have no telephone numbering plan.
const UNSUPPORTED_CODES = ['AQ', 'BV', 'GS', 'HM', 'PN', 'TF', 'UM'];

const buildSearchKey = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

export const getCountryName = (code, language) =>
  isoCountries.getName(code, language) ?? code;

/** Returns `{ code, name }` records in the alphabetical order of `language`. */
export const listCountries = language =>
  Object.entries(isoCountries.getNames(language))
    .filter(([code]) => !UNSUPPORTED_CODES.includes(code))
    .map(([code, name]) => ({
      code,
      name,
      sortKey: buildSearchKey(name),
      searchKeys: ['en', 'fr']
        .flatMap(locale =>
          isoCountries.getName(code, locale, { select: 'all' }),
        )
        .map(buildSearchKey),
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

/** Matches names in either language, without case, accents or punctuation. Prefix matches come first. */
export const searchCountries = (countries, query) => {
  const queryKey = buildSearchKey(query);
  const matches = countries.filter(({ searchKeys }) =>
    searchKeys.some(key => key.includes(queryKey)),
  );
  const hasPrefix = ({ sortKey }) => sortKey.startsWith(queryKey);
  return [
    ...matches.filter(hasPrefix),
    ...matches.filter(country => !hasPrefix(country)),
  ];
};
