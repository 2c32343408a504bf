export async function seedDeviations() {}
