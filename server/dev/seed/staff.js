export const STAFF_LOGINS = [];

export async function seedStaffUsers() {}

export async function seedSettings() {}
