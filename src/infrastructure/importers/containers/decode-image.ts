import { TRANSFER_LIMITS } from '@domain/backup/transfer-limits';

const DATA_URI_PREFIX = /^data:[^,]{0,100};base64,/;

export function isDataUri(text: string): boolean {
  return DATA_URI_PREFIX.test(text);
}

/** Returns the bytes of an image in Base64 or in a data URI, or null if it is empty, malformed or too large. */
export function decodeImage(base64: string): Uint8Array | null {
  let binaryText: string;
  try {
    // atob is native in Hermes, which leaves one interpreted copy for each byte.
    binaryText = atob(base64.replace(DATA_URI_PREFIX, ''));
  } catch {
    return null;
  }
  const byteCount = binaryText.length;
  if (byteCount === 0 || byteCount > TRANSFER_LIMITS.photoByteCount) return null;

  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

/** Decodes each of `base64Texts`. An empty text stands for no image. */
export function decodeImages(base64Texts: readonly string[]): (Uint8Array | null)[] {
  return base64Texts.filter((text) => text !== '').map(decodeImage);
}
