export function registerTransferRoutes() {}
