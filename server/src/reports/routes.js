import { requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';
import { getReportPath } from './files.js';
import { serializeReport } from './serialization.js';

export function registerReportRoutes(router, { config, database }) {
  const selectPublishedReports = () =>
    database('reports').where({ published: true });

  router.get('/reports', async (request, response) => {
    const page = await fetchPage(selectPublishedReports(), {
      cursor: request.query.cursor,
      limit: request.query.limit,
      orderBy: { publishedAt: 'published_at', id: 'id' },
      mapRow: row => serializeReport(config, row),
    });
    response.json(page);
  });

  router.get('/reports/:id/file', async (request, response) => {
    const report = requireRecord(
      await selectPublishedReports().where({ id: request.params.id }).first(),
      'Report',
    );
    // The path is the server's own, and MEDIA_DIRECTORY may lie under a dot directory.
    response.download(
      getReportPath(config, report.fileId),
      `${report.title.replace(/[/\\]/g, '-')}.pdf`,
      { dotfiles: 'allow' },
    );
  });
}
