export async function seedChemicals() {}
