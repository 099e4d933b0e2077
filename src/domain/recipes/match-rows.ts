export type KeyGetter<Row> = (row: Row) => string | null;

/** Maps `rows` to `candidates`, one to one. Each of `keyGetters` in turn pairs the remaining ones that have equal keys. */
export function matchRows<Row, Candidate extends Row>(
  rows: readonly Row[],
  candidates: readonly Candidate[],
  keyGetters: readonly KeyGetter<Row>[],
): Map<Row, Candidate> {
  const matches = new Map<Row, Candidate>();
  const remainingCandidates = new Set(candidates);
  for (const getKey of keyGetters) {
    const candidateKeys = new Map(candidates.map((candidate) => [candidate, getKey(candidate)]));
    for (const row of rows) {
      if (matches.has(row)) continue;
      const key = getKey(row);
      const match = [...remainingCandidates].find((candidate) => candidateKeys.get(candidate) === key);
      if (match === undefined) continue;
      matches.set(row, match);
      remainingCandidates.delete(match);
    }
  }
  return matches;
}
