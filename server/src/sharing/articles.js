import { formatDate, getCalendarDate } from '../lib/dates.js';
import { requireRecord } from '../lib/errors.js';
import { getTranslator } from '../lib/i18n.js';
import { getImageUrl } from '../lib/images.js';
import { formatMoney } from '../lib/money.js';
import { isUuid } from '../lib/text.js';
import { findPublishedNewsItem } from '../news/repository.js';
import { findPublishedPage } from '../pages/repository.js';
import { findPublishedProject } from '../projects/repository.js';
import { serializeProjectSummary } from '../projects/serialization.js';

const DESCRIPTION_LENGTH = 200;

async function buildDescription(database, html) {
  const { rows } = await database.raw(
    'SELECT convert_html_to_text(?) AS text',
    [html],
  );
  const [{ text }] = rows;
  return text.length > DESCRIPTION_LENGTH
    ? text.slice(0, DESCRIPTION_LENGTH).replace(/\s*\S*$/, '…')
    : text;
}

async function loadProjectArticle({ config, database }, projectId, language) {
  const row = requireRecord(
    await findPublishedProject(database, projectId),
    'Project',
  );
  const project = serializeProjectSummary(config, row);
  const t = getTranslator(language, 'sharing');
  const goal = formatMoney(project.goalMinor, project.currency, language);
  const percentLabel = (project.percentRaised / 100).toLocaleString(language, {
    style: 'percent',
  });
  return {
    title: project.title,
    kicker: project.locationText,
    summary: project.summary,
    description: `${t('progress', { percent: percentLabel, goal })} ${project.summary}`,
    imageUrl: project.coverUrl,
    body: row.body,
    progress: {
      raised: formatMoney(project.raisedMinor, project.currency, language),
      percent: project.percentRaised,
      percentLabel,
      goalLabel: t('goal', { goal }),
    },
  };
}

async function loadNewsArticle({ config, database }, newsId, language) {
  const { title, body, imageId, publishedAt } = requireRecord(
    await findPublishedNewsItem(database, newsId),
    'News item',
  );
  return {
    title,
    kicker: formatDate(getCalendarDate(publishedAt, config.timeZone), language),
    description: await buildDescription(database, body),
    imageUrl: getImageUrl(config, 'images', imageId),
    body,
  };
}

async function loadPageArticle({ database }, slug, language) {
  const { title, body } = requireRecord(
    await findPublishedPage(database, { slug, language }),
    'Page',
  );
  return { title, description: await buildDescription(database, body), body };
}

const isSlug = text => /^[\w-]+$/.test(text);

/** Keyed by the path segment that the web page and the app's deep link share. */
export const ARTICLE_SOURCES = {
  projects: { isValidId: isUuid, loadArticle: loadProjectArticle },
  news: { isValidId: isUuid, loadArticle: loadNewsArticle },
  pages: { isValidId: isSlug, loadArticle: loadPageArticle },
};
