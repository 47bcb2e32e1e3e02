import { mkdir, opendir, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { listContentImageIds } from '../content/imageReferences.js';
import { addToInstant } from '../lib/dates.js';
import { isUuid } from '../lib/text.js';

// A file is stored before the row that references it, and an editor may save a
// form long after uploading its file.
const GRACE_PERIOD_DAYS = 7;

const listColumnValues = (tableName, column) => database =>
  database(tableName).whereNotNull(column).pluck(column);

const COLLECTIONS = [
  { name: 'photos', listIds: listColumnValues('users', 'photo_id') },
  {
    name: 'attachments',
    listIds: listColumnValues('messages', 'attachment_id'),
  },
  { name: 'reports', listIds: listColumnValues('reports', 'file_id') },
  // An editor can move an image between texts, so its grace period starts at
  // the last run that found a reference, which its directory's mtime records.
  { name: 'images', listIds: listContentImageIds, tracksLastUse: true },
];

async function purgeCollection(
  { config, database, clock },
  { name, listIds, tracksLastUse },
) {
  const now = clock.now();
  const modifiedBefore = addToInstant(now, { days: -GRACE_PERIOD_DAYS });
  const referencedIds = new Set(await listIds(database));
  const directory = path.join(config.mediaDirectory, name);
  await mkdir(directory, { recursive: true });
  for await (const entry of await opendir(directory)) {
    const id = path.parse(entry.name).name;
    const entryPath = path.join(directory, entry.name);
    if (referencedIds.has(id)) {
      if (tracksLastUse) {
        await utimes(entryPath, now, now);
      }
    } else if (isUuid(id) && (await stat(entryPath)).mtime < modifiedBefore) {
      await rm(entryPath, { recursive: true, force: true });
    }
  }
}

/** Deletes the files that no row references: replaced, removed, never saved, or left by a crash. */
export async function purgeOrphanedMedia(context) {
  for (const collection of COLLECTIONS) {
    await purgeCollection(context, collection);
  }
}
