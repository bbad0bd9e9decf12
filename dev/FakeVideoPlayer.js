export function FakeVideoPlayer() {
  return null;
}
