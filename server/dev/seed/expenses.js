export async function seedExpenses() {}
