export const PHOTO_MAX_DIMENSION = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;

/** A JPEG file in the photo directory. The file is immutable and belongs to one recipe. */
export interface Photo {
  readonly id: string;
  readonly fileName: string;
  readonly width: number;
  readonly height: number;
  readonly byteCount: number;
  /** Unsigned CRC-32 of the file, recorded once so that a backup does not have to compute it. */
  readonly crc32: number;
  readonly createdAt: string;
}

export function listFileNames(photos: readonly Photo[]): string[] {
  return photos.map((photo) => photo.fileName);
}
