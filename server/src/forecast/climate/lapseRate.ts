const LAPSE_RATE_C_PER_M = 0.0065;

/** Moves a temperature from one elevation to another along the standard lapse rate. */
export function correctForElevation(tempC: number, fromM: number, toM: number): number {
  return tempC + LAPSE_RATE_C_PER_M * (fromM - toM);
}
