export function registerConfigRoutes() {}
