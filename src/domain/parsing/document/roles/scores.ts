/** What a line is within a list. */
type ListState = 'ingredientHeading' | 'ingredient' | 'stepHeading' | 'step';

export type ListScores = Readonly<Record<ListState, number>>;

/** Where a line stands: in a list, in an aside that interrupts one, or around the lists. */
export type State = ListState | 'ingredientAside' | 'stepAside' | 'before' | 'between' | 'after';

/** A row of four weights for each piece of evidence. */
export type Weights = Readonly<Record<string, readonly [number, number, number, number]>>;

/**
 * What each piece of evidence adds to a line's score in each `ListState`. A line outside the lists scores 0.
 * The columns are: ingredient heading, ingredient, step heading, step.
 */
const EVIDENCE_SCORES = {
  // Wording
  ingredientsHeading: [16, -30, -30, -30],
  stepsHeading: [-30, -30, 16, -30],
  otherHeading: [-20, -30, -20, -30],
  sectionPhrase: [7, -3, 7, -3],
  sectionNoun: [6, -2, 6, -1],
  componentNoun: [2, 0, 1, -1],
  singleNoun: [1, -1, 2, -1],
  measure: [-7, 6, -8, -3],
  count: [-8, 3, -6, -2],
  food: [1, 3, -2, 0],
  onlyFood: [-4, 0, 0, -2],
  nameless: [0, -4, 0, 0],
  qualifier: [-2, 2, -1, 1],
  timing: [-2, -3, -1, 3],
  instruction: [-2, -3, 5, 7],
  laterInstruction: [0, -2, 0, 2],
  cookingVerb: [0, -2, 0, 2],
  kitchenWord: [0, -2, 0, 3],
  directionWord: [-2, -5, 1, 1],
  narrative: [-2, -3, -1, -1],
  // Shape
  fewWords: [-4, 1, -4, -1],
  someWords: [-6, 1, -5, 0],
  manyWords: [-12, -2, -12, 0],
  clause: [-1, 0, 0, 1],
  sentence: [-8, -1, -8, 1],
  question: [0, -4, 0, -5],
  // Markup
  markedHeading: [9, -8, 9, -8],
  colon: [10, -8, 7, -3],
  upperCase: [8, -1, 3, -1],
  titleCase: [1, 0, 3, -1],
  knownIngredient: [-30, 30, -30, -30],
  bullet: [-4, 5, -4, 1],
  number: [-6, 0, -6, 4],
  // Neighbours
  aboveList: [5, -4, 2, -3],
  lastBullet: [0, 7, 0, 0],
  aboveAmount: [3, 0, 0, 0],
  aboveSentence: [-1, 0, 3, -1],
  unlistedSentence: [0, -9, 0, 0],
  partName: [6, 0, 0, 0],
  repeated: [-6, -4, -10, -10],
  outsideList: [0, -4, 0, 0],
  loneSentence: [0, -4, 0, 0],
  withinStep: [-6, -10, 0, 6],
  // Topic, in notes only
  listedFood: [-4, -4, 2, 2],
  location: [-2, -5, 1, 1],
  verbAsNoun: [0, 6, -7, -8],
  smallTalk: [0, -4, -4, -3],
  offTopic: [0, 0, -2, -4],
  finalEmoji: [0, -3, 0, -4],
  // Position
  inList: [0, 0, 1, 0],
  aboveHeadings: [-2, -8, -6, -8],
  underIngredients: [4, 3, 0, 0],
  aboveStepsHeading: [0, 2, -8, -8],
  aboveReferences: [0, -8, 0, -4],
  underSteps: [0, -2, 3, 3],
  underAside: [-4, -8, -4, -1],
  underNotes: [-8, -14, -8, -14],
  afterEnd: [0, -4, -2, -4],
} as const satisfies Weights;

export type LineEvidence = keyof typeof EVIDENCE_SCORES;

/** Returns the sum of each column of `weights` over the rows that `evidence` names. */
export function sumWeights(evidence: readonly string[], weights: Weights): Weights[string] {
  const sums: [number, number, number, number] = [0, 0, 0, 0];
  for (const name of evidence) {
    const row = weights[name];
    if (row === undefined) continue;
    sums[0] += row[0];
    sums[1] += row[1];
    sums[2] += row[2];
    sums[3] += row[3];
  }
  return sums;
}

export function scoreLine(evidence: readonly string[]): ListScores {
  const [ingredientHeading, ingredient, stepHeading, step] = sumWeights(evidence, EVIDENCE_SCORES);
  return { ingredientHeading, ingredient, stepHeading, step };
}

/**
 * The cost of going from the state of one line to that of the next. A transition that is not listed is impossible.
 * A note may list each component's ingredients above its steps, or its steps first.
 */
export const TRANSITION_COSTS: Readonly<Record<State, Readonly<Partial<Record<State, number>>>>> = {
  before: { before: 0, ingredientHeading: 0, ingredient: 0, stepHeading: 3, step: 3 },
  ingredientHeading: { ingredientHeading: 1, ingredient: 0, ingredientAside: 2, stepHeading: 10 },
  ingredient: {
    ingredient: 0,
    ingredientHeading: 0,
    ingredientAside: 3,
    between: 2,
    stepHeading: 0,
    step: 0,
    after: 2,
  },
  ingredientAside: { ingredientAside: 0.5, ingredient: 2, ingredientHeading: 0 },
  between: { between: 0.5, stepHeading: 0, step: 0 },
  stepHeading: { stepHeading: 1, step: 0, stepAside: 2, ingredientHeading: 6 },
  step: { step: 0, stepHeading: 0, stepAside: 4, ingredientHeading: 6, ingredient: 14, after: 0 },
  stepAside: { stepAside: 0.5, step: 2, stepHeading: 1, ingredientHeading: 6 },
  after: { after: 0 },
};
