type TimeKey = string | number;

interface MemoEntry<Result> {
  dependencies: readonly unknown[];
  result: Result;
}

/**
 * Keeps a result for each `owner` and `timeKey` until one of its dependencies changes identity.
 * Around midnight callers ask for different times, and must not evict each other's result.
 */
export function createKeyedMemo<Result>() {
  const entriesByOwner = new WeakMap<object, Map<TimeKey, MemoEntry<Result>>>();

  return (
    owner: object,
    timeKey: TimeKey,
    dependencies: readonly unknown[],
    calculate: () => Result,
  ): Result => {
    const entries = entriesByOwner.get(owner) ?? new Map<TimeKey, MemoEntry<Result>>();
    const entry = entries.get(timeKey);
    const isCurrent =
      entry?.dependencies.length === dependencies.length &&
      entry.dependencies.every((value, index) => value === dependencies[index]);
    if (isCurrent) return entry.result;
    const result = calculate();
    entriesByOwner.set(owner, entries.set(timeKey, { dependencies, result }));
    return result;
  };
}
