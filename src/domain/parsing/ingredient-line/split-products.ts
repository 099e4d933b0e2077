import { isKindOf } from '@domain/foods/food-catalogue';
import { getProductKey } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import type { QualifierKey } from '@domain/languages/word-types/food-words';
import { applyTextEdits } from '@domain/text/text-edits';
import type { Token } from '@domain/text/tokenize';

import { moveDistributiveAfterAmount } from './distributive-amount';
import { joinNameAndNote } from './format-ingredient';
import type { IngredientContent } from './ingredient';
import { hasAmount, isSegmentBoundary, listSegments, namesFood, opensList, type Segment } from './line-segments';
import { parseIngredientLine } from './parse-ingredient-line';
import { endsSectionLabel, isHeading, splitNote } from './split-note';
import { isProductWord, listWordSpans, readWordSpan, type WordRole } from './word-spans';
import { readSimpleAmount } from '../tokens/read-amount';
import { createTokenLine, type TokenLine } from '../tokens/token-line';
import { findUnit } from '../tokens/unit-text';

const COLOUR_KEYS = new Set<unknown>(['red', 'green', 'yellow', 'white', 'black'] satisfies QualifierKey[]);
/** Two foods in one of these states are sold mixed: "frozen peas and carrots". */
const MIXTURE_STATES = new Set<unknown>(['frozen', 'tinned', 'pickled'] satisfies QualifierKey[]);
const NAME_ROLES = new Set<WordRole>(['name', 'qualifier', 'size', 'brackets']);

function findColour({ tokens, lexicon }: TokenLine): Token | undefined {
  return tokens.find(({ key }) => COLOUR_KEYS.has(lexicon.qualifiers.get(key)));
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
  // An alternative reaches to the next comma: "kefir, or 1 cup milk and 1 tsp vinegar".
  const hasAlternative = group.some(({ words }) => words[0]?.role === 'conjunction');
  const followsComma = line.hasAt(group.at(-1)?.endIndex ?? 0, ',;');
  if (hasAlternative && !followsComma) return false;
  if (!namesFood(line, segment)) {
    const followsFood = group.every((previous) => namesFood(line, previous));
    return isOtherColour(line, group, segment) || (followsFood && measuresUnknownFood(line, segment));
  }
  if (hasAmount(line, segment) && segment.followsConjunction) return true;
  // A list continues after a remark in commas: "oil, for frying, salt".
  const skipsRemarks = followsComma && (segment.followsConjunction || (isList && !hasAlternative));
  const previous = group.findLast(({ mentions }) => !skipsRemarks || mentions.length > 0);
  // After any other remark, a food belongs to that remark: "fried in butter, oil and garlic".
  if (!previous || !namesFood(line, previous) || group.some((other) => opensList(line, other))) return false;
  // "200 g onions, 2 large onions" and "olive oil, plus more oil" restate the food.
  const [food, nextId = ''] = [previous.mentions.at(-1)?.food, segment.mentions.at(-1)?.food.id];
  const isGeneralFood = food && line.hasBefore(segment.startIndex, 'unitModifiers') && isKindOf(food, nextId);
  if (food?.id === nextId || isGeneralFood) return false;
  const { state } = line.findFood(previous.startIndex, previous.endIndex) ?? {};
  const isListed = isList || (segment.followsConjunction && !MIXTURE_STATES.has(state));
  return hasAmount(line, segment) || (isListed && !mayBeOneName(line, previous, segment));
}

/** "Corn, peanut or olive oil" ends in a choice of one product, and the text after a dash describes one. */
function isProductList(line: TokenLine, [, ...segments]: readonly Segment[]): boolean {
  const isChoice = ({ words }: Segment): boolean => words.some(({ role }) => role === 'conjunction');
  const lastItem = segments.findLast((item) => !item.followsConjunction && (isChoice(item) || namesFood(line, item)));
  return !(lastItem && isChoice(lastItem)) && !segments.some(({ startIndex }) => line.hasBefore(startIndex, '-'));
}

