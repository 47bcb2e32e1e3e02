import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

export const LANGUAGES = ['en', 'fr'];

const LOCALES_DIRECTORY = new URL('../locales/', import.meta.url);

function readNamespaces(language) {
  const directory = new URL(`${language}/`, LOCALES_DIRECTORY);
  return Object.fromEntries(
    readdirSync(directory).map(fileName => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]),
  );
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, readNamespaces(language)]),
  ),
  fallbackLng: 'en',
  // Translations are plain text. Templates escape them where they become HTML.
  interpolation: { escapeValue: false },
});

/** Returns `t` for locales/<language>/<namespace>.json. */
export function getTranslator(language, namespace) {
  return i18n.getFixedT(language, namespace);
}

/** Returns the language that Accept-Language selects, and marks the response as varying by it. */
export function getRequestLanguage(request) {
  request.res.vary('Accept-Language');
  return request.acceptsLanguages(...LANGUAGES) || 'en';
}
