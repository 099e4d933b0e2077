import { isKindOf } from '@domain/foods/food-catalogue';
import { getProductKey } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import type { QualifierKey } from '@domain/languages/word-types/food-words';
import { applyTextEdits } from '@domain/text/text-edits';
import type { Token } from '@domain/text/tokenize';

import { readSimpleAmount } from '../tokens/read-amount';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { moveDistributiveAfterAmount } from './distributive-amount';
import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { hasAmount, isSegmentBoundary, listSegments, namesFood, opensList, type Segment } from './line-segments';
import { parseIngredientLine } from './parse-ingredient-line';
import { endsSectionLabel, isHeading, splitNote } from './split-note';
import { containsProduct } from './text-queries';
import { isProductWord, listWordSpans, type WordRole, type WordSpan } from './word-spans';

const COLOUR_KEYS = new Set<unknown>(['red', 'green', 'yellow', 'white', 'black'] satisfies QualifierKey[]);
const NAME_ROLES = new Set<WordRole>(['name', 'qualifier', 'size', 'brackets']);

function findColour({ tokens, lexicon }: TokenLine): Token | undefined {
  return tokens.find(({ key }) => COLOUR_KEYS.has(lexicon.foods.qualifierKeys.get(key)));
}

/** Returns whether the two segments may be one name: "juice, orange", "garlic and onion powder", "cheese and onion crisps". */
function mayBeOneName(line: TokenLine, first: Segment, second: Segment): boolean {
  const [modifier, head] = second.mentions;
  if (second.followsConjunction && modifier?.endIndex === head?.startIndex) return true;
  const { startIndex, endIndex } = first;
  return line.findFood(startIndex, endIndex)?.food !== line.findFood(startIndex, second.endIndex)?.food;
}

function hasColour(line: TokenLine, segment: Segment | undefined): boolean {
  return segment !== undefined && findColour(line.slice(segment.startIndex, segment.endIndex)) !== undefined;
}

/** Returns whether `segment` counts the food of `group` in another colour: "1 red pepper and 1 green". */
function isOtherColour(line: TokenLine, group: readonly Segment[], segment: Segment): boolean {
  return (
    hasAmount(line, segment) && segment.words.length === 2 && hasColour(line, group[0]) && hasColour(line, segment)
  );
}

/** Returns whether `segment` is an amount of a product that the catalogue lacks: "and 2 tbsp shio koji". */
function measuresUnknownFood(line: TokenLine, { startIndex, words }: Segment): boolean {
  const amount = readSimpleAmount(line, startIndex);
  // After "plus" it is a part of the same food: "plus 1 tbsp sediment".
  if (amount?.notation !== 'digits' || !line.hasBefore(startIndex, 'conjunctions')) return false;
  const roles = words.filter((word) => word.startIndex >= amount.endIndex).map(({ role }) => role);
  return roles.includes('name') && roles.every((role) => NAME_ROLES.has(role));
}

function startsProduct(line: TokenLine, group: readonly Segment[], segment: Segment, isList: boolean): boolean {
  if (!namesFood(line, segment)) {
    const followsFood = group.every((previous) => namesFood(line, previous));
    return isOtherColour(line, group, segment) || (followsFood && measuresUnknownFood(line, segment));
  }
  if (hasAmount(line, segment) && segment.followsConjunction) return true;
  // Two foods with a purpose each are a list: "oil, for frying, salt to taste".
  const isPurpose = ({ role }: WordSpan): boolean => role === 'noteStart';
  const previous = group.at(segment.words.some(isPurpose) && group.at(-1)?.words.findIndex(isPurpose) === 0 ? -2 : -1);
  // After any other remark, a food belongs to that remark: "peeled, cut up and fried in butter".
  if (previous === undefined || !namesFood(line, previous) || opensList(line, previous)) return false;
  // "200 g onions, 2 large onions" restates the amount.
  if (previous.mentions.at(-1)?.food === segment.mentions.at(-1)?.food) return false;
  return hasAmount(line, segment) || ((isList || segment.followsConjunction) && !mayBeOneName(line, previous, segment));
}

/** "Corn, peanut or olive oil" offers a choice of one product, and the text after a dash describes one. */
function isProductList(line: TokenLine, segments: readonly Segment[]): boolean {
  return segments
    .slice(1)
    .every(
      ({ words, startIndex, followsConjunction }) =>
        !line.hasBefore(startIndex, '-') && (followsConjunction || words.every(({ role }) => role !== 'conjunction')),
    );
}

function groupSegments(
  line: TokenLine,
  segments: readonly Segment[],
  isList: boolean,
  isDistributive: boolean,
): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    // In "1 each red and green peppers" a colour stands for a product.
    const followsColour =
      isDistributive && previous?.words.length === 1 && hasColour(line, previous) && hasColour(line, segment);
    if (group === undefined || followsColour || startsProduct(line, group, segment, isList)) groups.push([segment]);
    else group.push(segment);
  }
  return groups;
}

