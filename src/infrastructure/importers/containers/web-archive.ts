import { isBinaryPlist, openBinaryPlist } from './binary-plist';
import { decodePageText, type PageArchive, PHOTO_MIME_TYPE } from './page-archive';

/**
 * Opens a page that Safari has saved, or returns null if `bytes` is not a web archive.
 * Throws `UnreadableFileError` or `LimitExceededError` if it is a damaged property list.
 */
export function openWebArchive(bytes: Uint8Array): PageArchive | null {
  if (!isBinaryPlist(bytes)) return null;
  const root = openBinaryPlist(bytes).readDictionary();
  const page = root.get('WebMainResource')?.readDictionary();
  const pageBytes = page?.get('WebResourceData')?.readData();
  if (page === undefined || pageBytes === undefined) return null;

  const images = (root.get('WebSubresources')?.readArray() ?? [])
    .map((resource) => resource.readDictionary())
    .filter((resource) => PHOTO_MIME_TYPE.test(resource.get('WebResourceMIMEType')?.readString() ?? ''));
  return {
    html: decodePageText(pageBytes, page.get('WebResourceTextEncodingName')?.readString() || undefined),
    url: page.get('WebResourceURL')?.readString() ?? '',
    imageReaders: new Map(
      images.map((image) => [
        image.get('WebResourceURL')?.readString() ?? '',
        () => image.get('WebResourceData')?.readData() ?? null,
      ]),
    ),
  };
}
