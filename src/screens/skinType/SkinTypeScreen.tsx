export function SkinTypeScreen() {
  return null;
}
