import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import once from 'lodash/once';

import type { TemporaryFiles } from '@application/backup/temporary-files';
import { createTransferTask, type TransferTaskDependencies } from '@application/backup/transfer-task';
import type { ImportChoice, ImportPreview, ImportResult } from '@domain/backup/import-preview';
import { type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import type { ExternalFile } from '@domain/device/file-exchange';
import type { FileReader } from '@domain/device/file-storage';
import { DiskFullError, UnreadableFileError } from '@domain/errors/errors';
import type { DocumentLine } from '@domain/parsing/document/lines/text-line';

import { buildPreview } from './build-preview';
import { type CommitDependencies, commitImport, type PreviewedFile } from './commit-import';
import { type ImportContent, removePhotos } from './import-content';
import { readForeignSource, readImportContent, type ReadSourceDependencies } from './read-import-content';

interface PreviewPhase {
  readonly status: 'preview';
  readonly preview: ImportPreview;
}

/** `progress` is from 0 to 1. */
export type ImportPhase =
  | { readonly status: 'idle' }
  | { readonly status: 'reading'; readonly progress: number }
  | PreviewPhase
  | { readonly status: 'importing'; readonly progress: number }
  | { readonly status: 'done'; readonly result: ImportResult }
  | { readonly status: 'failed'; readonly error: unknown };

/** A file of another app, or the content of a text file without a name. */
export type ImportFile = ExternalFile | { readonly text: string };

/** The import of one file. No method rejects: a failure becomes the phase `failed`. */
export interface ImportSession {
  readonly readFile: () => Promise<void>;
  readonly applyRoles: (lines: readonly DocumentLine[]) => Promise<void>;
  readonly confirmImport: (choice: ImportChoice) => Promise<void>;
  /** Cancels running work and deletes the temporary files. After this call, only `done` can be reported. */
  readonly close: () => Promise<void>;
}

export type ImportDependencies = ReadSourceDependencies &
  CommitDependencies &
  TransferTaskDependencies & { readonly temporaryFiles: TemporaryFiles };

const COPY_END_PROGRESS = 0.1;
const SOURCE_END_PROGRESS = 0.8;

/** Returns the last segment of `uri`. An Android content URI may end with a whole encoded path, or with an id. */
function getFileName(uri: string): string {
  // A plain path may hold a percent sign that is no escape.
  const decodedUri = attempt(decodeURIComponent, uri);
  return (isError(decodedUri) ? uri : decodedUri).split(/[/:]/).at(-1) ?? '';
}

export function createImportSession(
  dependencies: ImportDependencies,
  file: ImportFile,
  onPhase: (phase: ImportPhase) => void,
): ImportSession {
  const { fileStorage, temporaryFiles, reportError } = dependencies;
  const task = createTransferTask(dependencies);
  const fileScope = temporaryFiles.openImportScope();
  const copy = fileScope.allocateFile();
  let reader: FileReader | null = null;
  let previewedFile: PreviewedFile | null = null;
  let runningPhase = Promise.resolve();

  function setPhase(phase: ImportPhase): void {
    // A cancellation cannot undo a commit that has started, and the user must learn that the notebook has changed.
    if (!task.isCancelled() || phase.status === 'done') onPhase(phase);
  }

  const releaseFiles = once(async () => {
    await reader?.close().catch(reportError);
    await fileScope.close().catch(reportError);
  });

  async function completePhase(phase: ImportPhase): Promise<void> {
    if (phase.status !== 'preview') await releaseFiles();
    setPhase(phase);
  }

  function runPhase(operation: () => Promise<ImportPhase>): Promise<void> {
    runningPhase = operation().then(completePhase, (error: unknown) => completePhase({ status: 'failed', error }));
    return runningPhase;
  }

  /** The copy allows random access, and outlives the read grant of `uri`. */
  async function copyFile(): Promise<void> {
    if ('text' in file) return fileStorage.writeFile(copy, new TextEncoder().encode(file.text));
    const { uri } = file;
    try {
      await fileStorage.copyFromUri(uri, copy);
    } catch (cause) {
      if (cause instanceof DiskFullError) throw cause;
      throw new UnreadableFileError(`Cannot copy "${uri}"`, { cause, reason: 'inaccessible' });
    } finally {
      // Also after a failure, because iOS never clears the Inbox directory.
      await fileStorage.deleteTemporaryCopy(uri).catch(reportError);
    }
  }

  async function previewSource(source: ImportContent, reportProgress: ProgressReporter): Promise<PreviewPhase> {
    const preview = await buildPreview(dependencies, source, reportProgress);
    previewedFile = { source, preview };
    return { status: 'preview', preview };
  }

  function showReadingProgress(progress: number): void {
    setPhase({ status: 'reading', progress });
  }

  function readPreview(): Promise<PreviewPhase> {
    return task.runStage(showReadingProgress, async () => {
      // A cloud provider can stall the copy. The next import or launch deletes one that ends after a cancellation.
      await task.raceCancellation(copyFile());
      reader = await fileStorage.openReader(copy);
      await task.reportProgress(COPY_END_PROGRESS);
      const reportSourceProgress = scaleProgress(task.reportProgress, COPY_END_PROGRESS, SOURCE_END_PROGRESS);
      const source = await readImportContent(
        dependencies,
        reader,
        'text' in file ? '' : (file.name ?? getFileName(file.uri)),
        fileScope,
        task.yieldControl,
        reportSourceProgress,
      );
      return previewSource(source, scaleProgress(task.reportProgress, SOURCE_END_PROGRESS, 1));
    });
  }

  function previewSortedLines(lines: readonly DocumentLine[]): Promise<ImportPhase> {
    return task.runStage(showReadingProgress, async (): Promise<ImportPhase> => {
      const library = previewedFile?.source.roleGuess?.applyRoles(lines);
      if (library === undefined || reader === null) throw new Error('The previewed file has no roleGuess');
      const source = await readForeignSource(dependencies, library, reader.byteCount, fileScope, task.reportProgress);
      return previewSource(source, task.yieldControl);
    });
  }

  function importRecipes(choice: ImportChoice): Promise<ImportPhase> {
    const showProgress = (progress: number): void => setPhase({ status: 'importing', progress });

    return task.runStage(showProgress, async (): Promise<ImportPhase> => {
      if (previewedFile === null) throw new Error('The import was confirmed before its file was read');
      const outcome = await commitImport(dependencies, previewedFile, copy.fileName, choice, task.reportProgress);
      if (outcome.isCommitted) return { status: 'done', result: outcome.result };

      const source = removePhotos(previewedFile.source, outcome.damagedFileNames);
      return previewSource(source, task.yieldControl);
    });
  }

  /** Imports an intact ZIP of one shared recipe at once. Any other file stays at `phase`. */
  function importSharedRecipe(phase: PreviewPhase): ImportPhase | Promise<ImportPhase> {
    const { kind, recipes, damagedPhotoCount } = phase.preview;
    const isAutomatic = kind === 'recipe' && recipes.length === 1 && damagedPhotoCount === 0;
    return isAutomatic ? importRecipes({ mode: 'merge', recipeIndexes: [0] }) : phase;
  }

  return {
    readFile: () => runPhase(() => readPreview().then(importSharedRecipe)),

    applyRoles: (lines) => runPhase(() => previewSortedLines(lines)),

    confirmImport: (choice) => runPhase(() => importRecipes(choice)),

    async close() {
      task.cancel();
      await runningPhase;
      await releaseFiles();
    },
  };
}
