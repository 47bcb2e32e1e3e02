export function registerStaffRoutes() {}
