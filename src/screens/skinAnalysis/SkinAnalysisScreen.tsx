export function SkinAnalysisScreen() {
  return null;
}
