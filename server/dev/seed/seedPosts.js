export async function seedPosts() {}
