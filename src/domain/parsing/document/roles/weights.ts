export type TextKind = 'note' | 'page';

/** What each piece of evidence adds to a line's scores, in tenths of log-odds, by `COLUMNS`. A missing weight is 0. */
type WeightTable = Readonly<Record<string, Partial<Record<TextKind, readonly number[]>>>>;

const ROLE_COLUMNS = ['title', 'ingredientHeading', 'ingredient', 'stepHeading', 'step'] as const;
/** A gap is a line that interrupts a list, and its end is the line after its last row. */
export const COLUMNS = [...ROLE_COLUMNS, 'ingredientGap', 'stepGap', 'ingredientsEnd', 'stepsEnd'] as const;

/** Rules a column out. */
const NO = -Infinity;

const LINE_WEIGHTS = {
  any: { note: [11, -56, -1, -46, 0, -13, -20], page: [-7, -73, -33, -52, -54, -15, -31] },
  measure: { note: [-17, 0, 0, -10, 0], page: [-19, -32, 23, -30, -24, 0, 0, -5] },
  amount: { note: [-33, -40, 31, -30, 0], page: [-13, -32, 20, -31, -29, 0, 26, -17] },
  timing: { note: [0, -10, -15, -5, 39], page: [0, 0, -24, 0, 4] },
  anyFood: { note: [28, 0, 24, 0, 13], page: [23, 0, 0, 0, 0] },
  food: { note: [7, 28, 11, -6, 0], page: [23, 26, 45, 0, 0, 0, 0, -12] },
  onlyFood: { note: [0, 0, 21, 0, -23], page: [0, 9, 11, -5, -32, 0, 18] },
  nameless: { note: [0, 0, -20, 0, -5], page: [0, -11, -53, 0, 0] },
  qualifier: { note: [-5, 0, 30, -11, 21], page: [0, 0, 33, 0, 0, 0, 0, -3] },
  instruction: { note: [-11, 0, -2, 19, 42], page: [0, -11, -15, 18, 30, -24, 0, 0, -11] },
  verbAfterAmount: { page: [0, 0, -10, 0, 46] },
  laterInstruction: { note: [0, 0, -18, 0, 0], page: [0, 0, 0, 0, 20] },
  cookingVerb: { note: [0, 0, 0, 0, 8], page: [0, 0, 0, 0, 6] },
  kitchenWord: { note: [0, 0, -2, 0, 11], page: [0, 0, -2, 0, 14] },
  directionWord: { note: [-2, 0, -31, 7, 19] },
  clause: { note: [-24, -7, -16, 0, 1] },
  narrative: { note: [-4, -28, -21, -10, -18], page: [-10, -13, -17, -9, -16] },
  muchNarrative: { note: [-14, 0, -17, 0, 0], page: [0, 0, 0, 0, -20] },
  smallTalk: { note: [-25, -5, -17, -16, -43], page: [0, 0, -12, 0, -6] },
  greeting: { note: [-61, -34, -30, -20, -14] },
  footer: { note: [-20, 0, -10, -20, -1], page: [-40, -15, -26, -21, -26, 0, -15, 0, 28] },
  controlWord: { page: [-29, -27, -25, -18, 0] },
  runningHead: { note: [-24, -19, -26, 0, -3], page: [-33, 0, 0, 0, 0] },
  collection: { note: [-18, -20, 0, 0, 0], page: [-34, 0, 0, 0, 0] },
  sectionPhrase: { note: [0, 44, -41, 42, -16], page: [-22, 38, -21, 25, -18] },
  sectionNoun: { note: [0, 56, -31, 22, -4], page: [0, 33, -33, 13, 0] },
  componentNoun: { note: [0, 31, 0, 8, -15], page: [0, 27, 0, 7, 0] },
  oneWord: { note: [20, 19, 0, 0, 0] },
  twoWords: { page: [-32, 0, 0, 0, 0] },
  fewWords: { note: [0, 8, 7, 11, 0], page: [0, 0, 0, 6, -6, 0, 6] },
  manyWords: { note: [0, -30, -4, -36, 13], page: [-19, -27, -13, -30, 20, 0, -3, 0, -5] },
  sentence: { note: [0, -40, 0, -38, 0], page: [-5, -27, -14, -32, 30, 0, -35] },
  fullStop: { note: [-20, -15, 0, -15, 10], page: [-33, -15, -5, -15, 6] },
  question: { note: [-30, 0, -20, 0, -36], page: [-40, 0, -16, 0, -22] },
  comma: { note: [-14, -5, 15, -3, 3] },
  digits: { page: [-33, 0, 0, 0, 0] },
  finalEmoji: { note: [0, 0, -23, 0, -17] },
  colon: { note: [-5, 58, -51, 46, -29], page: [-45, 31, -30, 8, -20] },
  lowerCase: { note: [-8, -7, 0, -24, 1], page: [-13, -11, 17, -15, 0, 0, 0, -28] },
  upperCase: { note: [47, 40, -30, 26, 0], page: [2, 18, -19, 16, 0] },
  titleCase: { note: [36, 10, -7, 11, -17], page: [11, 13, -18, 11, 0] },
  topHeading: { note: [50, 0, 0, 0, 0], page: [45, 0, 0, 0, 0] },
  markedHeading: { note: [22, 55, -44, 55, -50], page: [25, 27, -50, 17, -31] },
  bullet: { note: [-41, -13, 26, -20, 20], page: [-32, -18, 0, -28, 2, 0, 0, -11] },
  symbolBullet: { note: [0, 0, 32, 0, 26] },
  number: { note: [-40, -30, 0, -12, 31], page: [-40, -20, -17, 0, 9, -30, -14, 0, -24] },
  knownIngredient: { note: [0, 0, 200, 0, 0], page: [0, 0, 200, 0, 0] },
};

