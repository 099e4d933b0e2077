import { APPROXIMATION_SIGN } from '@domain/foods/convert-food-measure';
import type { Language } from '@domain/languages/language';
import { scaleRange } from '@domain/measures/measure';
import { isWeightOrVolume } from '@domain/measures/unit';
import { inflectCountedWords } from '@domain/parsing/ingredient-line/counted-noun';
import { formatIngredientLine, formatNote } from '@domain/parsing/ingredient-line/format-ingredient';
import { addImpliedCount } from '@domain/parsing/ingredient-line/implied-count';
import {
  type AmountMarks,
  type IngredientContent,
  MAX_INGREDIENT_LINE_LENGTH,
} from '@domain/parsing/ingredient-line/ingredient';
import {
  type IngredientSpans,
  isScalable,
  readIngredientSpans,
} from '@domain/parsing/ingredient-line/ingredient-spans';
import { followsApproximation } from '@domain/parsing/ingredient-line/joined-fields';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { skipFruitParts } from '@domain/parsing/ingredient-line/word-spans';
import { readUnit } from '@domain/parsing/tokens/read-unit';
import { findUnit, inflectUnit } from '@domain/parsing/tokens/unit-text';
import { applyTextEdits, type TextEdit } from '@domain/text/text-edits';

import { type AmountRewrite, formatRemainder, formatShownAmount, listAmountRewrites } from './amount-rewrites';
import type { RecipeView } from './recipe-view';

/** The spans do not depend on the scale or the unit system, so a change of either does not read the text again. */
const spansByIngredient = new WeakMap<IngredientContent, IngredientSpans>();

function getIngredientSpans(ingredient: IngredientContent, language: Language): IngredientSpans {
  const cachedSpans = spansByIngredient.get(ingredient);
  if (cachedSpans?.line.lexicon.language === language) return cachedSpans;
  const spans = readIngredientSpans(ingredient, language);
  spansByIngredient.set(ingredient, spans);
  return spans;
}

/** Returns the edits for an amount inside the name or the note. */
function listInnerEdits(
  { line, nameStart, amounts, hasQuantity }: IngredientSpans,
  { span, amount }: AmountRewrite,
  view: RecipeView,
): TextEdit[] {
  const { start, end } = span;
  let text = formatShownAmount(line, amount, view);
  if (amount.droppedModifier) text = `${text} ${amount.droppedModifier}`;
  if (amount.estimateOf !== undefined) {
    text = `${followsApproximation(line, span) ? '' : `${APPROXIMATION_SIGN} `}${text}/${formatShownAmount(line, amount.estimateOf, view)}`;
  }
  const mainEndIndex = nameStart === 0 ? 0 : (amounts[0]?.spans[0].endIndex ?? 0);
  // Brackets and "×" keep two numbers apart: "1 (1.8 kg) chicken", "12 × 3 oz fillets".
  if (hasQuantity && span.unit !== null && span.startIndex === line.skip(mainEndIndex, '/')) {
    return [{ start: line.tokens[mainEndIndex]?.start ?? start, end, text: `(${text})` }];
  }
  if (span.unit === null && line.isNumber(span.endIndex)) text = `${text} ×`;
  else if (view.scaleFactor === 1 && line.isNumber(span.startIndex - 1)) text = `× ${text}`;
  const nounEdits = span.unit ? [] : inflectCountedWords(line, span.endIndex, amount.quantityMax ?? amount.quantity);
  return [{ start, end, text }, ...nounEdits];
}

/** A bare number in the note, as in "see page 15", is no amount. A leading length, as in "9 inch crust", may be one. */
function hasUnreadAmount({ line, amounts, nameEnd }: IngredientSpans): boolean {
  if (amounts.some(({ role }) => isScalable(role))) return false;
  // "Tsp salt" has lost its number, whereas "gram flour" is a food.
  if (isWeightOrVolume(readUnit(line, 0)?.unit) && !line.findFoodAcross(1)) return true;
  return amounts.some(
    ({ role, spans: [{ start, unit }] }) =>
      role === 'size' || (role === 'unknown' && start < nameEnd) || (unit?.kind === 'length' && start === 0),
  );
}

type NameAndNote = Pick<IngredientContent, 'name' | 'note'>;

