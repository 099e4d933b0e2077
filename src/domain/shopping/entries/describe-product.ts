import uniq from 'lodash/uniq';

import type { Aisle } from '@domain/foods/food';
import { getProductKey, SIZES } from '@domain/foods/product';
import type { Language } from '@domain/languages/language';
import { formatNote, joinNameAndNote } from '@domain/parsing/ingredient-line/format-ingredient';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { findIngredientFood, findTextFood } from '@domain/parsing/ingredient-line/ingredient-food';
import { listProductRemarks } from '@domain/parsing/ingredient-line/product-remarks';
import { getShoppingName } from '@domain/parsing/ingredient-line/shopping-name';
import { findLengthEndIndex } from '@domain/parsing/ingredient-line/sizes';
import { splitNote } from '@domain/parsing/ingredient-line/split-note';
import { containsProduct } from '@domain/parsing/ingredient-line/text-queries';
import { listWordSpans, type WordRole } from '@domain/parsing/ingredient-line/word-spans';
import { readAmount } from '@domain/parsing/tokens/read-amount';
import { createTokenLine } from '@domain/parsing/tokens/token-line';
import { memoizeRecent } from '@domain/text/memoize-recent';

import { splitUnit } from '../shopping-amount';
import type { ShoppingEntry } from '../shopping-item';
import { removeOuterBrackets } from './extra-amounts';

type Description = Pick<ShoppingEntry, 'name' | 'remark'>;

/** In these aisles a cooked food is sold as such, or measures very differently from the raw one. */
const COOKED_FOOD_AISLES: readonly Aisle[] = ['meat', 'fish', 'grains'];

const CLAUSE_ROLES = new Set<WordRole>(['connector', 'conjunction', 'noteStart', 'separator', 'number']);

/** Brackets inside a name, and the note that a name from the editor may still hold. */
const NAME_REMARKS = /\([^()]*\)|,.*/g;

/** The written amount that precedes the note of an estimate: "(1 cup), ". */
const LEADING_EQUIVALENT = /^\([\d¼-¾⅐-⅞][^ ()%]* \w+\),? /;

/** Returns a length that starts the name or brackets, without which a piece of ginger is no amount: "(2-inch), peeled". */
function listLengthRemarks({ unit, name, note }: IngredientContent, language: Language): string[] {
  if (splitUnit(unit).knownUnit?.kind === 'length') return [];
  return (note?.startsWith('(') ? [name, note] : [name]).flatMap((text) => {
    const line = createTokenLine(text, language);
    const amount = readAmount(line, line.skip(0, '('));
    const endIndex = amount?.notation === 'digits' ? findLengthEndIndex(line, amount) : null;
    const isWhole = endIndex !== null && (amount?.startIndex === 0 || line.hasAt(endIndex, ')/'));
    return isWhole ? line.getText(amount?.startIndex, endIndex) : [];
  });
}

/** Returns what a shorter wording of `ingredient` must preserve. */
function getFoodKey(ingredient: IngredientContent, language: Language): string | null {
  const product = findIngredientFood(ingredient, language);
  if (product === null) return null;
  const isCooked =
    COOKED_FOOD_AISLES.includes(product.food.aisle) &&
    product.qualifiers.some(({ key, isTrailing }) => key === 'cooked' && !isTrailing);
  return [product.food.id, product.state, isCooked].join();
}

/** Moves the product out of the note if the name only leads up to it: "thick, smoky" before "bacon, chopped". */
function completeName(ingredient: IngredientContent, language: Language): IngredientContent {
  if (ingredient.note === null || containsProduct(ingredient.name)) return ingredient;
  const { name, note } = splitNote(joinNameAndNote(ingredient, language));
  return { ...ingredient, name: name.getText(), note };
}

/** Rejoins an adjective that the lexicon lacks with the food after its comma: "rustic, seeded bread". */
function joinAdjective({ name, remark }: Description, note: string, language: Language): Description {
  if (remark === '' || findTextFood(name, language) !== null) return { name, remark };
  const parts = splitNote(createTokenLine(remark, language));
  const foodText = parts.name.getText();
  const words = listWordSpans(parts.name);
  const isDescribedFood =
    words.length > 1 &&
    words.every(({ role }) => !CLAUSE_ROLES.has(role)) &&
    parts.name.hasFoodBefore(parts.name.length);
  return isDescribedFood && note.startsWith(foodText)
    ? { name: `${name}, ${foodText}`, remark: removeOuterBrackets(parts.note ?? '') }
    : { name, remark };
}

/** Returns the choice that `fullName` offers after `product`: "or 2 tbsp cream", "like parsley". */
function listNameSuggestions(product: IngredientContent, fullName: string, language: Language): string[] {
  const rest = fullName.split(product.name).slice(1).join(product.name);
  const suggestions = listProductRemarks(product.name, rest, language).filter(({ kind }) => kind === 'suggestion');
  // In "2 long or 4 short cucumbers" the food follows the "or".
  return suggestions.flatMap(({ text }) => (findIngredientFood(product, language) ? text : []));
}

/** Restores the size that `getShoppingName` drops, where it is a grade: "medium oatmeal", unlike "medium onion". */
function restoreGrade(name: string, fullName: string, language: Language): string {
  if (fullName.startsWith(name)) return name;
  const line = createTokenLine(fullName, language);
  const product = line.findFood();
  const size = product?.qualifiers.find(({ key }) => SIZES.some((sizeKey) => sizeKey === key));
  if (!product || !size || !getProductKey(product).includes(` ${size.key}`)) return name;
  return line.getText(size.endIndex).includes(name) ? `${line.getText(size.startIndex, size.endIndex)} ${name}` : name;
}

function shortenLine(fields: IngredientContent, language: Language): Description {
  const ingredient = completeName(fields, language);
  const fullName = createTokenLine(ingredient.name, language).removeBrackets().joinTokens() || ingredient.name;
  const name = restoreGrade(getShoppingName(ingredient, language), fullName, language);
  const note = ingredient.note ?? '';
  if (name === ingredient.name + formatNote(note)) return { name, remark: '' };

  const droppedTexts = [...(ingredient.name.match(NAME_REMARKS) ?? []), note];
  const remarks = uniq([
    ...listLengthRemarks(ingredient, language),
    ...listNameSuggestions({ ...ingredient, name, note: null }, fullName, language),
    ...listProductRemarks(name, droppedTexts.join(';'), language).map(({ text }) => text),
  ]);
  const addRemarks = (shownName: string): Description => ({
    name: shownName,
    remark: remarks.filter((text) => !shownName.includes(text)).join(', '),
  });

  const fullNote = removeOuterBrackets(note.replace(LEADING_EQUIVALENT, ''));
  const expectedKey = getFoodKey(ingredient, language);
  const description = [addRemarks(name), addRemarks(fullName), { name, remark: fullNote }].find(
    (words) => getFoodKey({ ...ingredient, name: words.name, note: words.remark }, language) === expectedKey,
  );
  return joinAdjective(description ?? { name: ingredient.name, remark: fullNote }, note, language);
}

/**
 * Returns the words of a recipe's line that say what to buy. They name the same food as the whole line does.
 * Memoised, because recipes and servings repeat the same words with other quantities.
 */
export const describeProduct = memoizeRecent(shortenLine, ({ quantity, unit, name, note }, language) =>
  JSON.stringify([language, quantity === null, unit, name, note]),
);
