import maxBy from 'lodash/maxBy';

import { type AnalysedLine, hasEvidence } from './analysed-line';
import { type State, TRANSITION_COSTS } from './scores';

/** The best states of the lines so far that end in `state`, as a list linked from the last line. */
interface Path {
  readonly state: State;
  readonly score: number;
  readonly previous: Path | null;
}

/** The cost of ending on a heading, which would head nothing. */
const FINAL_HEADING_COST = 12;
/** The cost of a list that continues after a heading such as "Equipment". */
const HEADED_ASIDE_COST = 4;

function extendPaths(paths: readonly Path[], line: AnalysedLine): Path[] {
  const asideScore = hasEvidence(line, 'otherHeading') ? -HEADED_ASIDE_COST : 0;
  const lineScores: Partial<Record<State, number>> = {
    ...line.scores,
    ingredientAside: asideScore,
    stepAside: asideScore,
  };
  const pathsByState: Partial<Record<State, Path>> = {};
  for (const previous of paths) {
    const costs = TRANSITION_COSTS[previous.state];
    for (const state of Object.keys(costs) as State[]) {
      const score = previous.score - (costs[state] ?? 0) + (lineScores[state] ?? 0);
      if (score > (pathsByState[state]?.score ?? -Infinity)) pathsByState[state] = { state, score, previous };
    }
  }
  return Object.values(pathsByState);
}

/** Returns the state of each line that maximises the sum of scores less `TRANSITION_COSTS` (the Viterbi algorithm). */
export function findBestPath(lines: readonly AnalysedLine[]): State[] {
  let paths: Path[] = [{ state: 'before', score: 0, previous: null }];
  for (const line of lines) paths = extendPaths(paths, line);

  const states: State[] = [];
  const bestPath = maxBy(paths, ({ state, score }) => score - (state.endsWith('Heading') ? FINAL_HEADING_COST : 0));
  for (let path = bestPath; path?.previous; path = path.previous) states.push(path.state);
  return states.reverse();
}
