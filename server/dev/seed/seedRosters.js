export async function seedRosters() {}
