import type { RecipeContent } from '@domain/recipes/recipe-content';

import { assignParts } from './assign-parts';
import { assembleRecipeContent } from '../content/assemble-recipe-content';
import { joinWrappedSentences } from '../lines/join-lines';
import { removeTrailingColon, trimDecoration } from '../lines/text-features';
import { parseTextLine, type TextLine } from '../lines/text-line';
import { buildIngredientSections, buildStepSections } from '../sections/build-sections';
import { extractFields } from './fields/extract-fields';
import { splitFrontMatter } from './fields/front-matter';
import { selectFields } from './fields/select-fields';
import { findTitleLine } from './find-title';
import { isRecipe } from './is-recipe';
import { removeTableHeaders } from './layout/markdown-tables';
import { removePageLayout } from './layout/page-layout';
import { splitInlineBullets, splitRunOnLines } from './layout/run-on-lines';
import { findMentionedDish } from './message-phrases';
import { moveRemarksToNotes } from './remarks';
import { splitIntoBlocks } from './split-into-blocks';

function formatProse(lines: readonly TextLine[]): string {
  return joinWrappedSentences(lines)
    .map((line) => line.textWithMarker)
    .join('\n');
}

/** Parses a recipe in any layout from the result of `splitLines`. Returns null if `rawLines` hold no recipe. */
export function parseFreeText(rawLines: readonly string[]): { content: RecipeContent; tagNames: string[] } | null {
  const frontMatter = splitFrontMatter(rawLines);
  const hasTitle = frontMatter.fields.some(({ name }) => name === 'title');
  const lines = removeTableHeaders(frontMatter.bodyLines).flatMap((line) => parseTextLine(line) ?? []);
  const blocks = splitIntoBlocks(splitRunOnLines(removePageLayout(lines).flatMap(splitInlineBullets)));
  const { fields, linesByPart } = extractFields(assignParts(blocks, hasTitle), frontMatter.fields);
  if (!isRecipe(blocks, linesByPart)) return null;

  const { introduction, ingredients, steps, notes } = moveRemarksToNotes(linesByPart);
  const titleField = fields.find(({ name }) => name === 'title');
  const titleLine = titleField
    ? introduction.find(({ text }) => text === titleField.value)
    : findTitleLine(introduction);
  const { rawFields, tagNames } = selectFields(
    fields,
    titleLine && removeTrailingColon(trimDecoration(titleLine.text)),
  );
  const description = `${rawFields.description ?? ''}\n${formatProse(introduction.filter((line) => line !== titleLine))}`;

  const content = assembleRecipeContent(
    { ...rawFields, title: rawFields.title ?? findMentionedDish(introduction), description, notes: formatProse(notes) },
    { ingredientSections: buildIngredientSections(ingredients), stepSections: buildStepSections(steps) },
  );
  return { content, tagNames };
}
