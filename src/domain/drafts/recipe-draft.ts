import type { DocumentLine } from '@domain/parsing/document/lines/text-line';
import type { Photo } from '@domain/photos/photo';
import type { Tag } from '@domain/tags/tag';

export interface IngredientRow {
  readonly id: string;
  readonly quantity: string;
  readonly unit: string;
  readonly name: string;
  readonly note: string;
}

export interface StepRow {
  readonly id: string;
  readonly text: string;
  readonly timer: { readonly minutes: string; readonly seconds: string };
  readonly photos: readonly Photo[];
}

export interface FormSection<Row> {
  readonly id: string;
  readonly title: string;
  readonly rows: readonly Row[];
  /** A whole ingredient line that was typed after `rows`, and is not yet split into a row. */
  readonly pendingLine?: string;
}

/** The editor's values, as typed. A draft stores them as JSON, so a new field must be optional or migrated. */
export interface RecipeForm {
  readonly title: string;
  readonly description: string;
  readonly prepMinutes: string;
  readonly cookMinutes: string;
  readonly waitingMinutes: string;
  /** Empty for a recipe without a serving count. */
  readonly servings: string;
  readonly yieldText: string;
  readonly source: string;
  readonly notes: string;
  /** Ids of stored tags and of `newTags`. */
  readonly tagIds: readonly string[];
  /** Typed or pasted tags that exist only in this form. Saving creates those that are selected. */
  readonly newTags?: readonly Tag[];
  readonly coverPhotos: readonly Photo[];
  readonly ingredientSections: readonly FormSection<IngredientRow>[];
  readonly stepSections: readonly FormSection<StepRow>[];
}

/** The photo list that a pick adds to: a step's, or the cover's when `stepId` is null. */
export interface PhotoTarget {
  readonly stepId: string | null;
}

/** What is needed to show pasted lines, and to fill the form again with other roles. A draft stores it as JSON. */
export interface Paste {
  readonly lines: readonly DocumentLine[];
  readonly previousForm: RecipeForm;
  /** `previousForm` with the recipe of `lines`. */
  readonly filledForm: RecipeForm;
}

/** The form of a stored recipe. */
export interface StoredForm {
  readonly form: RecipeForm;
  readonly revisionId: string;
}

/** Unsaved editor work. If no recipe has `recipeId`, saving the draft creates one. */
export interface RecipeDraft {
  readonly recipeId: string;
  readonly form: RecipeForm;
  /** The stored recipe when `form` was opened. Absent for a new recipe, and from a draft of schema 1 until it is loaded. */
  readonly base?: StoredForm;
  /** Set while a picker is open, because Android may end the process behind the camera. */
  readonly pendingPhotoTarget: PhotoTarget | null;
  readonly lastPaste?: Paste;
}

export interface DraftRepository {
  /** Returns the drafts, the most recently stored first. */
  readonly listDrafts: () => Promise<RecipeDraft[]>;
  readonly findDraft: (recipeId: string) => Promise<RecipeDraft | null>;
  readonly saveDraft: (draft: RecipeDraft) => Promise<void>;
  /** Reads and replaces a draft in one transaction. Does nothing if `recipeId` has none. */
  readonly updateDraft: (recipeId: string, update: (draft: RecipeDraft) => RecipeDraft) => Promise<void>;
  readonly deleteDraft: (recipeId: string) => Promise<void>;
}

export function listFormPhotos(form: RecipeForm): Photo[] {
  return [...form.coverPhotos, ...form.stepSections.flatMap((section) => section.rows).flatMap((row) => row.photos)];
}

/** Includes the photos that were removed after a paste, because a change of its roles restores their steps. */
export function listDraftPhotos({ form, lastPaste }: RecipeDraft): Photo[] {
  return (lastPaste === undefined ? [form] : [form, lastPaste.previousForm]).flatMap(listFormPhotos);
}
