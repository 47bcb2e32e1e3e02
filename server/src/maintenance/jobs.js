import { purgeIdleSessions } from '../accounts/sessions.js';
import { purgeExpiredRateLimits } from '../lib/rateLimits.js';
import { purgeExpiredStaffSessions } from '../staff/sessions.js';
import { purgeOrphanedMedia } from './orphanedMedia.js';

export const maintenanceJobs = {
  purgeExpiredRecords: {
    schedule: '17 * * * *',
    async run(context) {
      await purgeIdleSessions(context);
      await purgeExpiredStaffSessions(context);
      await purgeExpiredRateLimits(context.database);
    },
  },
  purgeOrphanedMedia: { schedule: '50 2 * * *', run: purgeOrphanedMedia },
};
