/** Absorbs binary floating-point error, so that a computed 7.5 never rounds as 7.499999. */
const ROUNDING_TOLERANCE = 1e-9;

export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + ROUNDING_TOLERANCE);
}

export function roundDown(value: number): number {
  return Math.floor(value + ROUNDING_TOLERANCE);
}
