export function TrackerScreen() {
  return null;
}
