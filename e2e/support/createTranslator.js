import { createInstance } from 'i18next';

import { resources } from '../../src/i18n/resources';

/** Returns `translate('donations:key', values)` over the app's own texts. */
export const createTranslator = language => {
  const i18n = createInstance({
    resources,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: key => {
      throw new Error(`Translation key ${key} is missing in ${language}`);
    },
  });
  i18n.init();
  return i18n.t;
};
