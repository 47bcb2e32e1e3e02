export function registerStaffMessageRoutes() {}
