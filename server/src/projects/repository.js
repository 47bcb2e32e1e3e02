import { fetchPage } from '../lib/pagination.js';
import { prepareStatement } from '../lib/preparedStatements.js';

export const DONATABLE_STATUSES = ['planned', 'ongoing'];

const FEATURED_PROJECT_COUNT = 6;

const SUMMARY_COLUMNS = [
  'id',
  'title',
  'summary',
  'domain',
  'status',
  'goalMinor',
  'currency',
  'locationText',
  'coverId',
  'startDate',
  'publishedAt',
  'updatedAt',
].map(column => `projects.${column}`);

/** Builds a query of published projects with their running totals, for serializeProjectSummary. */
function selectPublishedProjects(database) {
  return database('projects')
    .leftJoin('donation_totals', 'donation_totals.projectId', 'projects.id')
    .select(...SUMMARY_COLUMNS, 'eurMinor', 'xofMinor', 'donationCount')
    .where('projects.published', true);
}

export function listProjects(database, options) {
  const { domain, status, acceptsDonations, ...pageOptions } = options;
  const query = selectPublishedProjects(database);
  if (domain) {
    query.where({ domain });
  }
  if (status) {
    query.where({ status });
  }
  if (acceptsDonations !== undefined) {
    query.where(
      'status',
      acceptsDonations ? 'in' : 'not in',
      DONATABLE_STATUSES,
    );
  }
  return fetchPage(query, {
    ...pageOptions,
    orderBy: { publishedAt: 'projects.published_at', id: 'projects.id' },
  });
}

/** Returns the featured projects, or the newest ones when none is featured. */
export async function listFeaturedProjects(database) {
  const projects = await selectPublishedProjects(database)
    .select('featured')
    .orderByRaw('featured DESC, published_at DESC, id DESC')
    .limit(FEATURED_PROJECT_COUNT);
  return projects.filter(({ featured }) => featured === projects[0].featured);
}

export function findPublishedProject(database, projectId) {
  return selectPublishedProjects(database)
    .where('projects.id', projectId)
    .first('projects.body')
    .modify(prepareStatement, 'findPublishedProject');
}

export function listProjectUpdates(database, projectId) {
  return database('project_updates')
    .select('id', 'projectId', 'date', 'title', 'body', 'imageIds')
    .where({ projectId, published: true })
    .orderByRaw('date DESC, published_at DESC, id DESC')
    .modify(prepareStatement, 'listProjectUpdates');
}
