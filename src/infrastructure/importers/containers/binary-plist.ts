import { UnreadableFileError } from '@domain/errors/errors';
import { assertAtMost } from '@domain/errors/limit-assertions';

/** One object of a property list. Each method throws `UnreadableFileError` if it is damaged or has another type. */
export interface PlistObject {
  readonly readData: () => Uint8Array;
  readonly readString: () => string;
  readonly readArray: () => PlistObject[];
  readonly readDictionary: () => ReadonlyMap<string, PlistObject>;
}

const SIGNATURE = 'bplist00';
/** The positions of the trailer's fields, from the end of the file. */
const TRAILER_OFFSETS = { offsetWidth: 26, referenceWidth: 25, rootReference: 16, offsetTable: 8 };
const TRAILER_FIELD_WIDTH = 8;
/** The high half of an object's first byte. The low half is its count, or `EXTENDED_COUNT` before an integer. */
const OBJECT_TYPES = { data: 0x4, asciiString: 0x5, utf16String: 0x6, array: 0xa, dictionary: 0xd };
const EXTENDED_COUNT = 0xf;

/** Objects can be shared, so a small file can stand for an endless structure. These bound the work of all reads. */
const MAX_READ_COUNT = 1_000_000;
const MAX_READ_RATIO = 16;

export function isBinaryPlist(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE.length)) === SIGNATURE;
}

/** Returns the root of a binary property list. Objects are read on demand, and data is not copied. */
export function openBinaryPlist(bytes: Uint8Array): PlistObject {
  let readCount = 0;
  let readByteCount = 0;

  function readRange(offset: number, length: number): Uint8Array {
    if (!(offset >= 0 && offset + length <= bytes.length)) {
      throw new UnreadableFileError(`Range of ${length} bytes at offset ${offset} is outside the property list`);
    }
    readByteCount += length;
    assertAtMost('Property list read count', ++readCount, MAX_READ_COUNT);
    assertAtMost('Property list read byte count', readByteCount, bytes.length * MAX_READ_RATIO);
    return bytes.subarray(offset, offset + length);
  }

  function readInteger(offset: number, width: number): number {
    return readRange(offset, width).reduce((value, byte) => value * 256 + byte, 0);
  }

  const offsetWidth = readInteger(bytes.length - TRAILER_OFFSETS.offsetWidth, 1);
  const referenceWidth = readInteger(bytes.length - TRAILER_OFFSETS.referenceWidth, 1);
  const tableOffset = readInteger(bytes.length - TRAILER_OFFSETS.offsetTable, TRAILER_FIELD_WIDTH);

  function openObjects(offset: number, count: number): PlistObject[] {
    const objects: PlistObject[] = [];
    while (objects.length < count) {
      objects.push(openObject(readInteger(offset + objects.length * referenceWidth, referenceWidth)));
    }
    return objects;
  }

  function openObject(reference: number): PlistObject {
    const offset = readInteger(tableOffset + reference * offsetWidth, offsetWidth);
    const marker = readInteger(offset, 1);
    const type = marker >> 4;
    const isExtended = (marker & 0xf) === EXTENDED_COUNT;
    const countWidth = isExtended ? 2 ** (readInteger(offset + 1, 1) & 0x3) : 0;
    const count = isExtended ? readInteger(offset + 2, countWidth) : marker & 0xf;

    function getContentOffset(expectedType: number): number {
      if (type === expectedType) return offset + (isExtended ? 2 + countWidth : 1);
      throw new UnreadableFileError(`Property list object ${reference} has type ${type}, expected ${expectedType}`);
    }

    return {
      readData: () => readRange(getContentOffset(OBJECT_TYPES.data), count),
      readString: () =>
        type === OBJECT_TYPES.utf16String
          ? new TextDecoder('utf-16be').decode(readRange(getContentOffset(type), count * 2))
          : new TextDecoder().decode(readRange(getContentOffset(OBJECT_TYPES.asciiString), count)),
      readArray: () => openObjects(getContentOffset(OBJECT_TYPES.array), count),
      readDictionary() {
        // All keys precede all values.
        const objects = openObjects(getContentOffset(OBJECT_TYPES.dictionary), count * 2);
        return new Map(objects.slice(count).map((value, index) => [objects[index]?.readString() ?? '', value]));
      },
    };
  }

  return openObject(readInteger(bytes.length - TRAILER_OFFSETS.rootReference, TRAILER_FIELD_WIDTH));
}
