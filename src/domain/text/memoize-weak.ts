/** Memoises the pure function `compute` by the identity of its argument, for as long as that object lives. */
export function memoizeWeak<Key extends object, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const resultsByKey = new WeakMap<Key, Result>();
  return (key) => {
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(key));
    return resultsByKey.get(key) as Result;
  };
}
