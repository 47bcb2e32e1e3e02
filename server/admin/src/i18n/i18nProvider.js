import deepmerge from '@mui/utils/deepmerge';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import frenchMessages from 'ra-language-french';
import { resolveBrowserLocale } from 'react-admin';
import { listAreaEntries } from '../areas.js';
import en from './en.json';
import fr from './fr.json';

const catalogs = [
  { en: englishMessages, fr: frenchMessages },
  ...listAreaEntries('messages'),
  { en, fr },
];

const mergeMessages = language =>
  catalogs.reduce(
    (messages, catalog) => deepmerge(messages, catalog[language]),
    {},
  );

export const i18nProvider = polyglotI18nProvider(
  mergeMessages,
  resolveBrowserLocale() === 'fr' ? 'fr' : 'en',
  [
    { locale: 'en', name: 'English' },
    { locale: 'fr', name: 'Français' },
  ],
  { allowMissing: true },
);
