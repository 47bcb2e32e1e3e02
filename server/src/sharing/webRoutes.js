export function registerSharingWebRoutes() {}
