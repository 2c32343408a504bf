export async function seedChecklistTemplates() {}
