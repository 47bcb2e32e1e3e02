export const createFakeDeviceLocale = ({
  language = 'en',
  region = 'FR',
} = {}) => ({
  getLanguage: () => language,
  getRegion: () => region,
});
