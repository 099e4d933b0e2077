import { CAPSICUM_WORDS, COLOUR_WORDS, COMPOUND_PRODUCTS, DERIVED_WORDS, DETERMINERS, VERB_WORDS } from './food-words';

/** A run of a step's words. `start` and `end` are word indexes. */
export interface WordRun {
  readonly start: number;
  readonly end: number;
  readonly isPlural: boolean;
}

const CLAUSE_START = /^(?:|[.;:!]|then|to|\w+ly)$/;
const SEASONING_CONTEXT = /\b(?:salt (?:(?:and|[,&/]) )*|(?:black|white|ground|cracked) )pepper|pepper (?:and|&) salt/;
const UNMEASURED_WATER_CONTEXT = /\b(?:rinse|wash|under|drain|(?:pot|pan|saucepan|bowl) of)\b[^.,;]*$/;
const CONTEXT_WORD_COUNT = 4;

function joinKeys(keys: readonly string[], start: number, end: number): string {
  return keys.slice(Math.max(0, start), end).join(' ');
}

/** "Salt and pepper" is not the bell pepper, and "the peppers" are not the black pepper. */
function isOtherPepper(productWords: readonly string[], keys: readonly string[], run: WordRun): boolean {
  if (productWords.some((word) => CAPSICUM_WORDS.has(word))) {
    return !run.isPlural && SEASONING_CONTEXT.test(joinKeys(keys, run.start - 3, run.end + 2));
  }
  return productWords.includes('black') && (run.isPlural || CAPSICUM_WORDS.has(keys[run.start - 1] ?? ''));
}

/** The water of "rinse under cold water" and "a pan of water" is not an ingredient. */
function isUnmeasuredWater(keys: readonly string[], run: WordRun): boolean {
  return UNMEASURED_WATER_CONTEXT.test(joinKeys(keys, run.start - CONTEXT_WORD_COUNT, run.start));
}

function isGarlicClove(keys: readonly string[], run: WordRun): boolean {
  return /garlic clove|clove (?:of )?garlic/.test(joinKeys(keys, run.start - 1, run.end + 2));
}

/** Returns whether the `keys` around `run` show that it means an action, or another product than `productWords`. */
export function hasOtherMeaning(productWords: readonly string[], keys: readonly string[], run: WordRun): boolean {
  const previous = keys[run.start - 1] ?? '';
  const first = keys[run.start] ?? '';
  const next = keys[run.end] ?? '';
  if (DERIVED_WORDS.has(next) && !productWords.includes(next)) return true;
  if (COMPOUND_PRODUCTS.has(`${previous} ${first}`)) return true;
  if (COLOUR_WORDS.has(previous) && productWords.some((word) => COLOUR_WORDS.has(word))) return true;
  if (run.end - run.start > 1) return false;

  if (first === 'pepper') return isOtherPepper(productWords, keys, run);
  if (first === 'water') return isUnmeasuredWater(keys, run);
  if (first === 'clove') return !productWords.includes('garlic') && isGarlicClove(keys, run);
  return VERB_WORDS.has(first) && (DETERMINERS.has(next) || CLAUSE_START.test(previous));
}
