export function registerFlagRoutes() {}
