import { requireRecord } from '../lib/errors.js';
import { getRequestLanguage, getTranslator } from '../lib/i18n.js';
import { compileTemplate } from '../lib/templates.js';
import { sendNoticePage, sendWebPage } from '../lib/webPages.js';
import { APP_URL_BY_MAILED_KIND } from './notificationMail.js';
import {
  findUserByUnsubscribeToken,
  TOGGLE_BY_KIND,
  updateToggles,
} from './prefs.js';

const renderUnsubscribeForm = compileTemplate(
  new URL('unsubscribe.hbs', import.meta.url),
);

function parseMailedKind({ params: { kind } }) {
  requireRecord(Object.hasOwn(APP_URL_BY_MAILED_KIND, kind), 'Page');
  return kind;
}

// The token is in the query because request logs hold the path.
async function parseUnsubscribeLink(database, request) {
  const kind = parseMailedKind(request);
  const user = requireRecord(
    await findUserByUnsubscribeToken(database, String(request.query.token)),
    'Unsubscribe link',
  );
  request.res.set('Cache-Control', 'no-store');
  return { kind, user, t: getTranslator(user.language, 'notifications') };
}

export function registerNotificationWebRoutes(router, { database }) {
  router.get('/notifications/:kind', (request, response) => {
    const kind = parseMailedKind(request);
    const language = getRequestLanguage(request);
    const t = getTranslator(language, 'notifications');
    sendNoticePage(response, {
      language,
      title: t(`${kind}.mailAction`),
      text: t('openApp.text'),
      action: { label: t('openApp.action'), url: APP_URL_BY_MAILED_KIND[kind] },
    });
  });

  // Mail scanners follow links, so only the POST unsubscribes.
  router.get('/unsubscribe/:kind', async (request, response) => {
    const { kind, user, t } = await parseUnsubscribeLink(database, request);
    const title = t(`${kind}.unsubscribeTitle`);
    sendWebPage(response, {
      language: user.language,
      title,
      contentHtml: renderUnsubscribeForm({
        title,
        text: t('unsubscribe.text'),
        submitLabel: t('unsubscribe.submit'),
      }),
    });
  });

  router.post('/unsubscribe/:kind', async (request, response) => {
    const { kind, user, t } = await parseUnsubscribeLink(database, request);
    await updateToggles(database, user.id, { [TOGGLE_BY_KIND[kind]]: false });
    sendNoticePage(response, {
      language: user.language,
      title: t('unsubscribe.doneTitle'),
      text: t('unsubscribe.doneText'),
    });
  });
}
