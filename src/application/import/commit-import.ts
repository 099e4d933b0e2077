import uniq from 'lodash/uniq';

import type { ErrorReporter } from '@application/errors/error-store';
import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import { listHiddenTagNames } from '@domain/backup/conversion/build-imported-records';
import { StalePreviewError } from '@domain/backup/import-errors';
import type { ImportJournal, UnverifiedPhoto } from '@domain/backup/import-journal';
import type { ImportChoice, ImportPreview, ImportResult } from '@domain/backup/import-preview';
import { listRequiredPhotos } from '@domain/backup/merge/recipe-changes';
import { type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import { type Clock, getTimestamp } from '@domain/device/clock';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames } from '@domain/photos/photo';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';

import { assertNotebookCapacity, type CapacityDependencies } from './assert-notebook-capacity';
import { buildRecords, type StoredPhotos } from './build-records';
import { applyPendingHiddenTags } from './complete-imports';
import { type ImportContent, storeIntactPhoto } from './import-content';
import { type ImportPlan, planImport } from './plan-import';

export interface CommitDependencies extends CapacityDependencies {
  readonly importJournal: ImportJournal;
  readonly clock: Clock;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
  readonly reportError: ErrorReporter;
  readonly getRecipeLabels: () => RecipeLabels;
}

export interface PreviewedFile {
  readonly source: ImportContent;
  readonly preview: ImportPreview;
}

type CommitOutcome =
  | { readonly isCommitted: true; readonly result: ImportResult }
  | { readonly isCommitted: false; readonly damagedFileNames: ReadonlySet<string> };

const PLAN_END_PROGRESS = 0.1;
const CAPACITY_END_PROGRESS = 0.15;
const PHOTOS_END_PROGRESS = 0.5;
const RECORDS_END_PROGRESS = 0.6;

/** Returns the part of `source` that `plan` imports. Its recipes are those whose text is written. */
function selectContent(
  { source, preview }: PreviewedFile,
  choice: ImportChoice,
  { additions, merges }: ImportPlan,
): ImportContent {
  if (choice.mode === 'replace') return source;
  const updates = merges.filter(({ resolution }) => resolution === 'update');
  const mergedTagNames = uniq(merges.flatMap(({ remoteRecipe }) => remoteRecipe.tags));
  const restoredItems = choice.restoresItems ? preview.restorableItems : [];
  const restoredMeals = choice.restoresMeals ? preview.restorableMeals : [];
  return {
    ...source,
    recipes: [...additions, ...updates].map(({ remoteRecipe }) => remoteRecipe),
    tags: mergedTagNames.map((name) => ({ name, builtIn: false, isHidden: false })),
    shoppingItems: choice.includesShoppingList ? source.shoppingItems : restoredItems,
    shoppingProfile:
      choice.includesShoppingList || choice.restoresItems
        ? source.shoppingProfile
        : { ...source.shoppingProfile, addedMealIds: [] },
    plannedMeals: choice.includesMealPlan ? source.plannedMeals : restoredMeals,
    deletedEntryIds: {
      meal: choice.includesMealPlan ? source.deletedEntryIds.meal : [],
      contribution: choice.includesShoppingList ? source.deletedEntryIds.contribution : [],
    },
  };
}

/**
 * Creates the photo files that `plan` needs, and returns the file names of the photos that prove to be damaged.
 * Each file is added to `storedPhotos` at once, so that the caller can delete it after a failure.
 */
async function storePhotos(
  { photosByFileName }: ImportContent,
  plan: ImportPlan,
  storedPhotos: StoredPhotos,
  reportProgress: ProgressReporter,
): Promise<Set<string>> {
  const requiredPhotos = [...plan.additions, ...plan.merges].flatMap((change) =>
    listRequiredPhotos(change, photosByFileName).map((reference) => ({ change, reference })),
  );
  const damagedFileNames = new Set<string>();
  for (const [index, { change, reference }] of requiredPhotos.entries()) {
    await reportProgress(index / requiredPhotos.length);
    if (!storedPhotos.has(change)) storedPhotos.set(change, new Map());
    const sourcePhoto = photosByFileName.get(reference.fileName);
    if (sourcePhoto === undefined) continue;
    const photo = await storeIntactPhoto(sourcePhoto);
    if (photo === null) damagedFileNames.add(reference.fileName);
    else storedPhotos.get(change)?.set(reference, photo);
  }
  return damagedFileNames;
}

