import { storeReportFile } from '../../src/reports/files.js';
import { storeArtwork } from './artwork.js';
import { buildPublication } from './buildPublication.js';
import { NEWS_ITEMS } from './publications/news.js';
import { ENGLISH_PAGES } from './publications/pagesEn.js';
import { FRENCH_PAGES } from './publications/pagesFr.js';
import { renderReportPdf } from './publications/reportPdf.js';
import { listSampleReports } from './publications/reports.js';

async function seedNews({ config, database, clock }) {
  const rows = NEWS_ITEMS.map(async ({ title, domain, ageDays, body }) => {
    const imageId = await storeArtwork(config, domain, { mirrored: true });
    return {
      ...buildPublication(clock, ageDays),
      title,
      imageId,
      body: body.replace('{image}', `/media/images/${imageId}/large.webp`),
    };
  });
  await database('news_items').insert(await Promise.all(rows));
}

async function seedReports({ config, database, clock }) {
  for (const report of listSampleReports(clock.now().getUTCFullYear() - 1)) {
    await database('reports').insert({
      ...buildPublication(clock, report.ageDays),
      ...(await storeReportFile(config, await renderReportPdf(report))),
      title: report.title,
      periodLabel: report.periodLabel,
    });
  }
}

function seedPages({ database, clock }, language, pages) {
  return database('pages').insert(
    pages.map((page, sortOrder) => ({
      ...buildPublication(clock, 40),
      ...page,
      language,
      sortOrder,
    })),
  );
}

export async function seedPublications(context) {
  await seedNews(context);
  await seedReports(context);
  await seedPages(context, 'en', ENGLISH_PAGES);
  await seedPages(context, 'fr', FRENCH_PAGES);
}
