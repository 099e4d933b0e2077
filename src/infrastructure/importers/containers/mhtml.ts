import { assertTransferLimit } from '@domain/backup/transfer-limits';
import { UnreadableFileError } from '@domain/errors/errors';

import { decodeImage } from './decode-image';
import { decodePageText, type PageArchive, PHOTO_MIME_TYPE } from './page-archive';

interface MimeEntity {
  /** One header a line. */
  readonly headers: string;
  readonly body: Uint8Array;
}

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const EQUALS_SIGN = 0x3d;
/** Headers, and the element that declares a page's charset, are looked for within this many bytes. */
const MAX_HEADER_BYTE_COUNT = 16_384;

const HEADER_START = /^[\w-]+:/;
const BOUNDARY_PARAMETER = /^multipart\/related\b.*?\bboundary=(?:"([^"]{1,200})"|([^\s;]{1,200}))/i;
const CHARSET_PARAMETER = /\bcharset=["']?([\w-]+)/i;
const META_CHARSET = /<meta\b[^<>]{0,200}\bcharset=["']?([\w-]+)/i;

/** Returns the length of the line end at `offset`, or 0 if there is none. */
function measureLineEnd(bytes: Uint8Array, offset: number): number {
  if (bytes[offset] === LINE_FEED) return 1;
  return bytes[offset] === CARRIAGE_RETURN && bytes[offset + 1] === LINE_FEED ? 2 : 0;
}

/** Splits `bytes` at its first empty line. Returns null if there is none. */
function parseEntity(bytes: Uint8Array): MimeEntity | null {
  const head = bytes.subarray(0, MAX_HEADER_BYTE_COUNT);
  for (let offset = head.indexOf(LINE_FEED) + 1; offset > 0; offset = head.indexOf(LINE_FEED, offset) + 1) {
    const emptyLineLength = measureLineEnd(head, offset);
    if (emptyLineLength === 0) continue;
    const headers = decodePageText(head.subarray(0, offset)).replace(/\r?\n(?=[ \t])/g, '');
    return { headers, body: bytes.subarray(offset + emptyLineLength) };
  }
  return null;
}

function getHeader({ headers }: MimeEntity, name: string): string {
  return new RegExp(`^${name}:(.*)`, 'im').exec(headers)?.[1]?.trim() ?? '';
}

/** Returns the parts of `body` that a delimiter ends, so the last part of a truncated file is left out. */
function splitParts(body: Uint8Array, boundary: string): MimeEntity[] {
  const delimiter = new TextEncoder().encode(`--${boundary}`);
  const parts: MimeEntity[] = [];
  let partOffset: number | null = null;
  let offset = 0;
  const isDelimiterByte = (byte: number, index: number): boolean => body[offset + index] === byte;
  do {
    if (delimiter.every(isDelimiterByte)) {
      // The line end before a delimiter belongs to it.
      const endOffset = offset - (body[offset - 2] === CARRIAGE_RETURN ? 2 : 1);
      const part = partOffset === null ? null : parseEntity(body.subarray(partOffset, endOffset));
      if (part !== null) assertTransferLimit('entryCount', parts.push(part));
      partOffset = offset + delimiter.length;
    }
    offset = body.indexOf(LINE_FEED, offset) + 1;
  } while (offset > 0);
  return parts;
}

function decodeQuotedPrintable(bytes: Uint8Array): Uint8Array {
  // The result is never longer than its source, so a copy is decoded in place.
  const buffer = new Uint8Array(bytes);
  let length = 0;
  let offset = 0;
  for (
    let signOffset = bytes.indexOf(EQUALS_SIGN);
    signOffset !== -1;
    signOffset = bytes.indexOf(EQUALS_SIGN, offset)
  ) {
    buffer.copyWithin(length, offset, signOffset);
    length += signOffset - offset;
    const softBreakLength = measureLineEnd(bytes, signOffset + 1);
    offset = signOffset + 1 + softBreakLength;
    if (softBreakLength > 0) continue;
    const byte = Number(`0x${String.fromCharCode(bytes[offset] ?? 0, bytes[offset + 1] ?? 0)}`);
    buffer[length++] = Number.isNaN(byte) ? EQUALS_SIGN : byte;
    if (!Number.isNaN(byte)) offset += 2;
  }
  return buffer.copyWithin(length, offset).subarray(0, length + bytes.length - offset);
}

/** Returns null if the body of `part` is malformed. Chrome on Android stores parts unencoded. */
function decodeBody(part: MimeEntity): Uint8Array | null {
  const encoding = getHeader(part, 'Content-Transfer-Encoding').toLowerCase();
  if (encoding === 'base64') return decodeImage(decodePageText(part.body));
  return encoding === 'quoted-printable' ? decodeQuotedPrintable(part.body) : part.body;
}

/**
 * Opens a page that Chrome has downloaded, or returns null if `bytes` is not MHTML. Throws `UnreadableFileError` if the
 * page itself is missing. MIME libraries need `Buffer`, or a `Blob` made of bytes, and React Native has neither.
 */
export function openMhtml(bytes: Uint8Array): PageArchive | null {
  const message = parseEntity(bytes);
  if (message === null || !HEADER_START.test(message.headers)) return null;
  const [, quotedBoundary, boundary = quotedBoundary] =
    BOUNDARY_PARAMETER.exec(getHeader(message, 'Content-Type')) ?? [];
  if (boundary === undefined) return null;

  const parts = splitParts(message.body, boundary);
  const pagePart = parts.find((part) => /html/i.test(getHeader(part, 'Content-Type')));
  const pageBytes = pagePart && decodeBody(pagePart);
  if (!pageBytes) throw new UnreadableFileError('The MHTML file has no complete HTML part', { reason: 'incomplete' });

  const [, charset] =
    CHARSET_PARAMETER.exec(getHeader(pagePart, 'Content-Type')) ??
    META_CHARSET.exec(decodePageText(pageBytes.subarray(0, MAX_HEADER_BYTE_COUNT))) ??
    [];
  const imageParts = parts.filter((part) => PHOTO_MIME_TYPE.test(getHeader(part, 'Content-Type')));
  return {
    html: decodePageText(pageBytes, charset),
    url: getHeader(message, 'Snapshot-Content-Location') || getHeader(pagePart, 'Content-Location'),
    imageReaders: new Map(imageParts.map((part) => [getHeader(part, 'Content-Location'), () => decodeBody(part)])),
  };
}
