import { NUMERAL_PATTERN } from '@domain/quantities/parse-number';
import { startsWithQuantity } from '@domain/recipe-text/lines/text-features';
import { parseTextLines, type TextLine } from '@domain/recipe-text/lines/text-line';
import { assertTextSize } from '@domain/recipe-text/text-limits';

import { parsePartHeading } from '../part-headings';
import { splitInlineIngredients, splitInlineSteps } from './inline-lists';

const MIN_INLINE_QUANTITY_COUNT = 2;

const SPACE_BEFORE_HEADING = /(?<=[.!–-]) (?=(?:ingredients|method|directions|instructions):)/i;

/** An optional name with a colon, a sentence that starts with a quantity, and any further sentences. */
const RUN_ON_RECIPE = new RegExp(String.raw`^(?:([^:.]{1,80}:) )?(${NUMERAL_PATTERN}.*?)(?:\. (\p{Lu}.*))?$`, 'u');

function opensIngredients(line: TextLine): boolean {
  return parsePartHeading(line)?.part === 'ingredients';
}

function splitRunOnRecipe(line: TextLine): TextLine[] {
  const [, name = '', ingredientText = '', stepText = ''] = RUN_ON_RECIPE.exec(line.text) ?? [];
  const ingredients = splitInlineIngredients(ingredientText);
  const quantityCount = ingredients.filter(({ text }) => startsWithQuantity(text)).length;
  if (quantityCount < MIN_INLINE_QUANTITY_COUNT) return [line];
  return [...parseTextLines(name), ...ingredients, ...splitInlineSteps(stepText)];
}

/** Splits "• 2 eggs • salt", a list whose line breaks were lost in copying. */
export function splitInlineBullets(line: TextLine): TextLine[] {
  const isInlineList = line.textWithMarker.startsWith('•') && line.text.includes('•');
  if (!isInlineList) return [line];
  const listText = line.textWithMarker.replaceAll('•', '\n•');
  assertTextSize(listText);
  return parseTextLines(listText);
}

/** Splits lines such as "Pancakes: 100 g flour, 2 eggs. Whisk and fry.", unless `lines` hold a list of ingredients. */
export function splitRunOnLines(lines: readonly TextLine[]): readonly TextLine[] {
  if (lines.filter(({ text }) => startsWithQuantity(text)).length > 1) return lines;
  const hasHeading = lines.some(opensIngredients);
  return lines.flatMap((line, index) => {
    if (line.marker !== null) return line;
    const parts = line.text.split(SPACE_BEFORE_HEADING);
    if (parts.length > 1) return parseTextLines(parts.join('\n').replace(/ [–-]$/gm, ''));
    const previousLine = lines[index - 1];
    const isUnderHeading = previousLine !== undefined && opensIngredients(previousLine);
    return hasHeading && !isUnderHeading ? line : splitRunOnRecipe(line);
  });
}
