export async function seedCallouts() {}
