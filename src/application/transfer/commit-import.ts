import chunk from 'lodash/chunk';

import type { ErrorReporter } from '@application/errors/error-store';
import type { NotebookEvents } from '@application/notebook/notebook-events';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { SettingsStore } from '@application/settings/settings-store';
import { UnreadableFileError, UnreadableImageError } from '@domain/errors/errors';
import type { IdGenerator } from '@domain/ids/id-generator';
import { listFileNames, type Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import { foldText } from '@domain/text/fold-text';
import {
  buildImportedRecipe,
  buildImportedShoppingItem,
  buildImportedTags,
  listHiddenTagNames,
} from '@domain/transfer/build-imported-records';
import type { ImportChoice, ImportMode, ImportResult } from '@domain/transfer/import-preview';
import { listPhotoReferences, type PhotoReference } from '@domain/transfer/manifest';
import type { NotebookImport, NotebookRepository } from '@domain/transfer/notebook-repository';
import { type ProgressReporter, scaleProgress } from '@domain/transfer/transfer-task';

import type { ImportSource } from './import-source';

export interface CommitDependencies {
  readonly notebookRepository: NotebookRepository;
  readonly photoStorage: PhotoStorage;
  readonly settingsStore: SettingsStore;
  readonly notebookEvents: NotebookEvents;
  readonly generateId: IdGenerator;
  readonly reportError: ErrorReporter;
}

type CommitOutcome =
  | { readonly isCommitted: true; readonly result: ImportResult }
  | { readonly isCommitted: false; readonly damagedFileNames: ReadonlySet<string> };

type StoredPhotos = Map<PhotoReference, Photo>;

const PHOTOS_END_PROGRESS = 0.75;
const RECORDS_END_PROGRESS = 0.8;

/** A phone deletes files synchronously. The interface draws during the queries that start each batch. */
const BATCH_FILE_COUNT = 100;

function applyChoice(source: ImportSource, { mode, recipeIndexes }: ImportChoice): ImportSource {
  if (mode === 'merge') {
    const chosenIndexes = new Set(recipeIndexes);
    return { ...source, recipes: source.recipes.filter((_, index) => chosenIndexes.has(index)), shoppingItems: [] };
  }
  if (source.kind !== 'full') throw new Error(`mode "replace" requires kind "full", but kind is "${source.kind}"`);
  return source;
}

/**
 * Creates the photo files of `source`, and returns the file names of the photos that prove to be damaged.
 * Each file is added to `storedPhotos` at once, so that the caller can delete it after a failure.
 */
async function storePhotos(
  source: ImportSource,
  storedPhotos: StoredPhotos,
  reportProgress: ProgressReporter,
): Promise<Set<string>> {
  const references = source.recipes.flatMap(listPhotoReferences);
  const damagedFileNames = new Set<string>();
  for (const [index, reference] of references.entries()) {
    await reportProgress(index / references.length);
    const sourcePhoto = source.photosByFileName.get(reference.fileName);
    if (sourcePhoto === undefined) continue;
    try {
      storedPhotos.set(reference, await sourcePhoto.storePhoto());
    } catch (error) {
      if (!(error instanceof UnreadableFileError || error instanceof UnreadableImageError)) throw error;
      damagedFileNames.add(reference.fileName);
    }
  }
  return damagedFileNames;
}

async function buildRecords(
  { notebookRepository, generateId }: CommitDependencies,
  source: ImportSource,
  mode: ImportMode,
  storedPhotos: StoredPhotos,
  reportProgress: ProgressReporter,
): Promise<{ notebook: NotebookImport; result: ImportResult }> {
  const keptRecipes = mode === 'merge' ? await notebookRepository.listTitles() : [];
  const existingTitleKeys = new Set(keptRecipes.map(({ title }) => foldText(title)));
  const tagNames = [...source.tags.map(({ name }) => name), ...source.recipes.flatMap(({ tags }) => tags)];
  const tagsByName = buildImportedTags(tagNames, generateId);

  const recipes: Recipe[] = [];
  const recipeIdsByManifestId = new Map<string, string>();
  const lostPhotos = [];
  for (const sourceRecipe of source.recipes) {
    await reportProgress(recipes.length / source.recipes.length);
    const recipe = buildImportedRecipe(sourceRecipe, { storedPhotos, tagsByName, existingTitleKeys, generateId });
    recipes.push(recipe);
    recipeIdsByManifestId.set(sourceRecipe.id, recipe.id);
    const photoCount = listPhotoReferences(sourceRecipe).filter((reference) => !storedPhotos.has(reference)).length;
    if (photoCount > 0) lostPhotos.push({ recipeTitle: recipe.title, photoCount });
  }

  const shoppingItems = source.shoppingItems.map((item) =>
    buildImportedShoppingItem(item, recipeIdsByManifestId, generateId),
  );
  const { kind, skippedRecipes } = source;
  return {
    notebook: { mode, recipes, tags: [...tagsByName.values()], shoppingItems },
    result: { kind, mode, recipeIds: recipes.map(({ id }) => id), skippedRecipes, lostPhotos },
  };
}

/**
 * Writes the chosen recipes' photos, then commits one transaction. Without a commit, it deletes those photos again.
 * Damage in a Hobnote ZIP that the preview did not show prevents the commit, so that the user can decide.
 */
export async function commitImport(
  dependencies: CommitDependencies,
  wholeSource: ImportSource,
  choice: ImportChoice,
  reportProgress: ProgressReporter,
): Promise<CommitOutcome> {
  const { notebookRepository, photoStorage, settingsStore, notebookEvents, reportError } = dependencies;
  const source = applyChoice(wholeSource, choice);
  const storedPhotos: StoredPhotos = new Map();
  let replacedFileNames: string[] | null = null;

  try {
    const damagedFileNames = await storePhotos(
      source,
      storedPhotos,
      scaleProgress(reportProgress, 0, PHOTOS_END_PROGRESS),
    );
    if (damagedFileNames.size > 0 && source.kind !== 'foreign') return { isCommitted: false, damagedFileNames };

    const reportRecordProgress = scaleProgress(reportProgress, PHOTOS_END_PROGRESS, RECORDS_END_PROGRESS);
    const { notebook, result } = await buildRecords(
      dependencies,
      source,
      choice.mode,
      storedPhotos,
      reportRecordProgress,
    );
    const reportInsertProgress = scaleProgress(reportProgress, RECORDS_END_PROGRESS, 1);
    replacedFileNames = await notebookRepository.importNotebook(notebook, reportInsertProgress);

    if (choice.mode === 'replace') {
      const hiddenTagNames = listHiddenTagNames(source.tags);
      await settingsStore.getState().updateSettings({ hiddenTagNames }).catch(reportError);
    }
    await notebookEvents.publish('notebookImported');
    return { isCommitted: true, result };
  } finally {
    const unusedFileNames = replacedFileNames ?? listFileNames([...storedPhotos.values()]);
    for (const batch of chunk(unusedFileNames, BATCH_FILE_COUNT)) await photoStorage.deleteUnreferencedFiles(batch);
  }
}
