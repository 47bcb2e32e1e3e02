export async function buildBackOffice() {}
