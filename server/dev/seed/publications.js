export async function seedPublications() {}