function listUnverifiedPhotos(storedPhotos: StoredPhotos): UnverifiedPhoto[] {
  return [...storedPhotos.values()].flatMap((photos) =>
    Array.from(photos, ([reference, { fileName, crc32, sha256 }]) => ({
      fileName,
      crc32,
      sha256,
      referenceName: reference.fileName,
    })),
  );
}

/** Returns the photo files that the recipes of `plan` may no longer refer to after the commit. */
function listReplacedFileNames({ merges, deletedRecipes }: ImportPlan, storedPhotos: StoredPhotos): string[] {
  return listFileNames([
    ...merges.flatMap(({ resolution, intactPhotos }) => (resolution === 'update' ? intactPhotos : [])),
    ...merges.flatMap(({ lostPhotos }) => lostPhotos),
    // A converted image may prove to be a photo that its recipe already has.
    ...merges.flatMap((merge) => [...(storedPhotos.get(merge)?.values() ?? [])]),
    ...deletedRecipes.flatMap(({ photos }) => photos),
  ]);
}

/**
 * Writes the photos that `choice` needs, then commits one transaction. Without a commit, it deletes those photos again.
 * What `preview` did not show prevents the commit, so that the user can decide: damage in a Hobnote ZIP, or a later edit.
 */
export async function commitImport(
  dependencies: CommitDependencies,
  file: PreviewedFile,
  sourceFileName: string,
  choice: ImportChoice,
  reportProgress: ProgressReporter,
): Promise<CommitOutcome> {
  const { notebookRepository, photoStorage, clock, notebookEvents, reportError } = dependencies;
  const storedPhotos: StoredPhotos = new Map();
  let replacedFileNames: string[] | null = null;

  try {
    const plan = await planImport(
      dependencies,
      file.preview,
      choice,
      scaleProgress(reportProgress, 0, PLAN_END_PROGRESS),
    );
    const source = selectContent(file, choice, plan);
    const reportCapacityProgress = scaleProgress(reportProgress, PLAN_END_PROGRESS, CAPACITY_END_PROGRESS);
    await assertNotebookCapacity(dependencies, plan.keptRecipes, source, choice.mode, reportCapacityProgress);

    const reportPhotoProgress = scaleProgress(reportProgress, CAPACITY_END_PROGRESS, PHOTOS_END_PROGRESS);
    const damagedFileNames = await storePhotos(source, plan, storedPhotos, reportPhotoProgress);
    if (damagedFileNames.size > 0 && source.kind !== 'foreign') return { isCommitted: false, damagedFileNames };

    const reportRecordProgress = scaleProgress(reportProgress, PHOTOS_END_PROGRESS, RECORDS_END_PROGRESS);
    const { records, result } = await buildRecords(
      dependencies,
      { source, remoteTags: file.source.tags, choice, plan, storedPhotos },
      reportRecordProgress,
    );
    const fillsEmptyNotebook = file.preview.existingRecipeCount === 0 && plan.additions.length > 0;
    const notebook = {
      ...records,
      mode: choice.mode,
      restoresItems: choice.restoresItems,
      restoresMeals: choice.restoresMeals,
      isBackedUp: source.kind === 'full' && (choice.mode === 'replace' || fillsEmptyNotebook),
      hiddenTagNames: listHiddenTagNames(source.tags),
      unverifiedImport: { sourceFileName, importedAt: getTimestamp(clock), photos: listUnverifiedPhotos(storedPhotos) },
    };
    const reportInsertProgress = scaleProgress(reportProgress, RECORDS_END_PROGRESS, 1);
    const deletedFileNames = await notebookRepository.importNotebook(notebook, reportInsertProgress);
    replacedFileNames = [...deletedFileNames, ...listReplacedFileNames(plan, storedPhotos)];

    if (choice.mode === 'replace') await applyPendingHiddenTags(dependencies).catch(reportError);
    await notebookEvents.publish('notebookImported');
    return { isCommitted: true, result };
  } catch (error) {
    if (error instanceof StalePreviewError) return { isCommitted: false, damagedFileNames: new Set() };
    throw error;
  } finally {
    await photoStorage.deleteUnreferencedFiles(replacedFileNames ?? listFileNames(listUnverifiedPhotos(storedPhotos)));
  }
}
