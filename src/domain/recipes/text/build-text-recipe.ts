import sortedUniq from 'lodash/sortedUniq';

import { type GroupedLists, groupLines, removePartHeadings } from '@domain/parsing/document/group-sections';
import { type Field, parseFieldLine } from '@domain/parsing/document/lines/fields';
import { findMentionedDish } from '@domain/parsing/document/lines/find-mentioned-dish';
import { isControl } from '@domain/parsing/document/lines/line-wording';
import { findHeadedPart } from '@domain/parsing/document/lines/part-headings';
import { removeTrailingColon, trimDecoration } from '@domain/parsing/document/lines/text-features';
import { createTextLine, type DocumentLine } from '@domain/parsing/document/lines/text-line';
import type { RecipeContent } from '@domain/recipes/recipe-content';

import { selectFields } from './select-fields';
import { assembleRecipeContent, type RawFields } from '../content/assemble-recipe-content';
import { buildLists } from '../content/build-lists';
import type { RecipeLabels } from '../content/recipe-labels';

export interface TextRecipe {
  readonly content: RecipeContent;
  readonly tagNames: readonly string[];
}

/** A line that repeats the one before it, such as the credit of each photo, is written once. */
function formatProse(lines: readonly DocumentLine[]): string {
  return sortedUniq(lines.map((line) => line.textWithMarker)).join('\n');
}

/** A line without a known label is kept as written. */
function listFields({ text }: DocumentLine): Field[] {
  const fields = parseFieldLine(text);
  return fields.length > 0 ? fields : [{ name: 'other', value: text, text }];
}

/** Returns the servings of a title such as "Mousse (serves 6)". */
function listTitleFields(title: string): Field[] {
  const [, remark = ''] = /\(([^()]+)\)$/.exec(title) ?? [];
  return parseFieldLine(remark).filter(({ name }) => name === 'servings' || name === 'yield');
}

function isButtonOrListHeading(line: DocumentLine): boolean {
  return ['ingredient', 'step'].includes(findHeadedPart(line) ?? '') || isControl(line);
}

/** Adds the left-out lines to the notes of a recipe that the cook may not review. */
export function keepLeftOutLines(lines: readonly DocumentLine[], labels: RecipeLabels): DocumentLine[] {
  const leftOutLines = lines.filter((line) => line.role === 'leftOut' && !isButtonOrListHeading(line));
  const noteLines = leftOutLines.length === 0 ? [] : [createTextLine(`${labels.otherText}:`), ...leftOutLines];
  return [...lines, ...noteLines.map((line): DocumentLine => ({ ...line, role: 'note' }))];
}

/** Sorts the text of `lines` into a recipe's fields and lists by their roles, whichever those are. */
export function collectTextFields(lines: readonly DocumentLine[]): {
  rawFields: RawFields;
  lists: GroupedLists;
  tagNames: string[];
} {
  const groups = groupLines(removePartHeadings(lines), 'note');
  const titleText = lines
    .flatMap(({ role, text }) => (role === 'title' ? removeTrailingColon(trimDecoration(text)) : []))
    .join(' ');
  const fields = lines.filter(({ role }) => role === 'field').flatMap(listFields);
  const { rawFields, tagNames } = selectFields(
    [...fields.filter(({ name, value }) => name !== 'title' || value !== titleText), ...listTitleFields(titleText)],
    titleText === '' ? undefined : titleText,
  );
  const title = rawFields.title ?? groups.description.flatMap(({ text }) => findMentionedDish(text) ?? [])[0];
  const prose = { description: formatProse(groups.description), notes: formatProse(groups.notes) };
  return { rawFields: { ...rawFields, ...prose, title }, lists: groups, tagNames };
}

/**
 * Builds a recipe from `lines` by their roles. Without a line that names it, it takes `defaultTitle`.
 * `content` is valid for `RECIPE_LIMITS`: what has no field or exceeds a limit goes to its notes.
 * Throws `LimitExceededError` if the notes exceed their own limit.
 */
export function buildTextRecipe(
  lines: readonly DocumentLine[],
  labels: RecipeLabels,
  defaultTitle?: string,
): TextRecipe {
  const { rawFields, lists, tagNames } = collectTextFields(lines);
  const title = rawFields.title ?? defaultTitle;
  return { content: assembleRecipeContent({ ...rawFields, title }, buildLists(lists), labels), tagNames };
}
