export function PlanHost() {
  return null;
}
