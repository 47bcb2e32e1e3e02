export function registerMessageRoutes() {}
