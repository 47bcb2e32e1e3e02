import { useTranslation } from 'react-i18next';

import { preferencesStore } from '../stores/preferencesStore';
import { usePersistedStore } from './usePersistedStore';

/** `language` is the one in use. `chooseLanguage(null)` returns to the phone's language. */
export const useLanguage = () => {
  const { i18n } = useTranslation();
  const { chosenLanguage, chooseLanguage } =
    usePersistedStore(preferencesStore);
  return { language: i18n.language, chosenLanguage, chooseLanguage };
};
