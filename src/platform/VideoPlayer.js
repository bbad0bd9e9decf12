export function VideoPlayer() {
  return null;
}
