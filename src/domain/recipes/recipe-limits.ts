/** The limits that the editor, the record assertions and the importers share. Lengths are in UTF-16 code units. */
export const RECIPE_LIMITS = {
  servings: { min: 1, max: 99 },
  minutes: { min: 0, max: 1440 },
  waitingMinutes: { min: 0, max: 366 * 1440 },
  rating: { min: 1, max: 5 },
  changeCount: { min: 0, max: 100_000 },
  timerSeconds: { min: 5, max: 24 * 60 * 60 },
  stepMinutes: { min: 1, max: 366 * 1440 },
  stepKeyLength: 20,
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
  foreignIdLength: 2_000,
  originIdLength: 2_100,
  revisionIdLength: 100,
  ancestorCount: 1_000,
  photoDimension: { min: 1, max: 65_535 },
  /** The editor and the importers add no photo to a step or a cover that has this many. */
  photoCount: 20,
  /** Per step, and for the cover. It is above `photoCount`, because Undo can return a photo to a full list. */
  storedPhotoCount: 100,
  /** Ingredients per recipe, and steps per recipe. */
  rowCount: 500,
  /** Earlier versions per recipe. */
  versionCount: 20,
  cookingNoteLength: 2_000,
  cookingEntryIdLength: 100,
  /** Per recipe, tombstones included. */
  cookingEntryCount: 50_000,
} as const;
