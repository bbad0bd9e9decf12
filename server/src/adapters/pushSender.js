export function createPushSender() {
  return null;
}
