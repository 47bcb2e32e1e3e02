export function registerStaffPageRoutes() {}
