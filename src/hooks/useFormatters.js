import { useTranslation } from 'react-i18next';
import { createDateFormatters } from '../utils/dateFormatters';
import { createNumberFormatters } from '../utils/numberFormatters';

// Shared between components, since every row of a list asks for the formatters.
const formattersByLanguage = new Map();

/** The number, money and date formatters of the current language. */
export const useFormatters = () => {
  const { i18n } = useTranslation('common');
  const language = i18n.resolvedLanguage;

  if (!formattersByLanguage.has(language)) {
    const t = i18n.getFixedT(language, 'common');
    formattersByLanguage.set(language, {
      ...createNumberFormatters({ language, t }),
      ...createDateFormatters({ t }),
    });
  }
  return formattersByLanguage.get(language);
};
