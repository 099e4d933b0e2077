import type { AnalysedLine } from '../roles/analysed-line';
import { sumWeights, type Weights } from '../roles/scores';

/** A run of lines, up to but not including `endIndex`. Those at `gapIndexes` are headings, captions and the like. */
export interface PageList {
  readonly startIndex: number;
  readonly endIndex: number;
  readonly gapIndexes: ReadonlySet<number>;
  readonly score: number;
}

/**
 * Returns the run of `lines` outside `otherList` that has the greatest score (Kadane's algorithm). The run is empty if
 * none scores above 0.
 */
export function findList(lines: readonly AnalysedLine[], weights: Weights, otherList?: PageList): PageList {
  const scores = lines.map(({ evidence }) => sumWeights(evidence, weights));
  const gapIndexes = new Set<number>();
  let run = { startIndex: 0, score: -Infinity };
  let bestRun = { startIndex: 0, endIndex: 0, score: 0 };
  scores.forEach(([first, row, gap], index) => {
    if (otherList !== undefined && index >= otherList.startIndex && index < otherList.endIndex) {
      run.score = -Infinity;
      return;
    }
    const rowRun = first > run.score ? { startIndex: index, score: first + row } : { ...run, score: run.score + row };
    const [, , , next = 0] = scores[index + 1] ?? [];
    const score = rowRun.score + next;
    if (score > bestRun.score) bestRun = { ...rowRun, endIndex: index + 1, score };
    const isGap = run.score + gap > rowRun.score;
    if (isGap) gapIndexes.add(index);
    // Only rows add to a list, however many ingredients a cooking mode repeats between its steps.
    run = isGap ? { ...run, score: run.score + Math.min(gap, 0) } : rowRun;
  });
  gapIndexes.delete(bestRun.endIndex - 1);
  return { ...bestRun, gapIndexes };
}
