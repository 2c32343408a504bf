export async function seedPayroll() {}
