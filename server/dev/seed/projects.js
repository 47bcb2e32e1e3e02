import { addToDate, getToday } from '../../src/lib/dates.js';
import { storeArtwork } from './artwork.js';
import { buildPublication } from './buildPublication.js';
import { PROJECT_CATALOG } from './projectCatalog.js';

const PLANNED_START_DELAY_DAYS = 120;

function storeProjectImages(config, { domain, updates }) {
  const hasUpdateImages = updates.some(update => update.imageCount);
  return Promise.all([
    storeArtwork(config, domain),
    hasUpdateImages && storeArtwork(config, domain, { mirrored: true }),
  ]);
}

async function seedProject(context, entry, [coverId, mirroredImageId]) {
  const { database, clock } = context;
  const { updates, ageDays, fundedPercent, ...fields } = entry;
  const today = getToday(context);
  const [project] = await database('projects')
    .insert({
      ...fields,
      ...buildPublication(clock, ageDays),
      coverId,
      startDate: addToDate(today, {
        days: fields.status === 'planned' ? PLANNED_START_DELAY_DAYS : -ageDays,
      }),
    })
    .returning('id');
  for (const { title, body, imageCount = 0, ...update } of updates) {
    await database('project_updates').insert({
      ...buildPublication(clock, update.ageDays),
      projectId: project.id,
      date: addToDate(today, { days: -update.ageDays }),
      title,
      body,
      imageIds: [mirroredImageId, coverId].slice(0, imageCount),
    });
  }
}

export async function seedProjects(context) {
  const imageIdsByProject = await Promise.all(
    PROJECT_CATALOG.map(entry => storeProjectImages(context.config, entry)),
  );
  for (const [index, entry] of PROJECT_CATALOG.entries()) {
    await seedProject(context, entry, imageIdsByProject[index]);
  }
}
