export function createFileStorage() {
  return {};
}
