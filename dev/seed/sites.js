export async function seedSites() {}
