import { listRecentWallEntries } from '../donations/wall.js';
import { requireRecord } from '../lib/errors.js';
import { resolveImageUrls } from '../lib/richText.js';
import { getShareUrl } from '../sharing/urls.js';
import {
  findPublishedProject,
  listProjects,
  listProjectUpdates,
} from './repository.js';
import {
  serializeProjectSummary,
  serializeProjectUpdate,
} from './serialization.js';

const RECENT_DONATION_COUNT = 5;

export function registerProjectRoutes(router, { database, config }) {
  router.get('/projects', async (request, response) => {
    response.json(
      await listProjects(database, {
        ...request.query,
        mapRow: project => serializeProjectSummary(config, project),
      }),
    );
  });

  router.get('/projects/:id', async (request, response) => {
    const projectId = request.params.id;
    const [project, updates, recentDonations] = await Promise.all([
      findPublishedProject(database, projectId),
      listProjectUpdates(database, projectId),
      listRecentWallEntries(database, {
        projectId,
        count: RECENT_DONATION_COUNT,
      }),
    ]);
    requireRecord(project, 'Project');
    response.json({
      ...serializeProjectSummary(config, project),
      body: resolveImageUrls(config, project.body),
      shareUrl: getShareUrl(config, 'projects', project.id),
      updates: updates.map(update => serializeProjectUpdate(config, update)),
      recentDonations,
    });
  });
}
