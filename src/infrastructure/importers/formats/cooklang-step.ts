import compact from 'lodash/compact';

import { isInRange } from '@domain/errors/number-range';
import type { IngredientContent } from '@domain/parsing/ingredient-line/ingredient';
import { parseIngredientLine } from '@domain/parsing/ingredient-line/parse-ingredient-line';
import { parseDurationField } from '@domain/parsing/step-text/parse-duration';
import { parseQuantityField } from '@domain/parsing/tokens/parse-quantity';
import type { RecipeLabels } from '@domain/recipes/content/recipe-labels';
import type { StepContent } from '@domain/recipes/recipe-content';
import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { cleanLine } from '@domain/text/clean-text';

import { getFileName } from '../containers/file-paths';

interface Component {
  /** "@" for an ingredient, "#" for cookware or "~" for a timer. */
  readonly marker: string;
  /** "?" if it is optional, "&" if it refers to an earlier one, "-" if it is not listed, "+" or an empty string. */
  readonly modifier: string;
  readonly name: string;
  readonly quantity: string;
  readonly unit: string;
  readonly note: string;
}

/** Any character but white space and the punctuation of ASCII and Unicode. */
const WORD_CHARACTER = '[^\\s!-/:-@[-^`{-~¡«»¿\\u2010-\\u205e\\u2e00-\\u2e7f\\u3001-\\u303f]';

/**
 * An escaped marker, or a component. The groups are the marker, the modifier, then either the name before braces and
 * the amount within them or a name of one word, and last a note.
 */
const COMPONENT = new RegExp(
  `\\\\[@#~]|([@#~])([?&+-]?)(?:([^\\s@#~{}][^@#~{}\\n]{0,200})?\\{([^{}]*)\\}|(${WORD_CHARACTER}+))(?:\\(([^()]*)\\))?`,
  'g',
);

/** Returns null for an escaped marker. */
function parseComponent(groups: readonly (string | undefined)[]): Component | null {
  const [, marker, modifier = '', longName, amount = '', word, note = ''] = groups;
  if (marker === undefined) return null;
  // An alias follows "|".
  const name = (longName ?? word ?? '').replace(/\|.*/, '').trim();
  // "=" and "*" say whether the quantity scales.
  const [quantity = '', unit = ''] = amount.split('%').map((part) => part.replace(/[=*]/g, '').trim());
  // A name that is a path refers to another recipe.
  return { marker, modifier, name: /^\.\.?\//.test(name) ? getFileName(name) : name, quantity, unit, note };
}

function formatAmount({ quantity, unit }: Component): string {
  return `${quantity} ${unit}`.trim();
}

/** Returns the words that stand for `component` in its step. An ingredient's amount and note are in the list. */
function formatComponent(component: Component): string {
  const { marker, name, note } = component;
  if (marker === '@') return name;
  const amount = formatAmount(component);
  const text = marker === '~' ? amount || name : `${amount} ${name}`.trim();
  return note === '' ? text : `${text} (${note})`;
}

/** Returns null if Cooklang reads the quantity as text, as it does "01/2" and a range without "%" before its unit. */
function parseMeasuredIngredient(component: Component): Omit<IngredientContent, 'note'> | null {
  const { name, quantity, unit } = component;
  const amount = formatAmount(component);
  if (amount === '' || /^0\d/.test(quantity)) return null;
  const result = parseQuantityField(quantity, unit);
  if ('range' in result && result.range.quantity !== null) return { ...result.range, unit, name };
  // Cooks often leave out the "%", as in "{200g}".
  const parsed = parseIngredientLine(cleanLine(`${amount} ${name}`));
  return parsed.name === name && parsed.note === null && parsed.quantityMax === null ? parsed : null;
}

/** An amount that is text, such as "{to taste}", goes to the note. */
function convertIngredient(component: Component, labels: RecipeLabels): IngredientContent {
  const { modifier, name, note } = component;
  const ingredient = parseMeasuredIngredient(component);
  const notes = [ingredient === null && formatAmount(component), note, modifier === '?' && labels.optional];
  return { quantity: null, quantityMax: null, unit: null, name, ...ingredient, note: compact(notes).join(', ') };
}

function parseTimerSeconds(component: Component): number[] {
  const seconds = component.marker === '~' ? parseDurationField(formatAmount(component)) : null;
  return seconds !== null && isInRange(seconds, RECIPE_LIMITS.timerSeconds) ? [Math.round(seconds)] : [];
}

/** Parses one paragraph of Cooklang. The step gets the first timer, and its text has the durations of all of them. */
export function parseCooklangStep(
  paragraph: string,
  labels: RecipeLabels,
): { step: StepContent; ingredients: IngredientContent[] } {
  const components: Component[] = [];
  const text = paragraph.replace(COMPONENT, (...groups: [string, ...(string | undefined)[]]) => {
    const component = parseComponent(groups);
    if (component === null) return groups[0].slice(1);
    components.push(component);
    return formatComponent(component);
  });
  const isListed = ({ marker, modifier, name, quantity }: Component): boolean =>
    marker === '@' && name !== '' && ((modifier !== '&' && modifier !== '-') || quantity !== '');
  return {
    step: { text, timerSeconds: components.flatMap(parseTimerSeconds)[0] ?? null },
    ingredients: components.filter(isListed).map((component) => convertIngredient(component, labels)),
  };
}
