import { useState } from 'react';

import type {
  ImportChoice,
  ImportPreview,
  MergeFlags,
  RecipeComparison,
  Resolution,
} from '@domain/backup/import-preview';

import { getGroupName } from './preview-groups';

export type UpdateResolution = Exclude<Resolution, 'keepLocal'>;
export type ConflictResolution = Exclude<Resolution, 'skip'>;

/** The cook's answers in a preview. The maps hold only departures from the defaults, by index in `preview.recipes`. */
export interface MergeSelection {
  readonly additionOverrides: ReadonlyMap<number, boolean>;
  readonly conflictOverrides: ReadonlyMap<number, ConflictResolution>;
  readonly updateResolution: UpdateResolution;
  readonly deletedRecipeIds: readonly string[];
  readonly flagOverrides: MergeFlags;
}

export interface MergeSelectionProps {
  readonly selection: MergeSelection;
  readonly updateSelection: (getChanges: (selection: MergeSelection) => Partial<MergeSelection>) => void;
}

const DEFAULT_SELECTION: MergeSelection = {
  additionOverrides: new Map(),
  conflictOverrides: new Map(),
  updateResolution: 'update',
  deletedRecipeIds: [],
  flagOverrides: {},
};

export function useMergeSelection(): MergeSelectionProps {
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  return {
    selection,
    updateSelection: (getChanges) => setSelection((current) => ({ ...current, ...getChanges(current) })),
  };
}

export function isAdded(selection: MergeSelection, { status, localRecipe }: RecipeComparison, index: number): boolean {
  return localRecipe === null && (selection.additionOverrides.get(index) ?? status === 'new');
}

export function getConflictResolution(
  selection: MergeSelection,
  { status }: RecipeComparison,
  index: number,
): ConflictResolution {
  return selection.conflictOverrides.get(index) ?? (status === 'legacyImport' ? 'keepLocal' : 'keepBoth');
}

/** By default only a notebook without recipes, as on a new phone, takes the file's shopping list and meal plan. */
export function getMergeFlags(preview: ImportPreview, { flagOverrides }: MergeSelection): MergeFlags {
  const isNotebookEmpty = preview.existingRecipeCount === 0;
  return {
    includesShoppingList: isNotebookEmpty && preview.shoppingItemCount > preview.restorableItems.length,
    includesMealPlan: isNotebookEmpty && preview.plannedMealCount > preview.restorableMeals.length,
    ...flagOverrides,
  };
}

function getResolution(selection: MergeSelection, comparison: RecipeComparison, index: number): Resolution {
  const groupName = getGroupName(comparison);
  if (groupName === 'repairable') return 'update';
  return groupName === 'remotelyChanged'
    ? selection.updateResolution
    : getConflictResolution(selection, comparison, index);
}

export function buildMergeChoice(preview: ImportPreview, selection: MergeSelection): ImportChoice {
  const { recipes } = preview;
  const resolutions = recipes.map((comparison, index) => getResolution(selection, comparison, index));
  return {
    mode: 'merge',
    recipeIndexes: recipes.flatMap((comparison, index) => (isAdded(selection, comparison, index) ? index : [])),
    resolutions: new Map(resolutions.entries()),
    deletedRecipeIds: selection.deletedRecipeIds,
    ...getMergeFlags(preview, selection),
  };
}
