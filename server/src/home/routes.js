export function registerHomeRoutes() {}
