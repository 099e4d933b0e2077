/** Each method returns image URIs, or an empty array on cancellation, and may reject with `PermissionDeniedError`. */
export interface PhotoPicker {
  readonly pickFromLibrary: (maxCount: number) => Promise<string[]>;
  readonly takePhoto: () => Promise<string[]>;
  /** Returns the result of a pick during which Android ended the app's process. */
  readonly getPendingUris: () => Promise<string[]>;
}

export interface ConvertedImage {
  /** The URI of a temporary file. */
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

export interface ImageConverter {
  /**
   * Re-encodes an image as a JPEG of `PHOTO_JPEG_QUALITY` without metadata, shrunk to `maxDimension`.
   * Transparent pixels become white. Rejects with `UnreadableImageError` if `sourceUri` cannot be decoded.
   */
  readonly convertToJpeg: (sourceUri: string, maxDimension: number) => Promise<ConvertedImage>;
}

/** Returns the SHA-256 of `bytes` in lower-case hex. It runs natively, many times faster than an interpreted CRC-32. */
export type Sha256Hasher = (bytes: Uint8Array) => Promise<string>;
