export function registerErasureWebRoutes() {}
