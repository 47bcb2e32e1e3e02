export function registerStaffMemberRoutes() {}
