import type { ErrorReporter } from '@application/errors/error-store';
import type { PhotoStorage } from '@application/photos/photo-storage';
import type { ArchiveWriter, ArchiveWriterFactory } from '@domain/backup/archive-ports';
import { applyPhotoDigests } from '@domain/backup/conversion/build-manifest';
import type { ManifestHeader, SerializedRecipe } from '@domain/backup/manifest';
import type { NotebookRepository } from '@domain/backup/notebook-repository';
import { processInBatches, type ProgressReporter, scaleProgress } from '@domain/backup/transfer-task';
import type { FileWriter } from '@domain/device/file-storage';
import { listFileNames, type PhotoChecksums } from '@domain/photos/photo';
import type { Sha256Hasher } from '@domain/photos/photo-ports';

export interface ArchiveContent {
  readonly header: ManifestHeader;
  readonly recipes: readonly SerializedRecipe[];
}

export type FileWriterOpener = () => Promise<FileWriter>;

export interface WriteArchiveDependencies {
  readonly photoStorage: PhotoStorage;
  readonly createArchiveWriter: ArchiveWriterFactory;
  readonly computeSha256: Sha256Hasher;
  readonly notebookRepository: NotebookRepository;
  readonly reportError: ErrorReporter;
}

const PHOTOS_END_PROGRESS = 0.75;
const RECORDS_END_PROGRESS = 0.8;

/** Writes those of `photos` that are intact, and returns their digests by file name. */
async function writePhotos(
  photoStorage: PhotoStorage,
  writer: ArchiveWriter,
  photos: readonly PhotoChecksums[],
  reportProgress: ProgressReporter,
): Promise<Map<string, string>> {
  const digestsByFileName = new Map<string, string>();
  for (const [index, photo] of photos.entries()) {
    const reportPhotoProgress = (): Promise<void> => reportProgress(index / photos.length);
    await reportPhotoProgress();
    const content = await photoStorage.readVerifiedPhoto(photo, reportPhotoProgress);
    if (content === null) continue;
    await writer.writePhoto(photo, content.bytes);
    digestsByFileName.set(photo.fileName, content.sha256);
  }
  return digestsByFileName;
}

/**
 * Writes `content` as a ZIP, and returns the titles of the recipes that have a missing or corrupt photo file.
 * It records the digest of each intact photo that has none. The caller deletes the file after a failure.
 */
export async function writeArchive(
  { photoStorage, createArchiveWriter, computeSha256, notebookRepository, reportError }: WriteArchiveDependencies,
  openWriter: FileWriterOpener,
  { header, recipes }: ArchiveContent,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const photos = recipes.flatMap((recipe) => recipe.photos);

  async function writeEntries(fileWriter: FileWriter): Promise<Map<string, string>> {
    const writer = createArchiveWriter(fileWriter, Date.parse(header.exportedAt), computeSha256);
    const reportPhotoProgress = scaleProgress(reportProgress, 0, PHOTOS_END_PROGRESS);
    const digests = await writePhotos(photoStorage, writer, photos, reportPhotoProgress);
    // The manifest comes last, because it lists only the photos that were found.
    const records: string[] = [];
    await processInBatches(
      recipes,
      scaleProgress(reportProgress, PHOTOS_END_PROGRESS, RECORDS_END_PROGRESS),
      (batch) => {
        records.push(...batch.map((recipe) => applyPhotoDigests(recipe, digests)));
      },
    );
    await writer.finishArchive({ ...header, recipes: records }, scaleProgress(reportProgress, RECORDS_END_PROGRESS, 1));
    return digests;
  }

  async function writeFile(): Promise<Map<string, string>> {
    const fileWriter = await openWriter();
    return writeEntries(fileWriter).finally(fileWriter.close);
  }

  // The user may edit or delete a recipe while its photos are still to be written.
  const releasePhotos = photoStorage.retainPhotos(photos);
  const digestsByFileName = await writeFile().finally(releasePhotos);

  const unhashedFileNames = new Set(listFileNames(photos.filter(({ sha256 }) => sha256 === null)));
  const newDigests = new Map([...digestsByFileName].filter(([fileName]) => unhashedFileNames.has(fileName)));
  if (newDigests.size > 0) await notebookRepository.savePhotoDigests(newDigests).catch(reportError);
  return recipes
    .filter((recipe) => recipe.photos.some(({ fileName }) => !digestsByFileName.has(fileName)))
    .map(({ title }) => title);
}
