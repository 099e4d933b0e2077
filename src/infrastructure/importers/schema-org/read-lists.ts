import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { splitInlineSteps } from '@domain/parsing/document/layout/inline-lists';
import { joinWordKeys, listWords } from '@domain/parsing/document/lines/phrases';
import { removeTrailingColon } from '@domain/parsing/document/lines/text-features';
import type { HeadingLine } from '@domain/recipes/content/raw-recipe';
import { cleanLine } from '@domain/text/clean-text';
import { isJsonObject, type JsonObject } from '@infrastructure/validation/schemas';

import { findLiteral, formatQuantitativeValue, hasType, readText } from './read-values';
import { convertHtmlToListLines } from '../fields/html-text';
import { listValues } from '../fields/json-values';
import { splitIngredientCell } from '../fields/list-cells';

/** A step's lines, and its name where that says more than they do. */
interface Step {
  readonly caption: string;
  readonly lines: readonly string[];
}

/** Bounds the recursion. A direction in a step, in a section, in a list is 4 levels deep. */
const MAX_LIST_DEPTH = 8;

/** The number of letters of a truncated name that are searched for in the text of its step. */
const COMPARED_PREFIX_LENGTH = 20;

/** A name that only numbers its step, in any language: "3", "Step 3", "3. Schritt" or "Step 3 of 5". */
const STEP_NUMBER_NAME = new RegExp(
  String.raw`^(?!day)\p{L}{0,12}[ #_-]{0,3}\d+(?: ?(?:\/|of) ?\d+)?[.:)]?$|^\d+\. ?\p{L}+$`,
  'iu',
);

/** Returns the items of nested ItemLists, HowTos and HowToSections in order, each list under a heading with its name. */
function flattenList<Row>(property: unknown, readItem: (item: unknown) => Row[], depth = 0): (Row | HeadingLine)[] {
  if (depth > MAX_LIST_DEPTH) return [];
  return listValues(property).flatMap((value): (Row | HeadingLine)[] => {
    const item = isJsonObject(value) && hasType(value, 'ListItem') ? (value.item ?? value) : value;
    if (!isJsonObject(item) || hasType(item, 'HowToStep')) return readItem(item);
    const isSectionName = hasType(item, 'HowToSection') && findLiteral(item.text, item.description) === '';
    const children = listValues(item.itemListElement ?? [item.step, item.steps].find(Array.isArray));
    if (children.length === 0 && !isSectionName) return readItem(item);

    const heading = readText(item.name);
    const rows = flattenList(children, readItem, depth + 1);
    return heading === '' ? rows : [{ heading }, ...rows];
  });
}

function formatIngredient(item: unknown): string {
  if (!isJsonObject(item)) return findLiteral(item);
  return (
    findLiteral(item.text) ||
    `${formatQuantitativeValue(item.requiredQuantity ?? item)} ${findLiteral(item.name, item.ingredient)}`
  );
}

/** `ingredients` is the superseded name of the property, and `recipeIngredients` a common misspelling. */
export function listIngredientValues({ recipeIngredient, ingredients, recipeIngredients }: JsonObject): unknown[] {
  return [recipeIngredient, ingredients, recipeIngredients].map(listValues).find((values) => values.length > 0) ?? [];
}

/** Returns the number of top-level values in the ingredients and the instructions of `recipe`. */
export function countListValues(recipe: JsonObject): number {
  return listIngredientValues(recipe).length + listValues(recipe.recipeInstructions).length;
}

export function readIngredientLines(recipe: JsonObject): (string | HeadingLine)[] {
  const values = listIngredientValues(recipe);
  const lines = flattenList(values, (item) => {
    const html = formatIngredient(item);
    // Only a lone string holds several ingredients. In a list's item, line breaks are a template's indentation.
    const isSingleString = values.length === 1 && item === values[0];
    return isSingleString ? splitIngredientCell(html) : convertHtmlToListLines(cleanLine(html));
  });
  // A page with a layout for each screen size has its microdata twice.
  const firstHalf = lines.slice(0, lines.length / 2);
  return firstHalf.length > 1 && isEqual(firstHalf, lines.slice(firstHalf.length)) ? firstHalf : lines;
}

function joinLetters(text: string): string {
  const words = listWords(text).filter(({ kind }) => kind === 'word');
  return joinWordKeys(words, '');
}

/** Many sites fill a step's name with its number, or with the start of its text. */
function isCaption(name: string, lines: readonly string[]): boolean {
  if (name === '' || name === lines[0] || STEP_NUMBER_NAME.test(name)) return false;
  const nameKey = joinLetters(name);
  const textKey = joinLetters(lines.join(' '));
  const isTruncated = /(?:\.{3}|…)$/.test(name);
  return isTruncated ? !textKey.includes(nameKey.slice(0, COMPARED_PREFIX_LENGTH)) : !textKey.startsWith(nameKey);
}

function getStepHtml(item: unknown): string {
  return isJsonObject(item) ? findLiteral(item.text, item.description, item['@value'], item.name) : findLiteral(item);
}

/** Some generators split every text at its commas. */
function joinFragments(text: unknown): string {
  return listValues(text)
    .map((fragment) => findLiteral(fragment))
    .join(', ')
    .replaceAll('., ', '. ');
}

function readStep(item: unknown): Step[] {
  // A step may have HowToDirections and HowToTips, which replace, repeat or extend its text.
  const parts = isJsonObject(item) ? listValues([joinFragments(item.text), item.itemListElement]) : [];
  const lines = uniq((parts.length > 0 ? parts : [item]).map(getStepHtml)).flatMap(convertHtmlToListLines);
  const name = isJsonObject(item) ? cleanLine(readText(item.name)) : '';
  return lines.length === 0 ? [] : [{ caption: isCaption(name, lines) ? removeTrailingColon(name) : '', lines }];
}

/** Splits "1. Mix. 2. Bake." into its steps. */
function splitNumberedSteps(line: string): string[] {
  return /^(?:1[.)]|step 1[.:]?) /i.test(line)
    ? splitInlineSteps(line).map(({ textWithMarker }) => textWithMarker)
    : [line];
}

export function readStepLines(recipe: JsonObject): (string | HeadingLine)[] {
  const rows = flattenList(recipe.recipeInstructions, readStep);
  const steps = rows.filter((row) => 'lines' in row);
  const hasOneCaption = steps.length > 1 && steps.every(({ caption }) => caption === steps[0]?.caption);
  // Sections do not nest, and a step without a caption would fall under the caption before it.
  const areCaptionsHeadings = rows.every((row) => 'lines' in row && row.caption !== '');

  return rows.flatMap((row): (string | HeadingLine)[] => {
    if ('heading' in row) return [row];
    const texts = steps.length === 1 ? row.lines.flatMap(splitNumberedSteps) : [row.lines.join('\n')];
    if (row.caption === '' || hasOneCaption) return texts;
    if (areCaptionsHeadings) return [{ heading: row.caption }, ...texts];
    return texts.map((text, index) => (index === 0 ? `${row.caption}: ${text}` : text));
  });
}
