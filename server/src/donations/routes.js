export function registerDonationRoutes() {}
