export function registerProjectRoutes() {}
