export function PlanTabScreen() {
  return null;
}