function prependNote(prefix: string | undefined, note: string | null): string | null {
  return prefix ? prefix + formatNote(note) : note;
}

/** Adds the written amount that an estimate stands for: to the brackets of its equivalents, or else after the name. */
function addWrittenAmount({ name, note }: NameAndNote, text: string, spans: IngredientSpans): NameAndNote {
  const { amounts, nameIndex, nameEnd } = spans;
  if (name.startsWith('(') && amounts[0]?.spans[1]?.startIndex === nameIndex + 1)
    return { name: `(${text}/${name.slice(1)}`, note };
  // After "sugar or 60 g honey", it would read as the honey's.
  const hasAlternative = amounts.some(({ role, spans: [{ start }] }) => role === 'alternative' && start < nameEnd);
  return hasAlternative ? { name: `(${text}) ${name}`, note } : { name, note: prependNote(`(${text})`, note) };
}

function rewriteIngredient(ingredient: IngredientContent, recipeView: RecipeView): IngredientContent & AmountMarks {
  const spans = getIngredientSpans(ingredient, recipeView.language);
  const { line, nameStart, amounts, isRate } = spans;
  const view = isRate ? { ...recipeView, scaleFactor: 1 } : recipeView;
  const rewrites = amounts.flatMap((amount) => listAmountRewrites(line, amount, view));
  const edits = rewrites.flatMap((rewrite) =>
    rewrite.span.start < nameStart
      ? [{ start: 0, end: rewrite.span.end, text: '' }]
      : listInnerEdits(spans, rewrite, view),
  );

  let main = rewrites.find(({ span }) => span.start < nameStart)?.amount;
  if (nameStart === 0 && ingredient.quantity !== null) {
    main = { ...scaleRange({ ...ingredient, quantity: ingredient.quantity }, view.scaleFactor), unit: ingredient.unit };
    if (main.unit === null && view.scaleFactor !== 1)
      edits.push(...inflectCountedWords(line, skipFruitParts(line), main.quantityMax ?? main.quantity));
  }

  const { quantity, quantityMax } = main ?? ingredient;
  const name = applyTextEdits(ingredient.name, edits, nameStart).replace(/^,? /, '');
  const note = ingredient.note && applyTextEdits(ingredient.note, edits, line.text.length - ingredient.note.length);
  const namePrefix = main?.remainder && formatRemainder(line, main, view).trimStart();
  const words = { name: namePrefix ? `${namePrefix} ${name}` : name, note: prependNote(main?.droppedModifier, note) };
  const isUnscaled = view.scaleFactor !== 1 && quantity === null && hasUnreadAmount(spans);
  return {
    quantity,
    quantityMax,
    unit: main?.unit ? inflectUnit(main.unit, main.quantityMax ?? main.quantity, line.lexicon) : ingredient.unit,
    ...(main?.estimateOf ? addWrittenAmount(words, formatShownAmount(line, main.estimateOf, view), spans) : words),
    ...(view.scaleFactor !== 1 && quantity !== null && { isScaled: true }),
    ...(main?.estimateOf && { isApproximate: true }),
    ...(isUnscaled && { unscaledMark: view.unscaledMark }),
  };
}

/** Returns the stored `ingredient` with the amounts that `view` asks for. Every screen, list and export takes them from here. */
export function getShownIngredient<T extends IngredientContent>(ingredient: T, view: RecipeView): T & AmountMarks {
  if (view.scaleFactor === 1 && view.unitSystem === 'asWritten') return ingredient;
  if (ingredient.name.length > MAX_INGREDIENT_LINE_LENGTH) return ingredient;
  // Release 1.0 stored "1 + ½ cups water" as a count of "+ ½ cups water".
  const isSplitNumber = ingredient.quantity !== null && ingredient.unit === null && ingredient.name.startsWith('+');
  const content = isSplitNumber ? parseIngredientLine(formatIngredientLine(ingredient), view.language) : ingredient;
  const counted = view.scaleFactor === 1 ? content : addImpliedCount(content, view.language);
  const isToTaste = counted !== content && counted.quantity === 1 && findUnit(counted.unit)?.isSeasoning;
  return { ...ingredient, ...rewriteIngredient(isToTaste ? content : counted, view) };
}
