export function registerStaffDonationRoutes() {}
