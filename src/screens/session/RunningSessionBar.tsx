export function RunningSessionBar() {
  return null;
}
