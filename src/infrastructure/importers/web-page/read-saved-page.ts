import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import type { ForeignLibrary } from '@domain/backup/foreign-recipe';

import { readWebPage } from './read-web-page';
import { openMhtml } from '../containers/mhtml';
import type { SourceFile } from '../containers/source-file';
import { openWebArchive } from '../containers/web-archive';

/** Markdown may hold tags too, so only a whole document, structured data or markup at both ends counts as HTML. */
const DOCUMENT_MARKUP = /<(?:!doctype html|html|head|body)[\s>]|ld(?:\+|&#?\w+;)json|\bitemtype=/i;

function readHtmlFile({ text, images }: SourceFile): ForeignLibrary | null {
  const isHtml = DOCUMENT_MARKUP.test(text) || (text.trimStart().startsWith('<') && text.trimEnd().endsWith('>'));
  return isHtml ? readWebPage(text, '', async (url) => (await images.readImages([url]))[0] ?? null) : null;
}

/** Reads a page in any form in which a browser saves it. Returns null for any other file, or a page without a recipe. */
export function readSavedPage(file: SourceFile): ForeignLibrary | null {
  const archive = openMhtml(file.bytes) ?? openWebArchive(file.bytes);
  if (archive === null) return readHtmlFile(file);
  return readWebPage(archive.html, archive.url, async (url) => {
    const absoluteUrl = attempt(() => new URL(url, archive.url).href);
    return archive.imageReaders.get(isError(absoluteUrl) ? url : absoluteUrl)?.() ?? null;
  });
}
