export function LogExposureScreen() {
  return null;
}
