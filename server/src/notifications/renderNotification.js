import { formatDate } from '../lib/dates.js';
import { getTranslator } from '../lib/i18n.js';

const TEXT_BUILDER_BY_KIND = {
  news: (t, { title }) => ({ title: t('news.title'), body: title }),
  projectUpdate: (t, { projectTitle, title }) => ({
    title: projectTitle,
    body: title,
  }),
  membershipReminder: (t, { endDate }, language) => ({
    title: t('membershipReminder.title'),
    body: t('membershipReminder.body', { date: formatDate(endDate, language) }),
  }),
  reply: (t, { excerpt }) => ({
    title: t('reply.title'),
    body: excerpt || t('reply.imageOnly'),
  }),
};

/** Returns a notifications row as `{ id, kind, title, body, data }` in `language`. */
export function renderNotification({ id, kind, data, textValues }, language) {
  const t = getTranslator(language, 'notifications');
  const text = TEXT_BUILDER_BY_KIND[kind](t, textValues, language);
  return { id, kind, ...text, data };
}
