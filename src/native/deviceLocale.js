import { findBestLanguageTag, getCountry } from 'react-native-localize';

export const deviceLocale = {
  getLanguage: () => findBestLanguageTag(['en', 'fr'])?.languageTag ?? 'en',
  getRegion: () => getCountry(),
};
