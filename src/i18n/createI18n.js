// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { resources } from './resources';

export const createI18n = language => {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    ns: Object.keys(resources.en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so escaping would corrupt names such as N'Diaye.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
