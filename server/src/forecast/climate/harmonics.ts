import type { Coordinates } from '../../../../src/schemas/common';

/**
 * A quantity over the globe and the year. `terms[i]` holds the spherical-harmonic coefficients of
 * the i-th seasonal function: 1, cos θ, sin θ, cos 2θ, sin 2θ and so on.
 */
export interface SeasonalField {
  terms: number[][];
}

const YEAR_MS = 365.2425 * 86_400_000;
const DEGREES_TO_RADIANS = Math.PI / 180;

/** The fraction of the year that has passed at `timeMs`, within a day of the calendar's. */
export function getYearFraction(timeMs: number): number {
  return (timeMs / YEAR_MS) % 1;
}

export function evaluateSeasonalFunction(termIndex: number, yearFraction: number): number {
  const angle = 2 * Math.PI * Math.ceil(termIndex / 2) * yearFraction;
  return termIndex > 0 && termIndex % 2 === 0 ? Math.sin(angle) : Math.cos(angle);
}

/**
 * The (maxDegree + 1)² real, normalised spherical harmonics at a point, ordered by degree, so that
 * the basis of a lower degree is a prefix.
 */
export function evaluateSphericalBasis({ lat, lon }: Coordinates, maxDegree: number): number[] {
  const sinLat = Math.sin(lat * DEGREES_TO_RADIANS);
  const cosLat = Math.cos(lat * DEGREES_TO_RADIANS);
  const basis = new Array<number>((maxDegree + 1) ** 2).fill(0);
  let sectoralValue = 1;
  for (let order = 0; order <= maxDegree; order++) {
    if (order > 0) sectoralValue *= Math.sqrt(1 + 1 / (2 * order)) * cosLat;
    const cosLon = Math.cos(order * lon * DEGREES_TO_RADIANS);
    const sinLon = Math.sin(order * lon * DEGREES_TO_RADIANS);
    // The three-term recurrence of the associated Legendre functions, upward in degree.
    const getFactor = (degree: number) =>
      Math.sqrt((degree ** 2 - order ** 2) / (4 * degree ** 2 - 1));
    let [previous, current] = [0, sectoralValue];
    for (let degree = order; degree <= maxDegree; degree++) {
      basis[degree ** 2 + 2 * order] = current * cosLon;
      if (order > 0) basis[degree ** 2 + 2 * order - 1] = current * sinLon;
      const next = (sinLat * current - getFactor(degree) * previous) / getFactor(degree + 1);
      [previous, current] = [current, next];
    }
  }
  return basis;
}

/** The field at one point, as a function of the fraction of the year. */
export function createSeasonalCurve({ terms }: SeasonalField, coordinates: Coordinates) {
  const maxDegree = Math.sqrt(Math.max(...terms.map((term) => term.length))) - 1;
  const basis = evaluateSphericalBasis(coordinates, maxDegree);
  const amplitudes = terms.map((term) =>
    term.reduce((sum, coefficient, index) => sum + coefficient * (basis[index] ?? 0), 0),
  );
  return (yearFraction: number) =>
    amplitudes.reduce(
      (sum, amplitude, index) => sum + amplitude * evaluateSeasonalFunction(index, yearFraction),
      0,
    );
}
