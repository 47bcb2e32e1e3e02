import { registerContentRoutes } from '../content/routes.js';
import { parseRichText } from '../content/sanitizeRichText.js';
import {
  parseImageUrl,
  parseOptionalImageUrl,
} from '../content/uploadedFiles.js';
import { getToday } from '../lib/dates.js';
import { getImageUrl } from '../lib/images.js';
import { keepValue, parseFields } from '../lib/parseFields.js';
import { resolveImageUrls } from '../lib/richText.js';
import { parseRequiredText } from '../lib/text.js';
import { enqueueProjectUpdateNotifications } from '../notifications/broadcasts.js';
import { calculateProgress } from './serialization.js';

const PROJECT = {
  path: '/staff/projects',
  tableName: 'projects',
  resourceType: 'project',
  getDefaults: context => ({ status: 'planned', startDate: getToday(context) }),
  parseColumns: async ({ config }, body) => ({
    ...parseFields(body, {
      summary: parseRequiredText,
      body: parseRichText,
      locationText: parseRequiredText,
      domain: keepValue,
      status: keepValue,
      goalMinor: keepValue,
      currency: keepValue,
      startDate: keepValue,
      featured: keepValue,
    }),
    coverId: await parseOptionalImageUrl(config, body.coverUrl, 'coverUrl'),
  }),
  extendQuery: query =>
    query
      .leftJoin('donation_totals', 'donation_totals.project_id', 'projects.id')
      .select('eur_minor', 'xof_minor'),
  serializeFields: (config, row) => ({
    summary: row.summary,
    locationText: row.locationText,
    domain: row.domain,
    status: row.status,
    goalMinor: row.goalMinor,
    currency: row.currency,
    startDate: row.startDate,
    featured: row.featured,
    ...calculateProgress(row),
    body: resolveImageUrls(config, row.body),
    coverUrl: getImageUrl(config, 'images', row.coverId),
  }),
};

const PROJECT_UPDATE = {
  path: '/staff/project-updates',
  tableName: 'project_updates',
  resourceType: 'projectUpdate',
  enqueueNotifications: enqueueProjectUpdateNotifications,
  getDefaults: context => ({ date: getToday(context) }),
  parseColumns: async ({ config }, body) => ({
    ...parseFields(body, {
      projectId: keepValue,
      date: keepValue,
      body: parseRequiredText,
    }),
    imageIds:
      body.imageUrls &&
      (await Promise.all(
        body.imageUrls.map(url => parseImageUrl(config, url, 'imageUrls')),
      )),
  }),
  extendQuery: (query, { projectId }) =>
    query
      .join('projects', 'projects.id', 'project_updates.project_id')
      .where(projectId ? { projectId } : {})
      .select('projects.title as project_title'),
  serializeFields: (
    config,
    { projectId, projectTitle, date, body, imageIds },
  ) => ({
    projectId,
    projectTitle,
    date,
    body,
    imageUrls: imageIds.map(imageId => getImageUrl(config, 'images', imageId)),
  }),
};

export function registerStaffProjectRoutes(router, context) {
  registerContentRoutes(router, context, PROJECT);
  registerContentRoutes(router, context, PROJECT_UPDATE);
}
