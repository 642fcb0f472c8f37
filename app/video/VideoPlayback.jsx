export function VideoPlayback() {
  return null;
}
