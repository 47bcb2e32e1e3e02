export function registerStaffDashboardRoutes() {}
