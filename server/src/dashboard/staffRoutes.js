import { sumDonationsByMonth } from './monthlyDonations.js';
import {
  countOpenTasks,
  countUsersByMembershipStatus,
  listMissingSetupSteps,
} from './repository.js';

export function registerStaffDashboardRoutes(router, context) {
  router.get('/staff/dashboard', async (request, response) => {
    const isAdmin = request.staffUser.role === 'admin';
    response.json({
      ...(await countOpenTasks(context.database)),
      missingSetupSteps: await listMissingSetupSteps(context.database),
      memberCounts: await countUsersByMembershipStatus(context),
      donationsByMonth: isAdmin
        ? await sumDonationsByMonth(context)
        : undefined,
    });
  });
}
