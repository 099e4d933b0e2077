const MAX_CACHE_SIZE = 2_000;

/** Memoises the pure function `compute` by `getKey`. The cache is emptied when it is full, so its size is bounded. */
export function memoizeRecent<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  getKey: (...args: Args) => string,
): (...args: Args) => Result {
  const resultsByKey = new Map<string, { readonly result: Result }>();
  return (...args) => {
    const key = getKey(...args);
    const cached = resultsByKey.get(key);
    if (cached !== undefined) return cached.result;
    if (resultsByKey.size >= MAX_CACHE_SIZE) resultsByKey.clear();
    const result = compute(...args);
    resultsByKey.set(key, { result });
    return result;
  };
}
