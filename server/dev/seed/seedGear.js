export async function seedGear() {}
