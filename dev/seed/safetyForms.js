export async function seedSafetyForms() {}
