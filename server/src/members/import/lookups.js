import { getCountries } from 'libphonenumber-js';
import { LANGUAGES } from '../../lib/i18n.js';
import { foldText } from './foldText.js';

// Five letters let "annuel" match "annuelle", and "réduite" match "réduit".
const STEM_LENGTH = 5;

const INFORMAL_COUNTRY_NAMES = [
  ['ivory coast', 'CI'],
  ['rci', 'CI'],
  ['burkina', 'BF'],
  ['guinee conakry', 'GN'],
  ['rdc', 'CD'],
  ['drc', 'CD'],
  ['republique democratique du congo', 'CD'],
  ['democratic republic of the congo', 'CD'],
  ['centrafrique', 'CF'],
  ['uk', 'GB'],
  ['usa', 'US'],
];

function listCountryNames(language) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region' });
  return getCountries().map(code => [foldText(displayNames.of(code)), code]);
}

const COUNTRY_BY_NAME = new Map([
  ...getCountries().map(code => [code.toLowerCase(), code]),
  ...LANGUAGES.flatMap(listCountryNames),
  ...INFORMAL_COUNTRY_NAMES,
]);

const LANGUAGE_BY_NAME = new Map([
  ...['en', 'english', 'anglais'].map(name => [name, 'en']),
  ...['fr', 'french', 'francais'].map(name => [name, 'fr']),
]);

/** Returns the ISO code for a code, or for an English or French name. */
export const findCountry = text => COUNTRY_BY_NAME.get(foldText(text));

export const findLanguage = text => LANGUAGE_BY_NAME.get(foldText(text));

const listStems = text =>
  foldText(text)
    .split(' ')
    .map(word => word.slice(0, STEM_LENGTH));

/** Returns a function that finds the plan with a name, or else the only plan with all its words. */
export function createPlanFinder(plans) {
  const entries = plans.map(plan => ({
    plan,
    names: [plan.nameEn, plan.nameFr].map(foldText),
    stems: listStems(`${plan.nameEn} ${plan.nameFr}`),
  }));
  return text => {
    const name = foldText(text);
    const exactEntry = entries.find(entry => entry.names.includes(name));
    if (exactEntry) {
      return exactEntry.plan;
    }
    const stems = listStems(text);
    const matches = entries.filter(entry =>
      stems.every(stem => entry.stems.includes(stem)),
    );
    return matches.length === 1 ? matches[0].plan : undefined;
  };
}
