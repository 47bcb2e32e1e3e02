export async function seedDonations() {}
