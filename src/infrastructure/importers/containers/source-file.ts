import once from 'lodash/once';

import type { YieldControl } from '@domain/backup/transfer-task';

import { getFileName } from './file-paths';
import type { ImageFiles } from './image-files';
import { parseLenientJson } from './parse-json';

/** One document out of its containers. A format reads it alike whether it came alone, gzipped or in a ZIP. */
export interface SourceFile {
  /** Without a directory and without ".gz". It may be empty. */
  readonly fileName: string;
  /** The file name of the ZIP around the document, if that is itself in a ZIP, or an empty string. */
  readonly archiveName: string;
  readonly bytes: Uint8Array;
  /** Empty if `bytes` is not UTF-8: a misread "½" would silently lose a quantity. */
  readonly text: string;
  /** Returns the result of `parseLenientJson`, which is computed once. */
  readonly getJson: () => unknown;
  readonly images: ImageFiles;
  readonly yieldControl: YieldControl;
}

function decodeUtf8(bytes: Uint8Array): string {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return '';
  }
}

export function createSourceFile(
  path: string,
  bytes: Uint8Array,
  images: ImageFiles,
  yieldControl: YieldControl,
  archiveName = '',
): SourceFile {
  const fileName = getFileName(path).replace(/\.gz$/i, '');
  const text = decodeUtf8(bytes);
  return { fileName, archiveName, bytes, text, getJson: once(() => parseLenientJson(text)), images, yieldControl };
}
