import round from 'lodash/round';

import type { Food, FoodMatch, FoodName } from '@domain/foods/food';
import { getFoodNames } from '@domain/foods/food-catalogue';
import type { Language } from '@domain/languages/language';
import { getLexicon } from '@domain/languages/lexicon';
import { isCountUnit, type Unit } from '@domain/measures/unit';
import { matchPhrase } from '@domain/text/phrase-index';
import { type Token, tokenize } from '@domain/text/tokenize';

import { formatNote } from '../ingredient-line/format-ingredient';
import type { IngredientContent } from '../ingredient-line/ingredient';
import { findIngredientFood } from '../ingredient-line/ingredient-food';
import { isProductWord, listWordSpans, type WordRole } from '../ingredient-line/word-spans';
import { listNameWords } from '../step-text/find-foods';
import { isListSeparator } from '../step-text/span-context';
import type { AmountGroup } from '../tokens/find-amounts';
import { readUnit } from '../tokens/read-unit';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

/** The words of a name in the singular, ordered so that the head noun is last in every language. */
export type NameWords = readonly string[];

interface ListedLine {
  readonly ingredient: IngredientContent;
  /** Among all ingredients of the recipe. */
  readonly lineIndex: number;
  readonly sectionTitle: string | null;
}

/** One product that an ingredient lists. "Salt and pepper" and "butter or oil" each list two. */
export interface ListedProduct extends ListedLine {
  readonly match: FoodMatch | null;
  /** The unit of `ingredient`, if the lexicon has it. */
  readonly unit: Unit | null;
  /** Every word of the product as written. */
  readonly words: NameWords;
  /** Those of `words` that can name a food, as opposed to describing one. */
  readonly nouns: NameWords;
  /** The name of `match`, and `nouns` if the catalogue lacks their head. */
  readonly names: readonly NameWords[];
  /** True for "turkey jus", which is made of its `match` and may be another product. */
  readonly hasUnknownHead: boolean;
}

/** These limits bound the work for a paragraph that was pasted as an ingredient. */
const MAX_PRODUCT_COUNT = 8;
const MAX_TOKEN_COUNT = 40;

const LIST_ROLES = new Set<WordRole>(['name', 'qualifier', 'separator', 'conjunction']);

export function orderHeadLast(words: readonly string[], language: Language): NameWords {
  return getLexicon(language).words.headPosition === 'last' ? words : [...words].reverse();
}

function splitName({ singular }: FoodName, language: Language): NameWords {
  return orderHeadLast(listNameWords(tokenize(singular)), language);
}

/** Returns the catalogue's names of `food`, the most usual first. */
export function listSynonyms(food: Food, language: Language): NameWords[] {
  return getFoodNames(food.id, language).map((name) => splitName(name, language));
}

/** Returns the name that `match` is written with, or its usual name if the head stands apart: "fish or beef stock". */
function listKnownNames(match: FoodMatch, language: Language): NameWords[] {
  const isIncomplete = (match.detachedRange?.startIndex ?? 0) > match.startIndex;
  return isIncomplete ? listSynonyms(match.food, language).slice(0, 1) : [splitName(match.name, language)];
}

/** The note holds products if it continues a list such as "dill, parsley, chives". */
function readProductLine({ quantity, name, note }: IngredientContent, language: Language): TokenLine {
  const isList =
    quantity === null && listWordSpans(createTokenLine(note ?? '', language)).every(({ role }) => LIST_ROLES.has(role));
  return createTokenLine(isList ? name + formatNote(note) : name, language).slice(0, MAX_TOKEN_COUNT);
}

/** Splits `line` at each "and", "or" and comma outside a food's name, and leaves out brackets and a closing remark. */
function splitAlternatives(line: TokenLine): TokenLine[] {
  const mentions = line.listFoods();
  const products: Token[][] = [[]];
  let hasNoun = false;
  for (const { role, startIndex, endIndex } of listWordSpans(line)) {
    const isInName = mentions.some((mention) => mention.startIndex <= startIndex && startIndex < mention.endIndex);
    if (!isInName && (isListSeparator(line, startIndex) || line.tokens[startIndex]?.key === '/')) products.push([]);
    else if (hasNoun && line.hasAt(startIndex, 'phraseBoundaries')) break;
    else if (role !== 'brackets') products.at(-1)?.push(...line.tokens.slice(startIndex, endIndex));
    hasNoun ||= role === 'name' && readUnit(line, startIndex) === null;
  }
  return products.slice(0, MAX_PRODUCT_COUNT).map((tokens) => line.withTokens(tokens));
}

function listNouns(line: TokenLine): string[] {
  const { tokens, lexicon } = line;
  const isNoun = (index: number): boolean =>
    readUnit(line, index) === null &&
    !line.hasAt(index, 'determiners', 'boundaryWords', 'partitives', 'vagueAmounts') &&
    matchPhrase(tokens, index, lexicon.numbers) === null;
  const words = listWordSpans(line).filter((word) => isProductWord(word) && word.endIndex === word.startIndex + 1);
  return listNameWords(words.flatMap(({ startIndex }) => (isNoun(startIndex) ? (tokens[startIndex] ?? []) : [])));
}

export function listProducts(listedLine: ListedLine, language: Language): ListedProduct[] {
  const { ingredient } = listedLine;
  const productLines = splitAlternatives(readProductLine(ingredient, language));
  const unit = findUnit(ingredient.unit, getLexicon(language));
  const matches = productLines.map((line) => line.findFood());
  // Without a match, the brackets or the note may name the food: "Haferflocken (oats)".
  const firstMatchIndex = Math.max(0, matches.findIndex(Boolean));

  return productLines.map((line, index) => {
    // The whole ingredient says more about its first food: "chicken or beef stock", "1 pepper", "flour, self-raising".
    const match = index === firstMatchIndex ? findIngredientFood(ingredient, language) : (matches[index] ?? null);
    const nouns = orderHeadLast(listNouns(line), language);
    const knownWords = listNameWords(line.tokens.slice(matches[index]?.startIndex ?? 0, matches[index]?.endIndex ?? 0));
    const hasUnknownHead = nouns.length > 0 && !knownWords.includes(nouns.at(-1) ?? '');
    const knownNames = match === null ? [] : listKnownNames(match, language);
    const names = hasUnknownHead ? [...knownNames, nouns] : knownNames;
    const words = orderHeadLast(listNameWords(line.tokens), language);
    return { ...listedLine, match, unit, words, nouns, names, hasUnknownHead };
  });
}

/** Returns the amount of `group` as a fraction of that of `product`, or null if they have no kind of unit in common. */
export function getListedShare(product: ListedProduct, group: AmountGroup): number | null {
  const { ingredient, match, unit: listedUnit } = product;
  const getDimension = (unit: Unit | null): string | undefined =>
    unit === null || isCountUnit(unit) ? (unit?.key ?? match?.food.countUnit) : unit.kind;
  const amount = group.amounts.find(({ unit }) => getDimension(unit) === getDimension(listedUnit));
  if (amount === undefined || !ingredient.quantity) return null;
  const unitRatio = (amount.unit?.baseAmount ?? 1) / (listedUnit?.baseAmount ?? 1);
  return round((amount.quantity * unitRatio) / ingredient.quantity, 2);
}
