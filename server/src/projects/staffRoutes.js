export function registerStaffProjectRoutes() {}
