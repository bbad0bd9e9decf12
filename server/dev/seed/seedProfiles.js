export async function seedProfiles() {}
