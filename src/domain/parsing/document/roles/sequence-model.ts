import type { Layout, State } from './layouts';
import { COLUMNS, type Evidence, type TextKind, WEIGHTS } from './weights';

export type Scores = Record<(typeof COLUMNS)[number], number>;

/** The best states of the lines so far that end in `state`, as a list linked from the last line. */
interface Path {
  readonly state: State;
  readonly score: number;
  readonly previous?: Path;
}

/** Returns the weighted sum of `evidenceGroups` in each column. */
export function scoreLine(evidenceGroups: readonly Evidence[], textKind: TextKind): Scores {
  const sums = new Array<number>(COLUMNS.length).fill(0);
  for (const evidence of evidenceGroups) {
    let name: keyof Evidence;
    for (name in evidence) {
      const weights = evidence[name] && WEIGHTS[name]?.[textKind];
      if (!weights) continue;
      const value = Number(evidence[name]);
      for (let index = 0; index < weights.length; index++)
        sums[index] = (sums[index] ?? 0) + value * (weights[index] ?? 0);
    }
  }
  const scores = {} as Scores;
  COLUMNS.forEach((column, index) => (scores[column] = sums[index] ?? 0));
  // A gap adds nothing to a list, however many ingredients a cooking mode repeats between its steps.
  scores.ingredientGap = Math.min(scores.ingredientGap, 0);
  scores.stepGap = Math.min(scores.stepGap, 0);
  return scores;
}

/** Returns the state of each line that maximises the sum of scores and transition weights (the Viterbi algorithm). */
export function findBestPath(scoresByLine: readonly Scores[], layout: Layout): { states: State[]; score: number } {
  const header = { header: 0, ...layout.header };
  const transitions: Layout = { ...layout, start: { start: 0, title: 0 }, title: header, header, end: { end: 0 } };
  let paths: Partial<Record<State, Path>> = {
    header: { state: 'header', score: 0 },
    start: { state: 'start', score: 0 },
  };
  // The extra line takes the transition to `end`.
  for (const scores of [...scoresByLine, {}] as Partial<Scores & Record<State, number>>[]) {
    const previousPaths = Object.values(paths);
    paths = {};
    for (const previous of previousPaths) {
      const weights = transitions[previous.state] ?? {};
      const endScore =
        previous.state === 'ingredient' ? scores.ingredientsEnd : previous.state === 'step' ? scores.stepsEnd : 0;
      let state: State;
      for (state in weights) {
        const lineScore = state === 'between' || state === 'end' ? endScore : scores[state];
        const score = previous.score + (weights[state] ?? 0) + (lineScore ?? 0);
        if (score > (paths[state]?.score ?? -Infinity)) paths[state] = { state, score, previous };
      }
    }
  }
  const states: State[] = [];
  for (let path = paths.end?.previous; path?.previous; path = path.previous) states.push(path.state);
  return { states: states.reverse(), score: paths.end?.score ?? -Infinity };
}
