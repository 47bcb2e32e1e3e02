export function registerStaffReportRoutes() {}
