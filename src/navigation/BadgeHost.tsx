export function BadgeHost() {
  return null;
}
