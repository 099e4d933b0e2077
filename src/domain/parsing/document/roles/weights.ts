export type TextKind = 'note' | 'page';

/** What each piece of evidence adds to a line's scores, in tenths of log-odds, by `COLUMNS`. A missing weight is 0. */
type WeightTable = Readonly<Record<string, Partial<Record<TextKind, readonly number[]>>>>;

const ROLE_COLUMNS = ['title', 'ingredientHeading', 'ingredient', 'stepHeading', 'step'] as const;
/** A gap is a line that interrupts a list, and its end is the line after its last row. */
export const COLUMNS = [...ROLE_COLUMNS, 'ingredientGap', 'stepGap', 'ingredientsEnd', 'stepsEnd'] as const;

/** Rules a column out. */
const NO = -Infinity;

const LINE_WEIGHTS = {
  any: { note: [8, -56, 0, -46, 0, -14, -20], page: [-15, -57, -25, -49, -51, -33, -27] },
  measure: { note: [-18, 0, 0, -10, 0], page: [-17, -30, 18, -30, -19, 0, 0, -4] },
  amount: { note: [-32, -40, 30, -30, 0], page: [-9, -31, 24, -31, -29, 0, 28, -9] },
  timing: { note: [0, -10, -15, -5, 39], page: [0, 0, -26, 0, 5] },
  anyFood: { note: [29, 0, 24, 0, 13], page: [19, 0, 0, 0, 0] },
  food: { note: [7, 28, 11, -6, 0], page: [23, 0, 30, 0, 0, 0, 0, -14] },
  onlyFood: { note: [0, 0, 19, 0, -23], page: [0, 0, 16, -4, -32, 0, 16] },
  finalFood: { note: [0, 0, 3, 0, 0] },
  nameless: { note: [0, 0, -20, 0, -5], page: [0, -11, -53, 0, 0] },
  qualifier: { note: [-4, 0, 30, -11, 22], page: [0, 0, 26, 0, 0, 0, 0, -4] },
  instruction: { note: [-11, 0, -2, 19, 42], page: [0, -14, -15, 19, 26, -20, 0, 0, -11] },
  verbAfterAmount: { page: [0, 0, -10, 0, 46] },
  laterInstruction: { note: [0, 0, -17, 0, 0], page: [0, 0, 0, 0, 19] },
  unknownVerb: { note: [0, 0, -2, 0, 3] },
  cookingVerb: { note: [0, 0, 0, 0, 8], page: [0, 0, 0, 0, 7] },
  kitchenWord: { note: [0, 0, -2, 0, 11], page: [0, 0, -4, 0, 11] },
  directionWord: { note: [-3, 0, -31, 6, 19] },
  clause: { note: [-24, -7, -16, 0, 1] },
  narrative: { note: [-1, -27, -20, -10, -18], page: [-10, -14, -15, -7, -15] },
  muchNarrative: { note: [-15, 0, -17, 0, 0], page: [0, 0, 0, 0, -24] },
  smallTalk: { note: [-25, -5, -17, -16, -43], page: [0, 0, -12, 0, -7] },
  greeting: { note: [-59, -34, -30, -20, -14] },
  footer: { note: [-20, 0, -10, -20, -1], page: [-40, -16, -25, -21, -25, 0, -14, 0, 27] },
  controlWord: { page: [-22, -30, -23, -18, 0] },
  runningHead: { note: [-23, -19, -26, 0, -3], page: [-32, 0, 0, 0, 0] },
  collection: { note: [-18, -20, 0, 0, 0], page: [-33, 0, 0, 0, 0] },
  sectionPhrase: { note: [0, 44, -41, 42, -16], page: [-22, 34, -18, 25, -17] },
  sectionNoun: { note: [0, 56, -31, 22, -4], page: [0, 15, -25, 14, 0] },
  componentNoun: { note: [0, 30, 0, 7, -17], page: [0, 37, 0, 9, 0] },
  oneWord: { note: [20, 18, 0, 0, 0] },
  twoWords: { page: [-27, 0, 0, 0, 0] },
  fewWords: { note: [0, 8, 6, 11, 0], page: [0, 2, 0, 5, -5, 0, 5] },
  manyWords: { note: [0, -30, -3, -36, 13], page: [-19, -25, -9, -30, 19, 0, 0, 0, -8] },
  sentence: { note: [0, -40, 0, -38, 0], page: [-7, -26, -19, -32, 30, 0, -29] },
  fullStop: { note: [-21, -15, 0, -15, 10], page: [-29, -15, -13, -15, 4] },
  question: { note: [-30, 0, -20, 0, -36], page: [-40, 0, -13, 0, -24] },
  comma: { note: [-13, -5, 16, -3, 3] },
  digits: { page: [-27, 0, 0, 0, 0] },
  finalEmoji: { note: [0, 0, -23, 0, -17] },
  colon: { note: [-5, 58, -50, 46, -29], page: [-42, 30, -31, 12, -17] },
  lowerCase: { note: [-8, -7, 0, -25, 1], page: [-12, -12, 17, -13, 0, 0, 0, -25] },
  upperCase: { note: [46, 40, -30, 26, 0], page: [3, 17, -19, 19, 0] },
  titleCase: { note: [36, 10, -7, 11, -16], page: [9, 13, -15, 8, 0] },
  topHeading: { note: [51, 0, 0, 0, 0], page: [44, 0, 0, 0, 0] },
  markedHeading: { note: [22, 55, -44, 56, -51], page: [23, 22, -42, 16, -29] },
  bullet: { note: [-41, -13, 26, -20, 20], page: [-32, -16, 0, -25, 1, 0, 0, -9] },
  symbolBullet: { note: [0, 0, 32, 0, 26] },
  number: { note: [-40, -30, 0, -11, 31], page: [-40, -20, -17, 0, 6, -30, -15, 0, -23] },
  knownIngredient: { note: [0, 0, 200, 0, 0], page: [0, 0, 200, 0, 0] },
};

