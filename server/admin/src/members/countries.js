import { getCountries } from 'libphonenumber-js';

export const getCountryName = (code, language) =>
  new Intl.DisplayNames(language, { type: 'region' }).of(code);

export function listCountryChoices(language) {
  return getCountries()
    .map(code => ({ id: code, name: getCountryName(code, language) }))
    .sort((first, second) => first.name.localeCompare(second.name, language));
}
