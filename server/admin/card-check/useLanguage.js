import { createInstance } from 'i18next';
import { useEffect, useState } from 'react';
import en from './locales/en.json';
import fr from './locales/fr.json';

// react-admin's key, so that both pages follow one choice.
const STORAGE_KEY = 'RaStore.locale';
const LOCALE_BY_LANGUAGE = { en: 'en-GB', fr: 'fr' };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // React escapes the text.
  interpolation: { escapeValue: false },
});

function readLanguage() {
  const language =
    JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? navigator.language;
  return language.startsWith('fr') ? 'fr' : 'en';
}

export function useLanguage() {
  const [language, setLanguage] = useState(readLanguage);
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = `${i18n.t('title', { lng: language })} · Yiriwa`;
  }, [language]);

  return {
    translate: i18n.getFixedT(language),
    formatDate: date =>
      new Date(date).toLocaleDateString(LOCALE_BY_LANGUAGE[language], {
        dateStyle: 'long',
        timeZone: 'UTC',
      }),
    toggleLanguage() {
      const otherLanguage = language === 'fr' ? 'en' : 'fr';
      localStorage.setItem(STORAGE_KEY, JSON.stringify(otherLanguage));
      setLanguage(otherLanguage);
    },
  };
}