const NEIGHBOUR_WEIGHTS = {
  inList: { note: [0, -1, 0, 9, 0] },
  aboveList: { note: [0, 12, -14, 7, -38], page: [0, 4, -12, 0, 0] },
  aboveAmount: { note: [0, 16, 0, 0, 0], page: [0, 22, 0, 0, 0] },
  aboveSentence: { note: [0, -6, 0, 18, -22], page: [0, 0, 0, 14, 0] },
  sectionName: { note: [0, 34, 0, 0, 0], page: [0, 14, 0, 0, 0] },
  lastBullet: { note: [0, 0, 41, 0, 0] },
  outsideList: { note: [0, 0, -43, 0, -22], page: [0, 0, -9, 0, 0] },
  unlistedSentence: { note: [0, 0, -29, 0, 0], page: [0, 0, 0, 0, -1, 0, 0, 0, 38] },
  loneSentence: { note: [0, 0, -4, 0, 0] },
  belowSentence: { note: [0, 0, 0, 1, -15] },
  duplicateName: { note: [0, 0, 0, -19, -19], page: [9, 0, 0, -12, -4] },
  withinStep: { note: [0, -30, -50, 0, 12], page: [0, 0, -28, 0, 7, 0, 22] },
  sameStyle: { note: [0, 0, 24, 0, 18], page: [0, 0, 0, 0, 0, 0, 0, -17, -27] },
  newStyle: { page: [0, 0, 0, 0, -11, 0, 0, 9, 11] },
  amongUpperCase: { note: [0, -37, 7, -16, 6] },
};

