export function SessionHost() {
  return null;
}
