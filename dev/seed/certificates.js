export async function seedCertificates() {}
