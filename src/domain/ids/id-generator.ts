const ID_LENGTH = 21;
const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

/** Ids per call for random bytes. A restore needs an id for each row, and each call crosses to native code. */
const BATCH_ID_COUNT = 128;

const ALPHABET_CODES = Array.from(ID_ALPHABET, (character) => character.charCodeAt(0));

export type IdGenerator = () => string;

/** Returns a generator of 21-character ids that are safe in file names. */
export function createIdGenerator(getRandomBytes: (byteCount: number) => Uint8Array): IdGenerator {
  let characters = '';
  let offset = 0;

  return () => {
    if (offset === characters.length) {
      const bytes = getRandomBytes(BATCH_ID_COUNT * ID_LENGTH);
      characters = new TextDecoder().decode(bytes.map((byte) => ALPHABET_CODES[byte % ID_ALPHABET.length] ?? 0));
      offset = 0;
    }
    offset += ID_LENGTH;
    return characters.slice(offset - ID_LENGTH, offset);
  };
}
