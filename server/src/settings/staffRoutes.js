export function registerStaffSettingsRoutes() {}
