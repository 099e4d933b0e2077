import { UnreadableFileError } from '@domain/errors/errors';

/** A page that a browser has saved in one file with the images that it had loaded. */
export interface PageArchive {
  readonly html: string;
  /** The address of the page, or an empty string. */
  readonly url: string;
  /** By absolute URL. Each function returns the encoded image, or null if it is damaged. */
  readonly imageReaders: ReadonlyMap<string, () => Uint8Array | null>;
}

/** The types in which sites serve photos. Drawings and icons are SVG or GIF. */
export const PHOTO_MIME_TYPE = /^image\/(?:jpe?g|png|webp|avif|hei[cf])\b/i;

/** Throws `UnreadableFileError` if `charset`, which the archive declares, is unknown. */
export function decodePageText(bytes: Uint8Array, charset = 'utf-8'): string {
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch (cause) {
    throw new UnreadableFileError(`Unsupported charset "${charset}"`, { cause });
  }
}
