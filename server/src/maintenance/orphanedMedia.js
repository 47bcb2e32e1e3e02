import { mkdir, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { addToInstant } from '../lib/dates.js';

// A file is stored before the row that references it, and an editor may save a
// report long after uploading its PDF.
const GRACE_PERIOD_DAYS = 7;

// `images` is absent: rich text and cached pages reference those by URL.
const REFERENCE_BY_COLLECTION = {
  photos: { tableName: 'users', column: 'photo_id' },
  attachments: { tableName: 'messages', column: 'attachment_id' },
  reports: { tableName: 'reports', column: 'file_id' },
};

async function purgeDirectory(directory, { referencedIds, modifiedBefore }) {
  await mkdir(directory, { recursive: true });
  for await (const { name } of await opendir(directory)) {
    const id = path.parse(name).name;
    if (referencedIds.has(id) || !z.guid().safeParse(id).success) {
      continue;
    }
    const entryPath = path.join(directory, name);
    if ((await stat(entryPath)).mtime < modifiedBefore) {
      await rm(entryPath, { recursive: true, force: true });
    }
  }
}

/** Deletes the files that no row references, as left by a crash or a replaced report. */
export async function purgeOrphanedMedia({ config, database, clock }) {
  const modifiedBefore = addToInstant(clock.now(), {
    days: -GRACE_PERIOD_DAYS,
  });
  for (const [collection, { tableName, column }] of Object.entries(
    REFERENCE_BY_COLLECTION,
  )) {
    const ids = await database(tableName).whereNotNull(column).pluck(column);
    await purgeDirectory(path.join(config.mediaDirectory, collection), {
      referencedIds: new Set(ids),
      modifiedBefore,
    });
  }
}