/** Starts a group at the first of `segments`, and at each for which `startsGroup` holds. */
function groupSegments(
  segments: readonly Segment[],
  startsGroup: (segment: Segment, group: Segment[]) => boolean,
): Segment[][] {
  const groups: Segment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1);
    if (group === undefined || startsGroup(segment, group)) groups.push([segment]);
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

function isLabel(line: TokenLine, label: Segment, rest: readonly Segment[]): boolean {
  if (rest[0]?.followsConjunction !== false) return false;
  if (endsSectionLabel(line, label.endIndex)) return true;
  if (namesFood(line, label)) return isFoodLabel(line, label, rest[0]) && isProductList(line, rest);
  if (label.words[0]?.role === 'noteStart' || isHeading(line.slice(0, label.endIndex))) return true;
  return label.mentions.length === 0 && line.hasAt(label.endIndex, ':');
}

/** Drops a label such as "Garnish" or "For the tin" before a food. */
function removeLabel(line: TokenLine, segments: readonly Segment[]): readonly Segment[] {
  const [first, ...rest] = segments;
  const item = rest.find(({ mentions }) => mentions.length > 0);
  return first && item && namesFood(line, item) && isLabel(line, first, rest) ? removeLabel(line, rest) : segments;
}

function hasNoun(name: TokenLine): boolean {
  return listWordSpans(name).some(isProductWord) && (name.length > 1 || !findColour(name));
}

/** Gives a name without a noun that of the next one: "50 g dark and 50 g milk chocolate", "1 red pepper and 1 green". */
function completeName(name: TokenLine, index: number, names: readonly TokenLine[]): string {
  const model = hasNoun(name) ? undefined : [...names.slice(index), ...names].find(hasNoun);
  if (model === undefined) return name.text;
  // The first name of "1 tbsp (about) plus 1 tsp mirin" has no adjective either.
  const hasAdjectives = model.length > 1 && name.skipBrackets(0) < name.length;
  const adjective = findColour(model) ?? model.getSpan(0, readWordSpan(model, 0).endIndex);
  return hasAdjectives ? applyTextEdits(model.text, [{ ...adjective, text: name.text }]) : `${name.text} ${model.text}`;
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
  const foodIndex = segments.find(({ mentions }) => mentions.length > 0)?.startIndex;
  // In "1 stick, or 8 tbsp, butter" an aside separates the unit from its food.
  if (foodIndex && fields.unit === null && findUnit(fields.name, line.lexicon))
    return [{ ...fields, unit: fields.name, name: line.getText(foodIndex), note: null }];

  const clauses = groupSegments(
    segments,
    (segment) => !hasLineAmount && line.hasBefore(segment.startIndex, ';') && namesFood(line, segment),
  );
  const isPack = !isDistributive && findUnit(ingredient.unit, line.lexicon)?.kind === 'container';
  const groups = clauses.flatMap((clause) => {
    // One amount is for one product, so the commas of "400 g pasta, penne, fusilli" introduce examples.
    const isEnumeration = clause.slice(2).some((segment) => segment.followsConjunction && namesFood(line, segment));
    const isList = (!hasLineAmount || isDistributive || isEnumeration) && isProductList(line, clause);
    return groupSegments(clause, (segment, group) => {
      // One pack holds one product: "1 box red beans and rice mix".
      if (isPack && line.hasAt(group[0]?.endIndex ?? 0, 'conjunctions') && !hasAmount(line, segment)) return false;
      // In "1 each red and green peppers" a colour stands for a product.
      const followsColour = isDistributive && group.at(-1)?.words.length === 1 && hasColour(line, group.at(-1));
      return (followsColour && hasColour(line, segment)) || startsProduct(line, group, segment, isList);
    });
  });
  if (groups.length <= 1 && segments === allSegments) return [fields];

  const products = groups.map((group, index) => {
    const part = line.slice(group[0]?.startIndex ?? 0, group.at(-1)?.endIndex);
    if (!hasLineAmount || (index > 0 && !isDistributive)) return parseIngredientLine(part.getText(), language);
    const { name, note } = splitNote(part);
    return { ...ingredient, name: name.getText(), note };
  });
  const names = products.map(({ name }) => createTokenLine(name, language)).map(completeName);
  return products.map((product, index) => ({ ...product, name: names[index] ?? product.name }));
}
