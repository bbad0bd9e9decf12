export async function seedOpportunities() {}
