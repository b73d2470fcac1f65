export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Interpolates between ranks. `fraction` is 0 for the minimum and 1 for the maximum. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = Float64Array.from(values).sort();
  const rank = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(rank)] ?? Number.NaN;
  const upper = sortedValues[Math.ceil(rank)] ?? Number.NaN;
  return lower + (upper - lower) * (rank % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}

/** The items whose rank by `getKey`, ascending, lies between two fractions of their count. */
export function selectRankRange<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
  [fromFraction, toFraction]: readonly [number, number],
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => left.key - right.key)
    .slice(Math.floor(items.length * fromFraction), Math.ceil(items.length * toFraction))
    .map(({ item }) => item);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Soft threshold: 0 within `tolerance` of zero, and the excess beyond it. */
export function subtractTolerance(value: number, tolerance: number): number {
  return value - clampValue(value, -tolerance, tolerance);
}
