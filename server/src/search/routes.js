export function registerSearchRoutes() {}
