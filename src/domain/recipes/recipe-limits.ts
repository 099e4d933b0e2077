export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

/** The limits that the editor, the manifest schema and the importers share. Lengths are in UTF-16 code units. */
export const RECIPE_LIMITS = {
  servings: { min: 1, max: 99 },
  minutes: { min: 0, max: 1440 },
  timerSeconds: { min: 5, max: 24 * 60 * 60 },
  quantity: { min: 0.0001, max: 1_000_000 },
  titleLength: 120,
  descriptionLength: 10_000,
  sourceLength: 2_000,
  notesLength: 200_000,
  yieldTextLength: 200,
  sectionTitleLength: 200,
  unitLength: 40,
  ingredientNameLength: 1_000,
  ingredientNoteLength: 2_000,
  stepTextLength: 20_000,
  tagNameLength: 60,
  /** Per step, and for the cover. */
  photoCount: 20,
  /** Ingredients per recipe, and steps per recipe. */
  rowCount: 500,
} as const;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
