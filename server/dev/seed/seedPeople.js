export async function seedPeople() {
  return {};
}
