export function ReportBurnScreen() {
  return null;
}
