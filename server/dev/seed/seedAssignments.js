export async function seedAssignments() {}
