import { getCountries } from '../../server/node_modules/libphonenumber-js';
import {
  getCountryName,
  listCountries,
  searchCountries,
} from '../../src/utils/countries';

const searchCodes = (query, language) =>
  searchCountries(listCountries(language), query).map(({ code }) => code);

test('names a country in each language', () => {
  expect(getCountryName('DE', 'en')).toBe('Germany');
  expect(getCountryName('DE', 'fr')).toBe('Allemagne');
});

test('lists only countries that the server accepts', () => {
  const codes = listCountries('en').map(({ code }) => code);

  expect(codes.filter(code => !getCountries().includes(code))).toEqual([]);
});

test('sorts an accented initial with its letter', () => {
  const codes = listCountries('fr').map(({ code }) => code);

  expect(codes.indexOf('EG')).toBeLessThan(codes.indexOf('FR'));
});

test.each([
  ['SENEGAL', 'fr', 'SN'],
  ['côte d’ivoire', 'en', 'CI'],
  ['ivory', 'fr', 'CI'],
  [' burkina-faso ', 'fr', 'BF'],
  ['guinee', 'fr', 'GN'],
])('finds "%s" first in %s', (query, language, code) => {
  expect(searchCodes(query, language)[0]).toBe(code);
});
