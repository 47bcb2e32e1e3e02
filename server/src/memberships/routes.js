export function registerMembershipRoutes() {}
