import type { UnreadableFileReason } from '@domain/errors/errors';
import { MAX_RECIPE_TEXT_LENGTH } from '@domain/parsing/document/lines/text-limits';

import type { SourceFile } from '../containers/source-file';

const SAMPLE_BYTE_COUNT = 1024;
const UTF_16_BYTE_ORDER_MARK = /^(?:\xff\xfe|\xfe\xff)/;
/** A control character that text does not have, or the signature of PDF or RTF. */
const OTHER_FILE_TYPE = /[\u0000-\u0008\u000e-\u0019]|^%PDF|^\{\\rtf/;
const JSON_OBJECT_START = /^\s*(?:\[\s*)?\{\s*"/;
/** JSON, HTML, XML or MIME, to which the limit on plain text does not apply. */
const STRUCTURED_TEXT = /^\s*[<[{]|^MIME-Version:/im;

/** Returns what to tell the cook about a `file` that no format recognises. */
export function getUnknownFormatReason({ bytes, text, getJson }: SourceFile): UnreadableFileReason {
  const sample = String.fromCharCode(...bytes.subarray(0, SAMPLE_BYTE_COUNT));
  if (UTF_16_BYTE_ORDER_MARK.test(sample)) return 'notUtf8';
  if (OTHER_FILE_TYPE.test(sample)) return 'unsupportedType';
  if (/^(?:\xef\xbb\xbf)?\s*$/.test(sample) && text.trim() === '') return 'empty';
  if (text === '') return 'notUtf8';
  if (JSON_OBJECT_START.test(text) && getJson() === null) return 'damaged';
  return text.length > MAX_RECIPE_TEXT_LENGTH && !STRUCTURED_TEXT.test(text.slice(0, SAMPLE_BYTE_COUNT))
    ? 'textTooLong'
    : 'unknownFormat';
}
