export async function publishSigningKey() {}
