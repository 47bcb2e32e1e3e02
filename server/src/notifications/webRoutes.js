export function registerNotificationWebRoutes() {}
