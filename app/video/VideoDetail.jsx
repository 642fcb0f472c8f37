export function VideoDetail() {
  return null;
}
