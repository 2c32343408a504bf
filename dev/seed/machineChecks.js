export async function seedMachineChecks() {}
