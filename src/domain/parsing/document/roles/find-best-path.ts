import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { type Evidence, EVIDENCE_SCORES, LIST_STATES, type State, TRANSITION_COSTS } from './scores';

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

export function scoreLine(evidence: readonly Evidence[], state: State): number {
  if (state.endsWith('Aside') && evidence.includes('otherHeading')) return -HEADED_ASIDE_COST;
  const column = LIST_STATES.findIndex((listState) => listState === state);
  return column === -1 ? 0 : sumBy(evidence, (name) => EVIDENCE_SCORES[name][column] ?? 0);
}

function extendPaths(paths: readonly Path[], evidence: readonly Evidence[]): Path[] {
  const pathsByState = new Map<State, Path>();
  for (const previous of paths) {
    for (const [state, cost] of Object.entries(TRANSITION_COSTS[previous.state]) as [State, number][]) {
      const score = previous.score - cost;
      if (score > (pathsByState.get(state)?.score ?? -Infinity)) pathsByState.set(state, { state, score, previous });
    }
  }
  return [...pathsByState.values()].map((path) => ({ ...path, score: path.score + scoreLine(evidence, path.state) }));
}

/** Returns the state of each line that maximises the sum of scores less `costs` (the Viterbi algorithm). */
export function findBestPath(evidenceByLine: readonly (readonly Evidence[])[]): State[] {
  let paths: Path[] = [{ state: 'before', score: 0, previous: null }];
  for (const evidence of evidenceByLine) paths = extendPaths(paths, evidence);

  const states: State[] = [];
  const bestPath = maxBy(paths, ({ state, score }) => score - (state.endsWith('Heading') ? FINAL_HEADING_COST : 0));
  for (let path = bestPath; path?.previous; path = path.previous) states.push(path.state);
  return states.reverse();
}
