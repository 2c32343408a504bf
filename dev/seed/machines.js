export async function seedMachines() {}
