export function NewPlanScreen() {
  return null;
}
