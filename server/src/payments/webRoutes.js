export function registerPaymentWebRoutes() {}
