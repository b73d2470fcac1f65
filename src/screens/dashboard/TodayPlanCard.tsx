export function TodayPlanCard() {
  return null;
}
