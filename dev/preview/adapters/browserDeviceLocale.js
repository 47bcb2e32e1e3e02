const getLocale = () => new Intl.Locale(navigator.language).maximize();

export const browserDeviceLocale = {
  getLanguage: () => (getLocale().language === 'fr' ? 'fr' : 'en'),
  getRegion: () => getLocale().region,
};
