export const USER_LOGINS = [];

export async function seedUsers() {}
