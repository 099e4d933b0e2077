import { containsProduct } from '@domain/ingredients/split-note';
import { parseTextLines, type TextLine } from '@domain/recipe-text/lines/text-line';
import { assertTextSize } from '@domain/recipe-text/text-limits';

/** A comma or semicolon outside brackets and numbers, or "and" before a quantity. */
const INGREDIENT_SEPARATOR = /[,;] (?:and )?(?![^()]{0,100}\))| and (?=\d+ ?[a-z])/i;
/** The space before "Step 2" at the start of a sentence, or before "2." or "2)". */
const SPACE_BEFORE_STEP_NUMBER = new RegExp(
  String.raw`(?<=[.!]) (?=Step \d{1,2}[.:]? \p{L})|(?<!Step) (?=\d{1,2}[.)] \p{L})`,
  'u',
);

/** Splits "2 eggs, 1 onion, chopped, salt" into three lines. */
export function splitInlineIngredients(text: string): TextLine[] {
  const items = text.replace(/\.$/, '').split(INGREDIENT_SEPARATOR);
  const listText = items
    .map((item, index) => (index === 0 || containsProduct(item) ? `\n${item}` : `, ${item}`))
    .join('');
  assertTextSize(listText);
  return parseTextLines(listText);
}

/** Splits "1. Mix. 2. Bake." into two lines. A number out of sequence, as in "gas mark 6. Bake", starts no line. */
export function splitInlineSteps(text: string): TextLine[] {
  let stepCount = 0;
  const items = text.split(SPACE_BEFORE_STEP_NUMBER).map((item) => {
    if (parseInt(item.replace(/^Step /, ''), 10) !== stepCount + 1) return ` ${item}`;
    stepCount++;
    return `\n${item}`;
  });
  return parseTextLines(items.join('').trim());
}