const NEIGHBOUR_WEIGHTS = {
  inList: { note: [0, -1, 0, 9, 0] },
  aboveList: { note: [0, 12, -13, 7, -38], page: [0, 1, -12, 0, 0] },
  aboveAmount: { note: [0, 16, 0, 0, 0], page: [0, 17, 0, 0, 0] },
  aboveSentence: { note: [0, -6, 0, 18, -22], page: [0, 0, 0, 16, 0] },
  sectionName: { note: [0, 34, 0, 0, 0], page: [0, 17, 0, 0, 0] },
  lastBullet: { note: [0, 0, 41, 0, 0] },
  outsideList: { note: [0, 0, -43, 0, -22], page: [0, 0, -9, 0, 0] },
  unlistedSentence: { note: [0, 0, -30, 0, 0], page: [0, 0, 0, 0, 0, 0, 0, 0, 38] },
  belowSentence: { note: [0, 0, 0, 2, -14] },
  duplicateName: { note: [0, 0, 0, -19, -19], page: [10, 0, 0, -13, -11] },
  withinStep: { note: [0, -30, -50, 0, 12], page: [0, 0, -25, 0, 6, 0, 24] },
  sameStyle: { note: [0, 0, 25, 0, 18], page: [0, 0, 0, 0, 0, 0, 0, -17, -28] },
  newStyle: { page: [0, 0, -2, 0, -10, 0, 0, 10, 14] },
  amongUpperCase: { note: [0, -37, 7, -16, 6] },
};

