import type { Photo } from '@domain/photos/photo';

export interface IngredientRow {
  readonly id: string;
  readonly quantity: string;
  readonly unit: string;
  readonly name: string;
  /** Null while the row shows no note field. */
  readonly note: string | null;
  /** True until the name is first entered. Only then may it be a whole line, which is split into the fields. */
  readonly isNew: boolean;
}

export interface StepRow {
  readonly id: string;
  readonly text: string;
  /** Null while the row shows no timer fields. */
  readonly timer: { readonly minutes: string; readonly seconds: string } | null;
  readonly photos: readonly Photo[];
}

export interface FormSection<Row> {
  readonly id: string;
  readonly title: string;
  readonly rows: readonly Row[];
}

/** The editor's values, as typed. A draft stores them as JSON, so a change to this shape needs a migration. */
export interface RecipeForm {
  readonly title: string;
  readonly description: string;
  readonly prepMinutes: string;
  readonly cookMinutes: string;
  /** Empty for a recipe without a serving count. */
  readonly servings: string;
  readonly yieldText: string;
  readonly source: string;
  readonly notes: string;
  readonly tagIds: readonly string[];
  readonly coverPhotos: readonly Photo[];
  readonly ingredientSections: readonly FormSection<IngredientRow>[];
  readonly stepSections: readonly FormSection<StepRow>[];
}

/** The photo list that a pick adds to: a step's, or the cover's when `stepId` is null. */
export interface PhotoTarget {
  readonly stepId: string | null;
}

/** Unsaved editor work. If no recipe has `recipeId`, saving the draft creates one. */
export interface RecipeDraft {
  readonly recipeId: string;
  readonly form: RecipeForm;
  /** Set while a picker is open, because Android may end the process behind the camera. */
  readonly pendingPhotoTarget: PhotoTarget | null;
}

export interface DraftRepository {
  /** Returns the drafts, the most recently stored first. */
  readonly listDrafts: () => Promise<RecipeDraft[]>;
  readonly saveDraft: (draft: RecipeDraft) => Promise<void>;
  readonly deleteDraft: (recipeId: string) => Promise<void>;
}

export function listFormPhotos(form: RecipeForm): Photo[] {
  return [...form.coverPhotos, ...form.stepSections.flatMap((section) => section.rows).flatMap((row) => row.photos)];
}
