export function registerStaffNewsRoutes() {}
