export async function seedCompanyMedia() {}
