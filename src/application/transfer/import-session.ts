import once from 'lodash/once';

import type { FileReader } from '@domain/device/file-storage';
import { DiskFullError, LimitExceededError, UnreadableFileError } from '@domain/errors/errors';
import type { ImportChoice, ImportPreview, ImportResult } from '@domain/transfer/import-preview';
import { scaleProgress } from '@domain/transfer/transfer-task';

import { buildPreview } from './build-preview';
import { type CommitDependencies, commitImport } from './commit-import';
import { type ImportSource, removePhotos } from './import-source';
import { readImportSource, type ReadSourceDependencies } from './read-import-source';
import { createTransferTask, type TransferTaskDependencies } from './transfer-task';

/** `progress` is from 0 to 1. */
export type ImportPhase =
  | { readonly status: 'idle' }
  | { readonly status: 'reading'; readonly progress: number }
  | { readonly status: 'preview'; readonly preview: ImportPreview }
  | { readonly status: 'importing'; readonly progress: number }
  | { readonly status: 'done'; readonly result: ImportResult }
  | { readonly status: 'failed'; readonly error: unknown };

/** Recognises a file that the system delivers again although the user did not open it. */
export interface RedeliveryCheck {
  /** If true, the phase stays idle until `isRedelivery` has answered. */
  readonly isRedeliveryPossible: boolean;
  /** `reader` is null if the file cannot be copied. */
  readonly isRedelivery: (reader: FileReader | null) => Promise<boolean>;
  /** Makes later deliveries of this file count as redeliveries. It never rejects. */
  readonly recordFile: () => Promise<void>;
}

export interface ImportRequest {
  readonly uri: string;
  readonly redeliveryCheck?: RedeliveryCheck;
}

/** The import of one file. No method rejects: a failure becomes the phase `failed`. */
export interface ImportSession {
  /** Leaves the phase idle if the request's `redeliveryCheck` recognises the file. */
  readonly readFile: () => Promise<void>;
  readonly confirmImport: (choice: ImportChoice) => Promise<void>;
  /** Cancels running work and deletes the temporary files. After this call, only `done` can be reported. */
  readonly close: () => Promise<void>;
}

export type ImportDependencies = ReadSourceDependencies & CommitDependencies & TransferTaskDependencies;

const COPY_END_PROGRESS = 0.1;
const SOURCE_END_PROGRESS = 0.8;

/** Whether opening the file again could only duplicate its recipes or repeat its error. */
function isFinalOutcome(phase: ImportPhase): boolean {
  if (phase.status !== 'failed') return phase.status === 'done';
  return phase.error instanceof UnreadableFileError || phase.error instanceof LimitExceededError;
}

export function createImportSession(
  dependencies: ImportDependencies,
  { uri, redeliveryCheck }: ImportRequest,
  onPhase: (phase: ImportPhase) => void,
): ImportSession {
  const { fileStorage, temporaryFiles, notebookRepository, reportError } = dependencies;
  const task = createTransferTask(dependencies);
  let reader: FileReader | null = null;
  let previewedSource: ImportSource | null = null;
  let runningWork = Promise.resolve();

  function setPhase(phase: ImportPhase): void {
    // A cancellation cannot undo a commit that has started, and the user must learn that the notebook has changed.
    if (!task.isCancelled() || phase.status === 'done') onPhase(phase);
  }

  const releaseFiles = once(async () => {
    await reader?.close().catch(reportError);
    await temporaryFiles.deleteImportFiles().catch(reportError);
  });

  async function finishWork(phase: ImportPhase): Promise<void> {
    if (isFinalOutcome(phase)) await redeliveryCheck?.recordFile();
    if (phase.status !== 'preview') await releaseFiles();
    setPhase(phase);
  }

  function runWork(operation: () => Promise<ImportPhase>): Promise<void> {
    runningWork = operation().then(finishWork, (error: unknown) => finishWork({ status: 'failed', error }));
    return runningWork;
  }

  /** The copy allows random access, and outlives the read grant of `uri`. */
  async function openCopy(): Promise<FileReader> {
    const copy = temporaryFiles.allocateImportFile();
    try {
      await fileStorage.copyFromUri(uri, copy);
    } catch (cause) {
      if (cause instanceof DiskFullError) throw cause;
      throw new UnreadableFileError(`Cannot copy "${uri}"`, { cause, reason: 'inaccessible' });
    }
    await fileStorage.deleteTemporaryCopy(uri).catch(reportError);
    return fileStorage.openReader(copy);
  }

  /** Returns null for a redelivered file. */
  function readPreview(): Promise<ImportPreview | null> {
    let isVisible = !redeliveryCheck?.isRedeliveryPossible;
    const showProgress = (progress: number): void => {
      if (isVisible) setPhase({ status: 'reading', progress });
    };

    return task.runStage(showProgress, async () => {
      try {
        reader = await openCopy();
      } catch (error) {
        if (await redeliveryCheck?.isRedelivery(null)) return null;
        throw error;
      }
      if (await redeliveryCheck?.isRedelivery(reader)) return null;
      isVisible = true;

      await task.reportProgress(COPY_END_PROGRESS);
      const reportSourceProgress = scaleProgress(task.reportProgress, COPY_END_PROGRESS, SOURCE_END_PROGRESS);
      previewedSource = await readImportSource(dependencies, reader, task.yieldControl, reportSourceProgress);
      return buildPreview(
        notebookRepository,
        previewedSource,
        scaleProgress(task.reportProgress, SOURCE_END_PROGRESS, 1),
      );
    });
  }

  function importRecipes(choice: ImportChoice): Promise<ImportPhase> {
    const showProgress = (progress: number): void => setPhase({ status: 'importing', progress });

    return task.runStage(showProgress, async (): Promise<ImportPhase> => {
      if (previewedSource === null) throw new Error('The import was confirmed before its file was read');
      const outcome = await commitImport(dependencies, previewedSource, choice, task.reportProgress);
      if (outcome.isCommitted) return { status: 'done', result: outcome.result };

      previewedSource = removePhotos(previewedSource, outcome.damagedFileNames);
      return { status: 'preview', preview: await buildPreview(notebookRepository, previewedSource, task.yieldControl) };
    });
  }

  return {
    readFile: () =>
      runWork(async () => {
        const preview = await readPreview();
        if (preview === null) return { status: 'idle' };
        const isAutomatic =
          preview.kind === 'recipe' && preview.recipes.length === 1 && preview.damagedPhotoCount === 0;
        return isAutomatic ? importRecipes({ mode: 'merge', recipeIndexes: [0] }) : { status: 'preview', preview };
      }),

    confirmImport: (choice) => runWork(() => importRecipes(choice)),

    async close() {
      task.cancel();
      await runningWork;
      await releaseFiles();
    },
  };
}
