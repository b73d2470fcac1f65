/** Keeps one result for each key object, until one of its dependencies changes identity. */
export function createKeyedMemo<Result>() {
  const entries = new WeakMap<object, { dependencies: readonly unknown[]; result: Result }>();

  return (key: object, dependencies: readonly unknown[], calculate: () => Result): Result => {
    const entry = entries.get(key);
    const isCurrent =
      entry?.dependencies.length === dependencies.length &&
      entry.dependencies.every((value, index) => value === dependencies[index]);
    if (isCurrent) return entry.result;
    const result = calculate();
    entries.set(key, { dependencies, result });
    return result;
  };
}
