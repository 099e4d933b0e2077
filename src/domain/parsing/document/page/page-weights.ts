// What a piece of evidence adds to the score of a list, in half log-odds. The columns apply when its line is: the first
// row, any row, a line between the rows, and the line after the last row.
import type { Weights } from '../roles/scores';

export const INGREDIENT_WEIGHTS = {
  any: [16, -7, -7, 0],
  // Wording
  measure: [0, 9, 0, -2],
  count: [0, 4, 0, -1],
  food: [0, 5, 0, -4],
  onlyFood: [0, 3, 0, 0],
  qualifier: [0, 3, 0, -1],
  lowerCase: [0, 3, 0, -3],
  unknownLanguage: [0, 2, 0, 0],
  nameless: [0, -10, 0, 0],
  sentence: [0, -3, 0, 2],
  narrative: [0, -3, 0, 1],
  controlWord: [0, -4, 0, 0],
  insertion: [0, -Infinity, 3, 2],
  // Markup and neighbours
  sectionHeading: [0, -8, 3, 0],
  numberedStep: [0, -15, -15, 0],
  bullet: [1, 2, 0, -2],
  newStyle: [3, -3, 0, 2],
  sameStyle: [-3, 1, 0, -2],
  afterAmount: [-4, 2, 0, 0],
  belowSectionPhrase: [0, 5, 0, 0],
  farFromMeasure: [0, -5, -3, 0],
  copiedIngredient: [0, -14, 0, 0],
  scaledCopy: [0, -Infinity, 0, 6],
  // Position
  partHeading: [0, -6, -4, 3],
  stepsHeading: [0, -Infinity, -Infinity, 0],
  underIngredients: [5, 1, 0, 0],
  underAside: [0, -3, 0, 0],
  inIngredientRegion: [0, 2, 0, -1],
} as const satisfies Weights;

export const STEP_WEIGHTS = {
  any: [16, -8, -5, 0],
  // Wording
  sentence: [2, 4, -5, 0],
  manyWords: [0, 3, -1, -2],
  fewWords: [0, -2, 2, 0],
  instruction: [1, 6, 0, -2],
  laterInstruction: [0, 3, 0, 0],
  cookingVerb: [0, 2, 0, 0],
  kitchenWord: [0, 1, 0, 0],
  timing: [0, 1, 0, 0],
  namesIngredient: [0, 1, -1, 0],
  unknownLanguage: [0, 3, 0, 0],
  narrative: [0, -3, 0, 0],
  muchNarrative: [0, -4, 0, 0],
  question: [0, -4, 0, 0],
  footer: [0, -5, -3, 4],
  remarkAboveStep: [0, 0, 6, 0],
  stepIngredient: [0, -10, 3, 0],
  insertion: [0, -Infinity, 3, 2],
  // Markup and neighbours
  sectionHeading: [0, -4, 1, 0],
  number: [0, 4, -4, -4],
  unlistedSentence: [0, 0, 0, 4],
  newStyle: [3, -3, 0, 1],
  sameStyle: [-1, 1, 0, -4],
  repeated: [0, -4, 2, 0],
  repeatedStep: [-10, -5, 0, 0],
  copiedStep: [0, -30, 0, 0],
  // Position
  partHeading: [0, -6, -4, 3],
  underSteps: [2, 2, 1, 0],
  underIngredients: [0, 2, 1, 0],
  startsSteps: [6, 1, 0, 0],
  followsIngredients: [3, 2, 0, 0],
  aboveIngredients: [-4, -4, 0, 0],
  aboveStepsHeading: [-4, -9, 0, 0],
  underNotes: [0, -6, -2, 0],
  afterEnd: [0, -3, -1, 1],
  inStepRegion: [0, 3, 1, 0],
  outsideStepRegion: [0, -6, -2, 0],
} as const satisfies Weights;

export type PageEvidence = keyof typeof INGREDIENT_WEIGHTS | keyof typeof STEP_WEIGHTS;