const CONTEXT_WEIGHTS = {
  ingredientsHeading: { note: [NO, 95, NO, NO, NO], page: [NO, 45, NO, NO, NO, 0, -21] },
  stepsHeading: { note: [NO, NO, NO, 100, NO, NO], page: [NO, NO, NO, 34, NO, NO, -20] },
  otherHeading: { note: [NO, NO, NO, NO, NO, 0, -16], page: [NO, NO, NO, NO, NO, -20, -23, 4, 16] },
  partCaption: { page: [-12, -42, -30, 0, -19, -31, 0, 27, 21] },
  field: { note: [NO, -10, -15, -10, -4], page: [NO, 0, 0, 0, 0] },
  firstName: { note: [39, 0, 0, 0, 0] },
  otherTitle: { note: [NO, 0, 0, 0, 0] },
  subject: { note: [-46, 0, 0, 0, 0] },
  otherSender: { note: [-54, -30, -40, -32, -99] },
  namesIngredient: { note: [0, 0, -16, 22, 16], page: [0, 0, 0, 0, 19] },
  aboveAmounts: { note: [0, 0, -22, -5, 0], page: [0, 0, -2, 0, 0] },
  aboveIngredientsHeading: { note: [0, -13, -62, -30, -50], page: [0, -2, -30, -10, -16] },
  aboveStepsHeading: { note: [0, 0, 0, -37, -62], page: [0, 0, 0, -18, -32] },
  nearStepsHeading: { page: [0, 0, 0, 0, -29] },
  aboveFields: { page: [53, 0, 0, 0, 0] },
  aboveLink: { note: [0, 0, -41, 0, -42] },
  nextNumber: { note: [0, 0, 2, 0, 23], page: [0, 0, 0, 0, 18, 0, -4] },
  belowAmount: { note: [0, 0, 3, 0, 0], page: [0, 0, 12, 0, 0] },
  belowSectionPhrase: { page: [0, 0, 23, 0, 0] },
  followsMeasures: { page: [0, 0, 0, 0, 24] },
  afterInstruction: { note: [0, 0, -32, 0, 0] },
  offTopic: { note: [0, 0, 0, -15, -7], page: [0, 0, 0, 0, -16] },
  farFromMeasure: { page: [0, -15, -18, 0, 0, -27] },
  underIngredients: { note: [-30, 8, 16, 0, 0], page: [-29, 9, 0, 0, 0] },
  underSteps: { note: [-30, 0, -17, 13, 6], page: [-8, 0, -26, 5, 3, 0, 4] },
  underNotes: { note: [0, -40, -70, -40, -74], page: [0, 0, -7, -19, -30, 0, -13] },
  underAside: { note: [0, -20, -23, -16, -15], page: [-2, -17, -18, -8, -8] },
  afterEnd: { note: [0, 0, -23, -11, -3], page: [0, 0, 0, -10, -22, 0, -7] },
  unknownLanguage: { page: [0, 0, 10, 0, 28] },
  inIngredientRegion: { page: [0, 16, 5, 0, 0] },
  inStepRegion: { page: [0, 0, 0, 15, 6, 0, 9] },
  outsideStepRegion: { page: [0, 0, -11, -18, -37, 0, -11] },
};

const PAGE_WEIGHTS = {
  repeated: { page: [0, -11, -7, 0, -76, 0, 1] },
  copy: { page: [-21, -50, -94, -50, -99] },
  author: { page: [-100, 0, 0, 0, 0] },
  inMenu: { page: [-48, 0, 0, 0, 0] },
  quoted: { page: [33, 0, 0, 0, 0] },
  pairFrequency: { page: [40, 0, 0, 0, 0] },
  topicFrequency: { page: [64, 0, 0, 0, 0] },
  sharedWordRatio: { page: [52, 0, 0, 0, 0] },
  listDistance: { page: [-16, 0, 0, 0, 0] },
};

export const WEIGHTS: WeightTable = { ...LINE_WEIGHTS, ...NEIGHBOUR_WEIGHTS, ...CONTEXT_WEIGHTS, ...PAGE_WEIGHTS };

export type LineEvidence = Record<keyof typeof LINE_WEIGHTS, boolean>;
export type NeighbourEvidence = Record<keyof typeof NEIGHBOUR_WEIGHTS, boolean>;
export type ContextEvidence = Record<keyof typeof CONTEXT_WEIGHTS, boolean>;
/** A number multiplies its weights. */
export type PageEvidence = Record<keyof typeof PAGE_WEIGHTS, boolean | number>;
export type Evidence = Partial<LineEvidence & NeighbourEvidence & ContextEvidence & PageEvidence>;
