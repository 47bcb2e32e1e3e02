import { getRequestLanguage, getTranslator, LANGUAGES } from './i18n.js';
import { compileTemplate } from './templates.js';

const renderLayout = compileTemplate(
  new URL('templates/page.hbs', import.meta.url),
);
const renderNotice = compileTemplate(
  new URL('templates/notice.hbs', import.meta.url),
);

const ERROR_PAGE_KEY_BY_CODE = {
  not_found: 'notFound',
  rate_limited: 'rateLimited',
};

/** Returns the `language` query parameter, or else the language of Accept-Language. */
export function getPageLanguage(request) {
  const { language } = request.query;
  return LANGUAGES.includes(language) ? language : getRequestLanguage(request);
}

/**
 * Sends `contentHtml` inside the site's layout. `openGraph` maps property names
 * without their `og:` prefix to values.
 */
export function sendWebPage(
  response,
  { language, title, contentHtml, openGraph },
) {
  response
    .type('html')
    .send(renderLayout({ language, title, contentHtml, openGraph }));
}

/** Sends a page with one message and an optional `{ label, url }` action. */
export function sendNoticePage(response, { language, title, text, action }) {
  sendWebPage(response, {
    language,
    title,
    contentHtml: renderNotice({ title, text, action }),
  });
}

export function sendErrorPage(apiError, request, response) {
  const language = getRequestLanguage(request);
  const t = getTranslator(language, 'common');
  const key = ERROR_PAGE_KEY_BY_CODE[apiError.code] ?? 'failed';
  sendNoticePage(response, {
    language,
    title: t(`errorPage.${key}.title`),
    text: t(`errorPage.${key}.text`),
  });
}
