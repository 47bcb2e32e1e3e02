export function registerStaffPaymentRoutes() {}
