export function registerErasureRoutes() {}
