import { Matrix, solve } from 'ml-matrix';

import type { Coordinates } from '../../../src/schemas/common';
import {
  evaluateSeasonalFunction,
  evaluateSphericalBasis,
  type SeasonalField,
} from '../../src/forecast/climate/harmonics';

export interface MonthlySample extends Coordinates {
  /** Twelve values, each valid at mid-month. */
  monthlyValues: number[];
  weight: number;
}

/** The seasonal functions are orthogonal over twelve months, so each is fitted on its own. */
function calculateSeasonalAmplitude(monthlyValues: number[], termIndex: number): number {
  const projection = monthlyValues.reduce(
    (sum, value, month) => sum + value * evaluateSeasonalFunction(termIndex, (month + 0.5) / 12),
    0,
  );
  return projection / (termIndex === 0 ? 12 : 6);
}

/** Weighted least squares. `degrees[i]` is the spherical degree of the i-th seasonal term. */
export function fitSeasonalField(samples: MonthlySample[], degrees: number[]): SeasonalField {
  const rowScales = samples.map(({ weight }) => Math.sqrt(weight));
  const terms = degrees.map((degree, termIndex) => {
    const design = new Matrix(samples.map((sample) => evaluateSphericalBasis(sample, degree)));
    const amplitudes = Matrix.columnVector(
      samples.map(({ monthlyValues }) => calculateSeasonalAmplitude(monthlyValues, termIndex)),
    );
    design.mulColumnVector(rowScales);
    amplitudes.mulColumnVector(rowScales);
    const transposed = design.transpose();
    const coefficients = solve(transposed.mmul(design), transposed.mmul(amplitudes));
    return coefficients.to1DArray().map((value) => Number(value.toFixed(3)));
  });
  return { terms };
}
