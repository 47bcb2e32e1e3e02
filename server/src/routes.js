import { registerAccountRoutes } from './accounts/routes.js';
import { registerStaffImageRoutes } from './content/imageRoutes.js';
import { registerStaffDashboardRoutes } from './dashboard/staffRoutes.js';
import { registerDonationRoutes } from './donations/routes.js';
import { registerStaffDonationRoutes } from './donations/staffRoutes.js';
import { registerErasureRoutes } from './erasure/routes.js';
import { registerErasureWebRoutes } from './erasure/webRoutes.js';
import { registerExpenseRoutes } from './expenses/routes.js';
import { registerStaffExpenseRoutes } from './expenses/staffRoutes.js';
import { registerFlagRoutes } from './flags/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import { registerHomeRoutes } from './home/routes.js';
import { registerStaffLedgerRoutes } from './ledger/staffRoutes.js';
import { registerStaffMemberRoutes } from './members/staffRoutes.js';
import { registerMembershipRoutes } from './memberships/routes.js';
import { registerStaffPlanRoutes } from './memberships/staffRoutes.js';
import { registerMessageRoutes } from './messages/routes.js';
import { registerStaffMessageRoutes } from './messages/staffRoutes.js';
import { registerNewsRoutes } from './news/routes.js';
import { registerStaffNewsRoutes } from './news/staffRoutes.js';
import { registerNotificationRoutes } from './notifications/routes.js';
import { registerNotificationWebRoutes } from './notifications/webRoutes.js';
import { registerPageRoutes } from './pages/routes.js';
import { registerStaffPageRoutes } from './pages/staffRoutes.js';
import { registerPaymentRoutes } from './payments/routes.js';
import { registerStaffPaymentRoutes } from './payments/staffRoutes.js';
import { registerPaymentWebRoutes } from './payments/webRoutes.js';
import { registerProjectRoutes } from './projects/routes.js';
import { registerStaffProjectRoutes } from './projects/staffRoutes.js';
import { registerReportRoutes } from './reports/routes.js';
import { registerStaffReportRoutes } from './reports/staffRoutes.js';
import { registerSearchRoutes } from './search/routes.js';
import { registerConfigRoutes } from './settings/routes.js';
import { registerStaffSettingsRoutes } from './settings/staffRoutes.js';
import { registerSharingWebRoutes } from './sharing/webRoutes.js';
import { registerStaffRoutes } from './staff/routes.js';
import { registerTransferRoutes } from './transfers/routes.js';
import { registerStaffTransferRoutes } from './transfers/staffRoutes.js';

/** Registers the JSON routes that openapi.yaml describes. */
export function registerApiRoutes(router, context) {
  registerHealthRoutes(router, context);
  registerHomeRoutes(router, context);
  registerConfigRoutes(router, context);
  registerProjectRoutes(router, context);
  registerDonationRoutes(router, context);
  registerNewsRoutes(router, context);
  registerReportRoutes(router, context);
  registerPageRoutes(router, context);
  registerSearchRoutes(router, context);
  registerFlagRoutes(router, context);
  registerPaymentRoutes(router, context);
  registerTransferRoutes(router, context);
  registerExpenseRoutes(router, context);
  registerAccountRoutes(router, context);
  registerErasureRoutes(router, context);
  registerMembershipRoutes(router, context);
  registerMessageRoutes(router, context);
  registerNotificationRoutes(router, context);

  registerStaffRoutes(router, context);
  registerStaffDashboardRoutes(router, context);
  registerStaffSettingsRoutes(router, context);
  registerStaffImageRoutes(router, context);
  registerStaffProjectRoutes(router, context);
  registerStaffNewsRoutes(router, context);
  registerStaffReportRoutes(router, context);
  registerStaffPageRoutes(router, context);
  registerStaffDonationRoutes(router, context);
  registerStaffMessageRoutes(router, context);
  // The ledger's literal paths must precede /staff/payments/:id.
  registerStaffLedgerRoutes(router, context);
  registerStaffPaymentRoutes(router, context);
  registerStaffTransferRoutes(router, context);
  registerStaffExpenseRoutes(router, context);
  registerStaffMemberRoutes(router, context);
  registerStaffPlanRoutes(router, context);
}

/** Registers the HTML pages under /web. */
export function registerWebRoutes(router, context) {
  registerPaymentWebRoutes(router, context);
  registerErasureWebRoutes(router, context);
  registerSharingWebRoutes(router, context);
  registerNotificationWebRoutes(router, context);
}
