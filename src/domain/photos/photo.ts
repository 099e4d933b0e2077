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
  /** SHA-256 of the file, in lower-case hex. Null for a photo of schema 1 until a backup has verified its CRC-32. */
  readonly sha256: string | null;
  readonly createdAt: string;
}

/** What identifies a photo's file and its expected content. */
export type PhotoChecksums = Pick<Photo, 'fileName' | 'crc32' | 'sha256'>;

export interface PhotoContent {
  readonly bytes: Uint8Array;
  readonly sha256: string;
}

export function listFileNames(photos: readonly Pick<Photo, 'fileName'>[]): string[] {
  return photos.map((photo) => photo.fileName);
}
