import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { readUnit } from '@domain/quantities/read-amount';
import { skipMeasures } from '@domain/quantities/skip-measures';
import type { Unit } from '@domain/quantities/units';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import type { IngredientContent } from './ingredient';
import {
  ADVERBS,
  CONJUNCTIONS,
  FRUIT_PART_PREFIX,
  isVerbForm,
  PREPARATION_WORDS,
  PREPARED_PRODUCT,
  PROCESSING_WORDS,
  SIZE_WORDS,
  VAGUE_AMOUNT,
} from './ingredient-words';
import { containsProduct, splitNote } from './split-note';

type Packaging = Pick<Unit, 'dimension' | 'isContainer'>;

/** "2 x 400g chopped tomatoes" implies a container. */
const PACK_SIZE = /^[x×] ?\d/i;
const IMPLIED_CONTAINER: Packaging = { dimension: null, isContainer: true };

const BRACKETS_AND_FOOTNOTE_MARKS = / ?(?:\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]|\*+)/g;
const AMOUNT_CONNECTOR = /^(?:[x×+/] ?|(?:plus|and|or|minus) )/i;
/** "Of" in English, French, Spanish, Portuguese and Italian. */
const PARTITIVE = /^(?:(?:of|de|di) |d['’])/i;
const OUTER_PUNCTUATION = /^[ ,;:.–—-]+|[ ,;:.]$/g;
const TINNED_TOMATOES = /^(?:chopped|diced|peeled) (?:plum )?tomato/;
const TWO_WORD_SIZE = /^(?:extra|very|(?:small|medium) (?:to|or)) (?=small|medium|large)/i;

/** An alternative with its own amount, an addition, an example or a description: "butter or 2 tbsp oil". */
const TRAILING_REMARK = new RegExp(
  String.raw`,? (?:(?:or|and|with|in|from|about|\+) (?:about )?(?:${NUMERAL_PATTERN}(?!\d*%)|half a)|(?:plus|like)\b|(?:in|with|from) (?:an?|the|its|their) )`,
  'i',
);

/** What is left at the end of a name when its remark is cut off: "yolk mixed" from "yolk mixed with 1 tsp water". */
const DANGLING_WORD = / (?:or|and|mixed|blended|combined|tossed|thinned|diluted)$/;

/** Words after which a participle is an instruction: "raisins tossed in flour". */
const INSTRUCTION_WORD = /^(?:in|into|with|on|to|and|until|lengthwise|lengthways|crosswise|fine|thin|overnight)$/;

/** Removes a second amount, a size or a vague amount, with its unit: "plus 1 tbsp", "400g tin of", "a few sprigs". */
function removeLeadingAmount(name: string): string {
  const measuresStart = AMOUNT_CONNECTOR.exec(name)?.[0].length ?? 0;
  const measuresEnd = skipMeasures(name, measuresStart);
  const amountEnd = measuresEnd > measuresStart ? measuresEnd : (VAGUE_AMOUNT.exec(name)?.[0].length ?? 0);
  if (amountEnd === 0) return name;

  const rest = name.slice(amountEnd).trimStart();
  const product = rest.slice(readUnit(rest, 0)?.end ?? 0).trimStart();
  return (product === '' ? rest : product).replace(PARTITIVE, '');
}

function isPreparation(word: string, previousWord = ''): boolean {
  if (PREPARATION_WORDS.has(word) || (PROCESSING_WORDS.has(word) && ADVERBS.has(previousWord))) return true;
  const [adverb = '', participle] = word.split('-');
  return participle !== undefined && ADVERBS.has(adverb) && isPreparation(participle, adverb);
}

/** Returns whether the product that `words` name is bought already prepared, as a tin of chopped tomatoes is. */
function isSoldPrepared(words: readonly string[], unit: Packaging | undefined): boolean {
  const text = words.join(' ');
  if (unit?.isContainer === true || PREPARED_PRODUCT.test(text)) return true;
  return unit?.dimension === 'mass' && TINNED_TOMATOES.test(text);
}

/** Returns the index of the first word that is neither a size nor preparation. */
function findProductStart(words: readonly string[], unit: Packaging | undefined): number {
  let productStart = 0;
  for (const [index, word] of words.slice(0, -1).entries()) {
    if (isPreparation(word, words[index - 1])) {
      if (index === productStart && isSoldPrepared(words.slice(index), unit)) break;
      productStart = index + 1;
    } else if (SIZE_WORDS.has(word)) {
      productStart = index + 1;
    } else if (CONJUNCTIONS.has(word) && index > 0) {
      if (index === productStart) productStart = index + 1;
    } else if (!ADVERBS.has(word)) {
      break;
    }
  }
  return productStart;
}

/** Returns the index of the word that starts an instruction without a comma, as in "egg lightly beaten". */
function findProductEnd(words: readonly string[], productStart: number): number {
  for (let index = productStart + 1; index < words.length; index++) {
    const word = words[index] ?? '';
    const nextWord = words[index + 1];
    const isInstruction =
      nextWord === undefined || ADVERBS.has(nextWord)
        ? PREPARATION_WORDS.has(word)
        : isVerbForm(word) && INSTRUCTION_WORD.test(nextWord);
    if (!isInstruction) continue;

    let productEnd = index;
    while (ADVERBS.has(words[productEnd - 1] ?? '')) productEnd--;
    if (containsProduct(words.slice(productStart, productEnd).join(' '))) return productEnd;
  }
  return words.length;
}

/** Returns the product to buy for `ingredient`: its name without amounts, sizes, preparation and remarks. */
export function getShoppingName(ingredient: IngredientContent): string {
  if (ingredient.name.length > RECIPE_LIMITS.ingredientNameLength) return ingredient.name;
  // A name that was typed into the editor may still hold its note.
  let name = cleanLine(splitNote(ingredient.name).name.replace(BRACKETS_AND_FOOTNOTE_MARKS, ''));
  if (ingredient.unit !== null) name = name.replace(PARTITIVE, '');
  const [fruitPartPrefix = '', , preposition] = FRUIT_PART_PREFIX.exec(name) ?? [];
  if (preposition !== undefined) name = name.slice(fruitPartPrefix.length);
  name = removeLeadingAmount(name.replace(OUTER_PUNCTUATION, '')).replace(TWO_WORD_SIZE, '');

  const words = (name.split(TRAILING_REMARK, 1)[0] ?? name).replace(DANGLING_WORD, '').split(' ');
  const bareWords = words.map((word) => word.toLowerCase().replace(',', ''));
  const unit = PACK_SIZE.test(ingredient.name) ? IMPLIED_CONTAINER : readUnit(ingredient.unit ?? '', 0)?.unit;
  const productStart = findProductStart(bareWords, unit);
  const productWords = words.slice(productStart, findProductEnd(bareWords, productStart));
  return productWords.join(' ').replace(OUTER_PUNCTUATION, '') || ingredient.name;
}