const CONTEXT_WEIGHTS = {
  ingredientsHeading: { note: [NO, 94, NO, NO, NO], page: [NO, 26, NO, NO, NO, 0, -22] },
  stepsHeading: { note: [NO, NO, NO, 100, NO, NO], page: [NO, NO, NO, 35, NO, NO, -20] },
  otherHeading: { note: [NO, NO, NO, NO, NO, 0, -17], page: [NO, NO, NO, NO, NO, -20, -22, 8, 19] },
  partCaption: { page: [-13, 0, -31, 0, -20, -30, 0, 20, 23] },
  field: { note: [NO, -10, -15, -10, -4], page: [NO, 0, 0, 0, 0] },
  firstLine: { note: [4, 0, 0, 0, 0] },
  firstName: { note: [39, 0, 0, 0, 0] },
  otherTitle: { note: [NO, 0, 0, 0, 0] },
  subject: { note: [-46, 0, 0, 0, 0] },
  otherSender: { note: [-56, -30, -40, -32, -99] },
  namesIngredient: { note: [0, 0, -16, 21, 16], page: [0, 0, 0, 0, 16] },
  aboveAmounts: { note: [0, 0, -22, -5, 0] },
  aboveIngredientsHeading: { note: [0, -14, -62, -30, -49], page: [0, 0, -30, -10, -18] },
  aboveStepsHeading: { note: [0, 0, 0, -37, -62], page: [0, 0, 0, -17, -28] },
  nearStepsHeading: { page: [0, 0, 0, 0, -28] },
  aboveFields: { page: [51, 0, 0, 0, 0] },
  aboveLink: { note: [0, 0, -42, 0, -42] },
  nextNumber: { note: [0, 0, 2, 0, 22], page: [0, 0, 0, 0, 18, 0, -5] },
  belowAmount: { note: [0, 0, 4, 0, 0], page: [0, 0, 8, 0, 0] },
  belowSectionPhrase: { page: [0, 0, 22, 0, 0] },
  followsMeasures: { page: [0, 0, 0, 0, 21] },
  afterInstruction: { note: [0, 0, -31, 0, 0] },
  offTopic: { note: [0, 0, 0, -15, -7], page: [0, 0, 0, 0, -15] },
  farFromMeasure: { page: [0, -13, -16, 0, 0, -16] },
  underIngredients: { note: [-30, 8, 16, 0, 0], page: [-30, 0, 0, 0, 0, 0, 3] },
  underSteps: { note: [-30, 0, -17, 13, 5], page: [-6, 0, -12, 6, 1, 0, 4] },
  underNotes: { note: [0, -40, -70, -40, -74], page: [0, 0, -5, -18, -27, 0, -12] },
  underAside: { note: [0, -20, -23, -16, -14], page: [-8, -17, -19, -8, -7] },
  afterEnd: { note: [0, 0, -23, -11, -3], page: [0, 0, 0, -10, -21, 0, -6, 0, 4] },
  unknownLanguage: { page: [0, 0, 8, 0, 28] },
  inIngredientRegion: { page: [0, 11, 4, 0, 0] },
  inStepRegion: { page: [0, 0, 0, 13, 7, 0, 4] },
  outsideStepRegion: { page: [0, 0, -13, -21, -37, 0, -11] },
};

const PAGE_WEIGHTS = {
  repeated: { page: [0, -7, -17, -1, -72, 0, 2] },
  copy: { page: [-20, -50, -100, -50, -99] },
  author: { page: [-97, 0, 0, 0, 0] },
  inMenu: { page: [-46, 0, 0, 0, 0] },
  quoted: { page: [28, 0, 0, 0, 0] },
  pairFrequency: { page: [35, 0, 0, 0, 0] },
  topicFrequency: { page: [55, 0, 0, 0, 0] },
  sharedWordRatio: { page: [51, 0, 0, 0, 0] },
  listDistance: { page: [-15, 0, 0, 0, 0] },
};

export const WEIGHTS: WeightTable = { ...LINE_WEIGHTS, ...NEIGHBOUR_WEIGHTS, ...CONTEXT_WEIGHTS, ...PAGE_WEIGHTS };

export type LineEvidence = Record<keyof typeof LINE_WEIGHTS, boolean>;
export type NeighbourEvidence = Record<keyof typeof NEIGHBOUR_WEIGHTS, boolean>;
export type ContextEvidence = Record<keyof typeof CONTEXT_WEIGHTS, boolean>;
/** A number multiplies its weights. */
export type PageEvidence = Record<keyof typeof PAGE_WEIGHTS, boolean | number>;
export type Evidence = Partial<LineEvidence & NeighbourEvidence & ContextEvidence & PageEvidence>;