/**
 * Returns whether the food of `label` only introduces that of `next`: "Herbs: thyme", "Flour: 200 g rye flour". A stored
 * line has a comma for that colon, so the words must tell it from the lists "herbs, lemon" and "sugar, brown sugar".
 */
function isFoodLabel(line: TokenLine, label: Segment, next: Segment): boolean {
  const product = line.findFood(label.startIndex, label.endIndex);
  const nextFood = next.mentions[0]?.food;
  if (!product || !nextFood || getProductKey(product) !== product.food.id) return false;
  const isGroup = line.hasAt(label.endIndex - 1, 'foodGroups');
  const isMeasured = hasAmount(line, next);
  return isKindOf(nextFood, product.food.id)
    ? isGroup || isMeasured
    : isGroup && isMeasured && nextFood.aisle === product.food.aisle;
}

/** Drops a label such as "Garnish" or "For the tin" before a food. */
function removeLabel(line: TokenLine, segments: readonly Segment[]): readonly Segment[] {
  const [first, ...rest] = segments;
  if (first === undefined || rest[0] === undefined || rest[0].followsConjunction) return segments;
  const isLabel =
    first.words[0]?.role === 'noteStart' ||
    endsSectionLabel(line, first.endIndex) ||
    (first.mentions.length === 0 &&
      isHeading(line.slice(0, first.endIndex)) &&
      rest.every((segment) => namesFood(line, segment))) ||
    (first.mentions.length === 0 ? line.hasAt(first.endIndex, ':') : isFoodLabel(line, first, rest[0]));
  const labelsFoods = isLabel && isProductList(line, rest) && rest.some((segment) => namesFood(line, segment));
  return labelsFoods ? removeLabel(line, rest) : segments;
}

/** Gives a product that is only a colour the rest of its name from another: "1 red and 1 green chilli". */
function completeColours(products: readonly IngredientContent[], language: Language): IngredientContent[] {
  const names = products.map(({ name }) => createTokenLine(name, language)).filter(findColour);
  const fullName = names.find(({ tokens }) => tokens.length > 1);
  const colour = fullName && findColour(fullName);
  return products.map((product) =>
    colour && names.some(({ text, tokens }) => text === product.name && tokens.length === 1)
      ? { ...product, name: applyTextEdits(fullName.text, [{ ...colour, text: product.name }]) }
      : product,
  );
}

/** In "50 g dark and 50 g milk chocolate" and in "1 tbsp (about) plus 1 tsp mirin", the first product has the noun of the next. */
function completeName(name: TokenLine, nextName: string): string {
  const words = listWordSpans(name);
  if (words.some(isProductWord)) return name.getText();
  const noun = words.some(({ role }) => role !== 'brackets') ? nextName.slice(nextName.indexOf(' ') + 1) : nextName;
  return `${name.getText()} ${noun}`.trim();
}

/**
 * Returns one ingredient for each product that `ingredient` names: "dill, parsley and chives", "1 onion and 2 carrots".
 * Text that may be one product stays whole.
 */
export function splitProducts(fields: IngredientContent, language: Language): IngredientContent[] {
  const ingredient = moveDistributiveAfterAmount(fields, language);
  const wholeLine = joinNameAndNote(ingredient, language);
  const hasLineAmount = ingredient.quantity !== null || ingredient.unit !== null;
  // In "1 tsp each: cumin, thyme" the amount applies to every product.
  const eachEndIndex = hasLineAmount ? wholeLine.skip(0, 'sizeSuffixes') : 0;
  const isDistributive = eachEndIndex > 0;
  const line = wholeLine.slice(wholeLine.skip(eachEndIndex, ':'));
  const words = listWordSpans(line);
  if (!words.some((word) => isSegmentBoundary(line, word))) return [fields];

  const allSegments = listSegments(line, words);
  const segments = hasLineAmount ? allSegments : removeLabel(line, allSegments);
  // One amount is for one product, so the commas of "400 g pasta, penne, fusilli" introduce examples.
  const isList = (!hasLineAmount || isDistributive) && isProductList(line, segments);
  const groups = groupSegments(line, segments, isList, isDistributive);
  if (groups.length <= 1 && segments === allSegments) return [fields];

  const parts = groups.map((group) => line.slice(group[0]?.startIndex ?? 0, group.at(-1)?.endIndex));
  const products = parts.map((part) => parseIngredientLine(part.getText(), language));
  if (!hasLineAmount) return products;
  const measuredProducts = parts.slice(0, isDistributive ? undefined : 1).map((part, index) => {
    const { name, note } = splitNote(part);
    const nextProduct = products.slice(index + 1).find((product) => containsProduct(product.name));
    return { ...ingredient, name: completeName(name, nextProduct?.name ?? ''), note };
  });
  return completeColours([...measuredProducts, ...products.slice(measuredProducts.length)], language);
}
