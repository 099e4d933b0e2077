import map from 'lodash/map';
import takeWhile from 'lodash/takeWhile';

import { countWords } from '@domain/parsing/document/lines/text-features';
import {
  createTextLine,
  type DocumentLine,
  type LineRole,
  type TextLine,
} from '@domain/parsing/document/lines/text-line';
import { readDocument } from '@domain/parsing/document/read-document';
import { collectTextFields } from '@domain/recipes/text/build-text-recipe';
import type { ForeignFields } from '@infrastructure/importers/fields/build-foreign-recipe';
import { addHeading } from '@infrastructure/importers/fields/common-fields';

import { findHeadingTitle } from './find-heading-title';
import { locateRecipe } from './locate-recipe';
import { selectContentLines } from './select-content';
import type { Page } from '../markup/page';

export interface VisibleRecipe {
  /** The lines in and near the recipe. */
  readonly recipeLines: readonly DocumentLine[];
  /** `recipeLines` among all other lines of the page that are not boilerplate. */
  readonly pageLines: readonly DocumentLine[];
  readonly isWeak: boolean;
}

/** A summary for search engines that stops in the middle of a sentence. */
const TRUNCATED_TEXT = /(?:\.{3}|…|[^.!?])$/;
const MAX_CAPTION_WORD_COUNT = 3;

function leaveOutLine(line: TextLine): DocumentLine {
  return { ...line, role: 'leftOut' };
}

/** Keeps the notes below the lists, and of those only the recipe card's own if it has any. */
function leaveOutArticleNotes(lines: readonly DocumentLine[]): DocumentLine[] {
  const listIndex = lines.findIndex(({ role }) => role === 'ingredient');
  const notes = lines.slice(listIndex).filter(({ role, region }) => role === 'note' && region !== 'aside');
  const cardNotes = notes.filter(({ region }) => region !== 'unnamed');
  const firstSectionNotes = takeWhile(notes, ({ marker }, index) => index === 0 || marker !== 'heading');
  const keptNotes = new Set(
    [cardNotes, firstSectionNotes].find((group) => group.some(({ text }) => countWords(text) > MAX_CAPTION_WORD_COUNT)),
  );
  return lines.map((line) => (line.role !== 'note' || keptNotes.has(line) ? line : leaveOutLine(line)));
}

/** Gives `role` only to the line that has `text`, which is added at the top if no such line is free. */
function assignRole(lines: readonly DocumentLine[], role: LineRole, text: string | undefined): readonly DocumentLine[] {
  if (text === undefined) return lines;
  const otherLines = lines.map((line) => (line.role === role ? leaveOutLine(line) : line));
  const textLine = otherLines.find((line) => line.role === 'leftOut' && line.text === text);
  return textLine === undefined
    ? [{ ...createTextLine(text), role }, ...otherLines]
    : otherLines.map((line) => (line === textLine ? { ...line, role } : line));
}

/** Builds a recipe's fields from `lines` by their roles alone. */
export function convertLinesToFields(lines: readonly DocumentLine[]): ForeignFields {
  const { rawFields, lists, tagNames } = collectTextFields(lines);
  return {
    ...rawFields,
    ingredientLines: lists.ingredientSections.flatMap(({ title, rows }, index) =>
      addHeading(index === 0 && title === rawFields.title ? null : title, map(rows, 'text')),
    ),
    stepLines: lists.stepSections.flatMap(({ title, rows }) => addHeading(title, rows)),
    tagNames,
    images: [],
  };
}

/** Returns the recipe in the text that `page` shows, or null if it shows none. */
export function readVisibleRecipe(page: Page): VisibleRecipe | null {
  const { precedingLines, nearbyLines, followingLines } = locateRecipe(selectContentLines(page));
  const { lines, isRecipe, isWeak } = readDocument(nearbyLines);
  if (!isRecipe) return null;
  const description = page.descriptions.find((text) => !TRUNCATED_TEXT.test(text));
  const describedLines = assignRole(leaveOutArticleNotes(lines), 'description', description);
  const recipeLines = assignRole(describedLines, 'title', findHeadingTitle(page));
  const pageLines = [...precedingLines.map(leaveOutLine), ...recipeLines, ...followingLines.map(leaveOutLine)];
  return { recipeLines, pageLines, isWeak };
}
