export async function seedChecklistRuns() {}
